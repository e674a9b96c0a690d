import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyMetres, SEEDED } from '../test/geo-arbitraries';
import {
  isNearby,
  sectionReachMetres,
  smallestRadiusHolding,
  smallestSectionHolding,
} from './sections';

it.each([
  [0, 'nearby', 1],
  [2_000, 'nearby', 2],
  [2_000.01, 'area', 3],
  [10_000, 'area', 10],
  [10_000.01, 'all', 11],
  [50_000, 'all', 50],
  [50_000.01, 'all', null],
])('holds %d m in %s, or in a radius of %s km', (metres, section, radiusKm) => {
  expect(smallestSectionHolding(metres)).toBe(section);
  expect(smallestRadiusHolding(metres)).toBe(radiusKm);
});

it('emphasises exactly what Nearby holds, whatever the radius', () => {
  fc.assert(
    fc.property(
      anyMetres,
      fc.integer({ min: 1, max: 50 }),
      (metres, radiusKm) => {
        expect(isNearby(metres)).toBe(
          metres <= sectionReachMetres('nearby', radiusKm),
        );
      },
    ),
    SEEDED,
  );
});
