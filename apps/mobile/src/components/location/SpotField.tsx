import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  FieldNote,
  Words,
} from '@item-sharing/shared/components';
import { SPACE } from '@item-sharing/shared/constants';
import { useLocationState } from '@item-sharing/shared/contexts/LocationContext';
import { isRough } from '@item-sharing/shared/rules';
import { ChosenPoint } from './ChosenPoint';
import { PointPicker } from './PointPicker';
import type { Spot } from './useDefaultSpot';

export { useDefaultSpot, type Spot } from './useDefaultSpot';

interface Props {
  label: string;
  hint?: string;
  /** Replaces the hint while the point is only a town's centre or a rough fix. */
  vagueHint?: string;
  error?: string;
  value: Spot | null;
  onChange: (spot: Spot) => void;
}

/** A form's field for a point: the device's position, or a searched place. */
export function SpotField({
  label,
  hint,
  vagueHint,
  error,
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const isFixRough = useLocationState(
    ({ fix }) => fix !== null && isRough(fix),
  );

  const isVague =
    value?.label === null
      ? isFixRough
      : value !== null && value.label !== t('location.home');

  const choose = (spot: Spot): void => {
    setIsChanging(false);
    onChange(spot);
  };

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Words strong>{label}</Words>
      {value && (
        <ChosenPoint
          name={value.label ?? t('location.position')}
          detail={
            value.label === null && isFixRough ? t('location.rough') : undefined
          }
          isDevice={value.label === null}
        >
          <ActionButton
            kind="plain"
            label={t(isChanging ? 'common.cancel' : 'location.change')}
            aria-expanded={isChanging}
            onPress={() => setIsChanging(!isChanging)}
          />
        </ChosenPoint>
      )}
      {(isChanging || !value) && (
        <PointPicker
          onPosition={({ lat, lng }) => choose({ lat, lng, label: null })}
          onPlace={({ lat, lng, name }) => choose({ lat, lng, label: name })}
        />
      )}
      <FieldNote hint={(isVague && vagueHint) || hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.tight } });
