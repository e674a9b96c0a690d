import type { ReactElement } from 'react';
import { SIZE } from '@item-sharing/shared/constants';
import { usePalette } from '@item-sharing/shared/contexts';
import type { StepSliderProps } from './slider-props';

/** The browser's own slider, since the library's takes no keys and tells a screen reader nothing. */
export function StepSlider({
  label,
  spokenValue,
  onChange,
  ...range
}: StepSliderProps): ReactElement {
  const colors = usePalette();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      {...range}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: SIZE.touch,
        margin: 0,
        accentColor: colors.primary,
      }}
    />
  );
}
