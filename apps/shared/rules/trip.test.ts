import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  anyBearing,
  anyMetres,
  anyPoint,
  between,
  SEEDED,
} from '../test/geo-arbitraries';
import { shownMetres } from './distance';
import { distanceMetres, pointAt } from './geo';
import { compassPoint, travelTimes, tripTo } from './trip';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const tripOf = (metres: number, accuracy = 0) =>
  tripTo(pointAt(PARIS, metres, 45), { ...PARIS, accuracy });

it.each([
  [1_330, 0, 800, 1_900],
  [1_330, 600, 200, 2_500],
  [320, 0, 0, 900],
  [9_840, 0, 9_300, 11_000],
  [391_700, 0, 391_000, 393_000],
])(
  'puts an item %d m away, from a fix good to %d m, between %d and %d m',
  (metres, accuracy, least, most) => {
    expect(tripOf(metres, accuracy).range).toEqual({ least, most });
  },
);

it('always holds the true distance in a range that labels show without rounding', () => {
  const worstCase = (limit: number) =>
    fc.oneof(between(0, limit), fc.constant(limit * 0.999999));
  fc.assert(
    fc.property(
      anyPoint,
      fc.tuple(anyMetres, anyBearing),
      fc.tuple(worstCase(500), anyBearing),
      fc.tuple(between(0, 3_000), worstCase(1), anyBearing),
      (fix, toPublic, toExact, [accuracy, error, errorBearing]) => {
        const publicPoint = pointAt(fix, ...toPublic);
        const truth = distanceMetres(
          pointAt(fix, accuracy * error, errorBearing),
          pointAt(publicPoint, ...toExact),
        );
        const { least, most } = tripTo(publicPoint, { ...fix, accuracy }).range;
        expect(truth).toBeGreaterThanOrEqual(least);
        expect(truth).toBeLessThanOrEqual(most);
        expect([shownMetres(least), shownMetres(most)]).toEqual([least, most]);
      },
    ),
    SEEDED,
  );
});

it('claims no direction while the viewer may be inside the circle', () => {
  expect(tripOf(0).direction).toBeNull();
  expect(tripOf(499).direction).toBeNull();
  expect(tripOf(501).direction).toBe('ne');
  expect(tripOf(1_200, 800).direction).toBeNull();
});

it('points east across 180°', () => {
  const trip = tripTo(
    { lat: -16.8, lng: -179.995 },
    { lat: -16.8, lng: 179.995, accuracy: 0 },
  );
  expect(trip.direction).toBe('e');
});

it('names the nearest of eight compass points', () => {
  expect(
    [0, 22.4, 22.5, 90, 135, 180, 225, 270, 337.4, 337.5, 359.9]
      .map(compassPoint)
      .join(' '),
  ).toBe('n n ne e se s sw w nw n n');
});

it.each([
  [0, { foot: 5 }],
  [700, { foot: 10 }],
  [1_300, { foot: 20, bicycle: 5 }],
  [2_900, { foot: 45, bicycle: 15 }],
  [3_000, { bicycle: 15 }],
  [12_000, { bicycle: 60 }],
  [12_100, {}],
])('estimates %d m as %o', (metres, minutes) => {
  expect(
    Object.fromEntries(
      travelTimes(metres).map(time => [time.mode, time.minutes]),
    ),
  ).toEqual(minutes);
});

it('gives no time from a rough fix', () => {
  expect(tripOf(1_300, 501).times).toEqual([]);
});
