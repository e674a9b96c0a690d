import type { Database } from 'better-sqlite3';
import type { GeoPoint } from '@item-sharing/shared/rules';
import { chordOf, SQUARED_CHORD_SQL, unitVectorOf } from './sphere';

/** The first reach nearly always holds a place. Past the last one, no place is "near". */
const REACHES_METRES = [5_000, 200_000];

function wholeDegrees({ lat, lng }: GeoPoint): string {
  const part = (degrees: number, sides: string): string =>
    `${Math.round(Math.abs(degrees))}°${sides[degrees < 0 ? 1 : 0]}`;
  return `${part(lat, 'NS')} ${part(lng, 'EW')}`;
}

export function prepareAreaLabel(
  database: Database,
): (point: GeoPoint) => string {
  const nearestName = database
    .prepare<object, string>(
      `SELECT name FROM places
       WHERE z BETWEEN :z - :chord AND :z + :chord AND ${SQUARED_CHORD_SQL} <= :chord * :chord
       ORDER BY ${SQUARED_CHORD_SQL} LIMIT 1`,
    )
    .pluck();

  return point => {
    for (const metres of REACHES_METRES) {
      const chord = chordOf(metres);
      const name = nearestName.get({ ...unitVectorOf(point), chord });
      if (name) return name;
    }
    return wholeDegrees(point);
  };
}
