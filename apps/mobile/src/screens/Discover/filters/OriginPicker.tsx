import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@item-sharing/shared/components';
import { SPACE } from '@item-sharing/shared/constants';
import {
  useLocationState,
  useLocationTracker,
} from '@item-sharing/shared/contexts/LocationContext';
import type { Place } from '@item-sharing/shared/schemas';
import { ChosenPoint } from '../../../components/location/ChosenPoint';
import { whereabouts } from '../../../components/location/PlaceResults';
import { PointPicker } from '../../../components/location/PointPicker';
import { useOriginSummary } from '../useOriginSummary';
import { SheetInput } from './SheetInput';

/** Shows where Discover measures from, and changes it. */
export function OriginPicker({
  onChosen,
}: {
  onChosen?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const tracker = useLocationTracker();
  const place = useLocationState(state => state.place);
  const { name, caveat, isDevice } = useOriginSummary();

  const choose = (chosen: Place | null): void => {
    tracker.choosePlace(chosen);
    onChosen?.();
  };

  return (
    <View style={styles.picker}>
      {name && (
        <ChosenPoint
          name={name}
          detail={place ? whereabouts(place) : caveat}
          isDevice={isDevice}
        >
          {place && (
            <IconButton
              icon={faXmark}
              tone="muted"
              label={t('location.forget')}
              onPress={() => choose(null)}
            />
          )}
        </ChosenPoint>
      )}
      <PointPicker
        onPosition={() => choose(null)}
        onPlace={choose}
        hidePosition={isDevice}
        Input={SheetInput}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACE.tight } });
