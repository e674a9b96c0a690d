import {
  EARTH_RADIUS_METRES,
  toRadians,
  type GeoPoint,
} from '@item-sharing/shared/rules';

export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

export function unitVectorOf({ lat, lng }: GeoPoint): UnitVector {
  const fromAxis = Math.cos(toRadians(lat));
  return {
    x: fromAxis * Math.cos(toRadians(lng)),
    y: fromAxis * Math.sin(toRadians(lng)),
    z: Math.sin(toRadians(lat)),
  };
}

/**
 * The straight line through the unit sphere between two points this far apart. It grows with
 * the distance, and a database can compute it from unit vectors by plain arithmetic.
 */
export function chordOf(metres: number): number {
  return 2 * Math.sin(Math.min(metres / EARTH_RADIUS_METRES, Math.PI) / 2);
}

/** The squared chord from a row's `x, y, z` to the parameters of the same names. */
export const SQUARED_CHORD_SQL =
  '((x - :x) * (x - :x) + (y - :y) * (y - :y) + (z - :z) * (z - :z))';
