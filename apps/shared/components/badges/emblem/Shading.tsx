import { useId, type ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import type { Shades } from '../../../constants';

/**
 * A prefix for one drawing's gradient ids. In a browser ids span the page, and a gradient that
 * sits in a hidden screen paints nothing for the drawings that borrow it.
 */
export function useDrawingId(): string {
  return useId().replace(/\W/g, '');
}

export function stopsOf(shades: Shades): ReactElement[] {
  return shades.map((color, index) => (
    <Stop key={index} offset={index / 2} stopColor={color} />
  ));
}

/** Light that falls from the upper left. */
export function Shading({
  id,
  shades,
}: {
  id: string;
  shades: Shades;
}): ReactElement {
  return (
    <LinearGradient id={id} x1="0.2" y1="0" x2="0.8" y2="1">
      {stopsOf(shades)}
    </LinearGradient>
  );
}
