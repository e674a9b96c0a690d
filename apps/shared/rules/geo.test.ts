import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { describe, expect, it } from 'vitest';
import {
  anyBearing,
  anyMetres,
  anyPoint,
  SEEDED,
} from '../test/geo-arbitraries';
import { formatDistance } from './distance';
import { bearingDegrees, distanceMetres, nearestFirst, pointAt } from './geo';

const { Geodesic, WGS84 } = geographiclib.Geodesic;
const SPHERE = new Geodesic(6_371_008.8, 0);

// Haversine is exact to a micrometre, except between opposite points, where it loses decimetres.
const slack = (metres: number) => (metres > 19_900_000 ? 0.5 : 1e-3);

describe('distanceMetres', () => {
  it.each([
    [48.8566, 2.3522, 48.8566, 2.4, '3.5 km'],
    [51.4779, 0, 51.4779, 0.02, '1.4 km'],
    [-16.8, 179.995, -16.8, -179.995, '1.1 km'],
    [-12, -94, 12, 86, '20,015 km'],
    [0, 0, 0, 0.01, '1.1 km'],
    [90, 0, 90, 120, '< 0.1 km'],
    [48.8566, 2.3522, 45.764, 4.8357, '391 km'],
  ])('from %d, %d to %d, %d shows %s', (lat, lng, toLat, toLng, label) => {
    const metres = distanceMetres({ lat, lng }, { lat: toLat, lng: toLng });
    expect(formatDistance(metres, 'en')).toBe(label.replaceAll(' ', '\u00a0'));
  });

  it('is zero to the same point, and tiny a nanodegree away', () => {
    fc.assert(
      fc.property(anyPoint, point => {
        const beside = {
          lat: point.lat - Math.sign(point.lat) * 1e-9,
          lng: point.lng + 1e-9,
        };
        expect(distanceMetres(point, point)).toBe(0);
        expect(distanceMetres(point, beside)).toBeLessThan(0.001);
      }),
      SEEDED,
    );
  });

  it('is half the way round to the opposite point, never NaN', () => {
    fc.assert(
      fc.property(anyPoint, ({ lat, lng }) => {
        const opposite = { lat: -lat, lng: lng > 0 ? lng - 180 : lng + 180 };
        expect(distanceMetres({ lat, lng }, opposite)).toBeCloseTo(
          20_015_114.4,
          0,
        );
      }),
      SEEDED,
    );
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, (a, b) => {
        expect(distanceMetres(a, b)).toBe(distanceMetres(b, a));
      }),
      SEEDED,
    );
  });

  it('obeys the triangle inequality', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, anyPoint, (a, b, c) => {
        const detour = distanceMetres(a, b) + distanceMetres(b, c);
        expect(distanceMetres(a, c)).toBeLessThanOrEqual(
          detour + slack(detour),
        );
      }),
      SEEDED,
    );
  });

  it('agrees with GeographicLib on the same sphere, and to 0.6% on the real ellipsoid', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, (a, b) => {
        const metres = distanceMetres(a, b);
        const onSphere = SPHERE.Inverse(a.lat, a.lng, b.lat, b.lng).s12!;
        const onEllipsoid = WGS84.Inverse(a.lat, a.lng, b.lat, b.lng).s12!;
        expect(Math.abs(metres - onSphere)).toBeLessThan(slack(metres));
        expect(Math.abs(metres - onEllipsoid)).toBeLessThan(
          0.006 * metres + slack(metres),
        );
      }),
      SEEDED,
    );
  });
});

describe('pointAt and bearingDegrees', () => {
  it('land where GeographicLib does, with a valid longitude', () => {
    fc.assert(
      fc.property(anyPoint, anyMetres, anyBearing, (from, metres, bearing) => {
        const { lat2, lon2 } = SPHERE.Direct(
          from.lat,
          from.lng,
          bearing,
          metres,
        );
        const reached = pointAt(from, metres, bearing);
        expect(
          distanceMetres(reached, { lat: lat2!, lng: lon2! }),
        ).toBeLessThan(0.001);
        expect(Math.abs(reached.lng)).toBeLessThanOrEqual(180);
      }),
      SEEDED,
    );
  });

  it('undo each other', () => {
    fc.assert(
      fc.property(anyPoint, anyMetres, anyBearing, (from, metres, bearing) => {
        const found = bearingDegrees(from, pointAt(from, metres, bearing));
        expect(Math.abs(((found - bearing + 540) % 360) - 180)).toBeLessThan(
          0.001,
        );
      }),
      SEEDED,
    );
  });
});

it('orders items by their public point, across 180° too', () => {
  const items = [179.9, -179.99, 179.97].map(publicLng => ({
    publicLat: 0,
    publicLng,
  }));
  const ordered = nearestFirst(items, { lat: 0, lng: 179.995 });
  expect(ordered.map(item => item.publicLng)).toEqual([-179.99, 179.97, 179.9]);
});
