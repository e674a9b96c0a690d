import { distanceMetres } from '@item-sharing/shared/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  cellNumberAt,
  greatestSquaredChord,
  leastChord,
  quartersOf,
  WORLD,
} from '../../src/db/repositories/feed/cells';
import { chordOf } from '../../src/db/repositories/feed/sphere';

const degrees = (limit: number) =>
  fc.oneof(
    fc.constantFrom(-limit, 0, limit / 2, limit),
    fc
      .integer({ min: -limit * 1e6, max: limit * 1e6 })
      .map(millionths => millionths / 1e6),
  );
const points = fc.record({ lat: degrees(90), lng: degrees(180) });

it('bounds the distance to a point by every cell that holds it', () => {
  fc.assert(
    fc.property(points, points, (origin, point) => {
      const chord = chordOf(distanceMetres(origin, point));
      const number = cellNumberAt(point);
      let cell = WORLD;
      while (cell.span > 1) {
        cell = quartersOf(cell).findLast(({ first }) => first <= number)!;
        expect(leastChord(origin, cell)).toBeLessThan(chord + 1e-13);
        expect(greatestSquaredChord(origin, cell)).toBeGreaterThan(
          chord ** 2 - 1e-13,
        );
      }
      expect(leastChord(origin, cell)).toBeGreaterThan(chord - chordOf(50));
    }),
    { seed: 1, numRuns: 500 },
  );
});
