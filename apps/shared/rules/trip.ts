import { shownStepMetres } from './distance';
import {
  bearingDegrees,
  distanceMetres,
  FUZZ_METRES,
  type GeoPoint,
} from './geo';
import { isRough, type Fix } from './origin';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
const MINUTES_STEP = 5;
const TRAVEL_MODES = [
  { mode: 'foot', metresPerMinute: 80, fromMetres: 0, longestMinutes: 45 },
  {
    mode: 'bicycle',
    metresPerMinute: 250,
    fromMetres: 800,
    longestMinutes: 60,
  },
] as const;

export interface TravelTime {
  mode: (typeof TRAVEL_MODES)[number]['mode'];
  minutes: number;
}

/** What can honestly be said of the way to an item. */
export interface Trip {
  /** To the public point, unrounded. */
  metres: number;
  bearing: number;
  /** Null when the viewer may be inside the circle, so that the item could lie on any side. */
  direction: CompassPoint | null;
  /** Holds the true distance to the hidden spot. Both ends are distances that a label can show. */
  range: { least: number; most: number };
  times: TravelTime[];
}

export function compassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearing / 45)] ?? 'n';
}

/** A rough time for each sensible way of covering a straight-line distance. */
export function travelTimes(metres: number): TravelTime[] {
  return TRAVEL_MODES.flatMap(
    ({ mode, metresPerMinute, fromMetres, longestMinutes }) => {
      const steps = Math.round(
        (metres * DETOUR) / metresPerMinute / MINUTES_STEP,
      );
      const minutes = Math.max(1, steps) * MINUTES_STEP;
      return metres >= fromMetres && minutes <= longestMinutes
        ? [{ mode, minutes }]
        : [];
    },
  );
}

function toShownStep(metres: number, round: (steps: number) => number): number {
  const step = shownStepMetres(metres);
  return round(metres / step) * step;
}

export function tripTo(publicPoint: GeoPoint, from: Fix): Trip {
  const metres = distanceMetres(from, publicPoint);
  const bearing = bearingDegrees(from, publicPoint);
  const doubt = FUZZ_METRES.max + from.accuracy;
  return {
    metres,
    bearing,
    direction: metres > doubt ? compassPoint(bearing) : null,
    range: {
      least: toShownStep(Math.max(0, metres - doubt), Math.floor),
      most: toShownStep(metres + doubt, Math.ceil),
    },
    times: isRough(from) ? [] : travelTimes(metres),
  };
}
