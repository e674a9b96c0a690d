import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '@item-sharing/shared/constants';
import { usePalette } from '@item-sharing/shared/contexts';
import type { StepSliderProps } from './slider-props';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider of whole numbers. The wrapper speaks for it, since the native one announces a percentage. */
export function StepSlider({
  label,
  value,
  spokenValue,
  min,
  max,
  onChange,
}: StepSliderProps): ReactElement {
  const colors = usePalette();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={spokenValue}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.wrapper}
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flex: 1 },
  slider: { height: SIZE.touch },
});
