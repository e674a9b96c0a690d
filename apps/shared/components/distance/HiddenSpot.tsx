import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { usePalette } from '../../contexts';
import type { Disc } from './sketch-layout';

/** The circle that holds an item's exact spot, as part of a drawing. */
export function HiddenSpot({ x, y, radius }: Disc): ReactElement {
  const { secondary } = usePalette();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={secondary}
      fillOpacity={0.18}
      stroke={secondary}
      strokeWidth={1.5}
    />
  );
}
