import { distanceMetres, type GeoPoint } from './geo';
import { AREA_METRES, NEARBY_METRES } from './sections';

/** A position, known to within `accuracy` metres. */
export interface Fix extends GeoPoint {
  accuracy: number;
}

/** Where the viewer's distances are measured from. */
export interface Origin extends Fix {
  source: 'place' | 'device' | 'lastFix' | 'home';
  name: string | null;
}

const ROUGH_ABOVE_METRES = 500;
const NOISE_METRES = { min: 25, max: 100 };
const REFRESH_OFFER_METRES = 200;

export function isRough({ accuracy }: Fix): boolean {
  return accuracy > ROUGH_ABOVE_METRES;
}

/**
 * Holds the point still while new fixes only wander around it, so that labels do not flicker.
 * The accuracy of the held point grows to cover each fix that it stands in for.
 */
export function steadyFix(held: Fix, next: Fix): Fix {
  const moved = distanceMetres(held, next);
  const noise = Math.min(
    Math.max(next.accuracy, NOISE_METRES.min),
    NOISE_METRES.max,
  );
  const accuracy = Math.max(held.accuracy, next.accuracy + moved);
  const kept = { ...held, accuracy };
  const isMuchSharper = accuracy - next.accuracy > 2 * NOISE_METRES.max;
  const isNews =
    moved > noise || isMuchSharper || isRough(kept) !== isRough(next);
  if (isNews) return next;
  return accuracy === held.accuracy ? held : kept;
}

/** Whether a list made at one origin is worth making again at another. */
export function hasMovedOn(listed: Origin | null, now: Origin | null): boolean {
  if (!listed || !now) return listed !== now;
  return distanceMetres(listed, now) > REFRESH_OFFER_METRES;
}

/**
 * When a list made at one origin follows the viewer to another without being asked:
 * - `always` after a choice of place or a journey, which leave nothing of it worth reading;
 * - `unlessReading` when a fix replaces a saved point, or Nearby has been left behind;
 * - `never` on a walk.
 */
export function listFollows(
  listed: Origin | null,
  now: Origin | null,
): 'always' | 'unlessReading' | 'never' {
  if (!listed || !now) return listed === now ? 'never' : 'always';
  const moved = distanceMetres(listed, now);
  const wasChosen = moved > 0 && [listed.source, now.source].includes('place');
  if (wasChosen || moved > AREA_METRES) return 'always';
  const isSwitch =
    listed.source !== now.source && ['device', 'home'].includes(now.source);
  return isSwitch || moved > NEARBY_METRES ? 'unlessReading' : 'never';
}
