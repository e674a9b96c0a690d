// One plant grows through the five emblems: a sprout, a sapling, a bloom, a tree, a tree in fruit.
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Badge } from '../../../rules';
import { HEART, LEAF, mirrored, Repeated, type Placement } from './shapes';

const HALF_LEAF = 'M0 0V-20C7-14 7.5-4 0 0Z';
const HALF_HEART = 'M0 9V-5.5C2.5-11 10-9.5 10-3.5C10 1.5 4 5.5 0 9Z';

/** Leaves that fan out from a point, `radius` away from it. */
function fan(
  y: number,
  radius: number,
  angles: number[],
  scale: number,
): Placement[] {
  return angles.map(degrees => {
    const radians = (degrees * Math.PI) / 180;
    return [
      radius * Math.sin(radians),
      y - radius * Math.cos(radians),
      degrees,
      scale,
    ];
  });
}

interface Growth {
  wood: string;
  leaves: Placement[];
  hearts: Placement[];
}

const GROWTH: Record<Badge, Growth> = {
  beginner: {
    wood: 'M-15 23Q-9 18-2 17.5Q-1.5 8-6 1Q-2 3 0 7Q1 0 6-5Q1.5 5 2 17.5Q9 18 15 23Q0 29-15 23Z',
    leaves: [
      [-3, 4, -52, 1.25],
      [3, -0.5, 38, 1.55],
    ],
    hearts: [],
  },
  contributor: {
    wood: 'M-1.2-11H1.2L2.1 29Q0 32-2.1 29Z',
    leaves: [
      [0, -9, 0, 1.2],
      ...mirrored([
        [1, 3, 52, 1.25],
        [1.5, 19, 62, 1.1],
      ]),
    ],
    hearts: [],
  },
  hero: {
    wood: 'M-1.5-2H1.5L2.1 36Q0 39-2.1 36Z',
    leaves: mirrored([
      [1.5, 17, 62, 1.35],
      [1.5, 30, 66, 0.9],
    ]),
    hearts: [[0, -14, 0, 1.85]],
  },
  champion: {
    wood: 'M-1.4 1H1.4Q1.4 17 7 22.5Q0 20.5-7 22.5Q-1.4 17-1.4 1Z',
    leaves: [
      ...fan(-4, 9, [0], 1.05),
      ...fan(-4, 10, [-76, 76], 1),
      ...fan(-4, 10, [-38, 38, -110, 110], 0.62),
      ...fan(-4, 9, [-143, 143], 0.8),
    ],
    hearts: [[0, -3, 0, 0.8]],
  },
  legend: {
    wood: 'M-10 28Q-2 25-1.8 15Q-4 11-12 9Q-4 9-1.4 11L-1 0H1L1.4 11Q4 9 12 9Q4 11 1.8 15Q2 25 10 28Q0 29.5-10 28Z',
    leaves: [
      [0, -13, 0, 0.72],
      ...mirrored([
        [4.5, -9.5, 32, 0.58],
        [9, -4.5, 56, 0.68],
        [22, -5, 54, 0.66],
        [23.5, 1.5, 84, 0.5],
        [20, 8, 112, 0.55],
        [11, 11.5, 128, 0.6],
        [3, 8, 52, 0.45],
      ]),
    ],
    hearts: [[0, -3, 0, 0.78], ...mirrored([[17, 2, 14, 0.5]])],
  },
};

interface Props {
  badge: Badge;
  fill: string;
  /** Darkens one half of each leaf and heart. Without it the plant is flat. */
  shade?: string;
}

export function Plant({ badge, fill, shade }: Props): ReactElement {
  const { wood, leaves, hearts } = GROWTH[badge];
  return (
    <G fill={fill}>
      <Repeated shape={LEAF} at={leaves} />
      {shade && (
        <G fill={shade}>
          <Repeated shape={HALF_LEAF} at={leaves} />
        </G>
      )}
      <Path d={wood} />
      <Repeated shape={HEART} at={hearts} />
      {shade && (
        <G fill={shade}>
          <Repeated shape={HALF_HEART} at={hearts} />
        </G>
      )}
    </G>
  );
}
