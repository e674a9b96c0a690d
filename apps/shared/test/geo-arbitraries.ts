import fc from 'fast-check';

export const SEEDED = { seed: 1, numRuns: 1000 };

/** Evenly spread, where `fc.double` would crowd around zero. */
export const between = (min: number, max: number) =>
  fc
    .noBias(fc.integer({ min: 0, max: 1e9 }))
    .map(step => min + ((max - min) * step) / 1e9);

const degrees = (limit: number) =>
  fc.oneof(
    { weight: 4, arbitrary: between(-limit, limit) },
    fc.constantFrom(-limit, 0, limit),
    between(limit - 0.01, limit),
    between(-limit, 0.01 - limit),
  );

/** Anywhere on Earth, and often at a pole, on the equator, or on the meridians 0° and 180°. */
export const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

export const anyBearing = between(0, 359.999);

/** From next door to the other side of the world, each order of magnitude alike. */
export const anyMetres = between(0, 7.3).map(power => 10 ** power);
