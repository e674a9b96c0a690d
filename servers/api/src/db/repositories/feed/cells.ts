import { toRadians, type GeoPoint } from '@item-sharing/shared/rules';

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

const haversine = (degrees: number): number =>
  Math.sin(toRadians(degrees) / 2) ** 2;

/** The chord from a point to the nearest part of a cell. */
export function leastChord({ lat, lng }: GeoPoint, cell: Cell): number {
  const fromMiddle = Math.abs(lng - cell.west - cell.height);
  const lngGap = Math.max(
    0,
    Math.min(fromMiddle, 360 - fromMiddle) - cell.height,
  );
  const cosLat = Math.cos(toRadians(lat));
  const across = cosLat * haversine(lngGap);
  const chordAt = (edgeLat: number): number =>
    2 *
    Math.sqrt(haversine(edgeLat - lat) + across * Math.cos(toRadians(edgeLat)));

  // The nearer meridian edge comes closest at this latitude, or else at one of its corners.
  const closestLat =
    Math.atan2(Math.sin(toRadians(lat)), cosLat - 2 * across) / toRadians(1);
  const north = cell.south + cell.height;
  return closestLat > cell.south && closestLat < north
    ? chordAt(closestLat)
    : Math.min(chordAt(cell.south), chordAt(north));
}

/** The squared chord to the farthest part of a cell, which is the part nearest to the antipode. */
export function greatestSquaredChord(from: GeoPoint, cell: Cell): number {
  const antipode = {
    lat: -from.lat,
    lng: from.lng + (from.lng > 0 ? -180 : 180),
  };
  return 4 - leastChord(antipode, cell) ** 2;
}
