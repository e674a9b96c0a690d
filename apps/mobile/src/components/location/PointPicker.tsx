import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  ActionButton,
  FieldNote,
  Icon,
  TextField,
  type TextFieldProps,
} from '@item-sharing/shared/components';
import { SPACE } from '@item-sharing/shared/constants';
import {
  useLocationState,
  useLocationTracker,
} from '@item-sharing/shared/contexts/LocationContext';
import { TEXT_LIMITS, type Fix } from '@item-sharing/shared/rules';
import type { Place } from '@item-sharing/shared/schemas';
import type { LocationProblem } from '@item-sharing/shared/services';
import { openLocationSettings } from '../../platform/location';
import { PlaceResults } from './PlaceResults';

interface Props {
  onPosition: (fix: Fix) => void;
  onPlace: (place: Place) => void;
  /** Leaves out the button, where the position is already in use. */
  hidePosition?: boolean;
  Input?: TextFieldProps['Input'];
}

/** The two ways to name a point: the device's position, or a searched place. */
export function PointPicker({
  onPosition,
  onPlace,
  hidePosition,
  Input,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tracker = useLocationTracker();
  const isLive = useLocationState(state => state.status === 'live');
  const locating = useMutation({ mutationFn: () => tracker.locate() });
  const [typed, setTyped] = useState('');

  const locate = (): void =>
    locating.mutate(undefined, {
      onSuccess: outcome => typeof outcome !== 'string' && onPosition(outcome),
    });
  const pick = (place: Place): void => {
    // A fix that is still on its way must not replace this choice.
    locating.reset();
    Keyboard.dismiss();
    setTyped('');
    onPlace(place);
  };

  return (
    <View style={styles.picker}>
      {!hidePosition && (
        <ActionButton
          kind="outlined"
          icon={faLocationArrow}
          label={t('location.usePosition')}
          busy={locating.isPending}
          onPress={locate}
        />
      )}
      {typeof locating.data === 'string' && !isLive && (
        <ProblemNote problem={locating.data} />
      )}
      <TextField
        label={t('location.search')}
        hideLabel
        placeholder={t('location.search')}
        leading={<Icon icon={faMagnifyingGlass} tone="muted" />}
        value={typed}
        onChangeText={setTyped}
        maxLength={TEXT_LIMITS.search.max}
        autoCorrect={false}
        enterKeyHint="search"
        Input={Input}
      />
      <PlaceResults typed={typed} onPick={pick} />
    </View>
  );
}

function ProblemNote({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useTranslation();
  const openSettings = openLocationSettings;
  const key =
    problem === 'blocked' && !openSettings ? 'blockedInBrowser' : problem;
  return (
    <View>
      <FieldNote error={t(`location.problems.${key}`)} />
      {openSettings && (problem === 'blocked' || problem === 'servicesOff') && (
        <ActionButton
          kind="plain"
          label={t('common.openSettings')}
          onPress={() => void openSettings(problem)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACE.tight } });
