import type { GeoPoint } from '@item-sharing/shared/rules';

/** The world is quartered this many times, down to cells about 20 m high. */
const LEVELS = 20;

/**
 * A rectangle of latitude and longitude. The smallest ones are numbered in Z-order, so a larger
 * one is the run of `span` numbers that starts at `first`.
 */
export interface Cell {
  first: number;
  span: number;
  south: number;
  west: number;
  /** In degrees. A cell is twice as wide. */
  height: number;
}

export const WORLD: Cell = {
  first: 0,
  span: 4 ** LEVELS,
  south: -90,
  west: -180,
  height: 180,
};

/** `index` counts south-west, south-east, north-west, north-east. */
function quarterOf(cell: Cell, index: number): Cell {
  const span = cell.span / 4;
  const height = cell.height / 2;
  return {
    first: cell.first + index * span,
    span,
    south: cell.south + (index >> 1) * height,
    west: cell.west + (index & 1) * 2 * height,
    height,
  };
}

export function quartersOf(cell: Cell): Cell[] {
  return [0, 1, 2, 3].map(index => quarterOf(cell, index));
}

export function cellNumberAt({ lat, lng }: GeoPoint): number {
  let cell = WORLD;
  while (cell.span > 1) {
    const north = lat >= cell.south + cell.height / 2;
    const east = lng >= cell.west + cell.height;
    cell = quarterOf(cell, (north ? 2 : 0) + (east ? 1 : 0));
  }
  return cell.first;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

const haversine = (degrees: number): number =>
  Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/** `across` is the cosine of `fromLat` times the haversine of the longitude between the two. */
function chordBetween(fromLat: number, toLat: number, across: number): number {
  return (
    2 *
    Math.sqrt(
      haversine(toLat - fromLat) +
        across * Math.cos(toLat * RADIANS_PER_DEGREE),
    )
  );
}

/** The chord from a point to the nearest part of a cell. */
export function leastChord(
  { lat, lng }: GeoPoint,
  { south, west, height }: Cell,
): number {
  const fromMiddle = Math.abs(lng - west - height);
  const lngGap = Math.max(0, Math.min(fromMiddle, 360 - fromMiddle) - height);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const across = cosLat * haversine(lngGap);

  // The nearer meridian edge comes closest at this latitude, or else at one of its corners.
  const closestLat =
    Math.atan2(Math.sin(lat * RADIANS_PER_DEGREE), cosLat - 2 * across) /
    RADIANS_PER_DEGREE;
  const north = south + height;
  return closestLat > south && closestLat < north
    ? chordBetween(lat, closestLat, across)
    : Math.min(
        chordBetween(lat, south, across),
        chordBetween(lat, north, across),
      );
}

/** The squared chord to the farthest part of a cell, which is the part nearest to the antipode. */
export function greatestSquaredChord(from: GeoPoint, cell: Cell): number {
  const antipode = {
    lat: -from.lat,
    lng: from.lng + (from.lng > 0 ? -180 : 180),
  };
  return 4 - leastChord(antipode, cell) ** 2;
}
