// The few shapes that all the artwork is built from, and how to place them.
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

/** Points up from its stalk at 0,0, and is 20 long. */
export const LEAF = 'M0 0C-7.5-4-7-14 0-20C7-14 7.5-4 0 0Z';
export const HEART =
  'M0 9C-4 5.5-10 1.5-10-3.5C-10-9.5-2.5-11 0-5.5C2.5-11 10-9.5 10-3.5C10 1.5 4 5.5 0 9Z';
export const SPARKLE = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z';

export function disc(radius: number, x = 0, y = 0): string {
  const half = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
}

/** The viewBox of a drawing around 0,0. */
export function centredBox(width: number, height: number): string {
  return `${-width / 2} ${-height / 2} ${width} ${height}`;
}

export type Placement = readonly [
  x: number,
  y: number,
  degrees: number,
  scale: number,
];

export function mirrored(half: readonly Placement[]): Placement[] {
  return half.flatMap(([x, y, degrees, scale]): Placement[] => [
    [x, y, degrees, scale],
    [-x, y, -degrees, scale],
  ]);
}

interface Props {
  shape: string;
  at: readonly Placement[];
}

export function Repeated({ shape, at }: Props): ReactElement[] {
  return at.map(([x, y, degrees, scale], index) => (
    <Path
      key={index}
      d={shape}
      transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}
    />
  ));
}
