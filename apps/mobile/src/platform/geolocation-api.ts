// What the browser's Geolocation API and the phone's library, which copies it, have in common.
import type { Fix } from '@item-sharing/shared/rules';

export const POSITION_ERROR = { denied: 1, unavailable: 2 };

/** A new fix, never a remembered one, within 15 seconds. */
export const FIRST_FIX = { maximumAge: 0, timeout: 15_000 };

export function fixOf({
  coords,
}: {
  coords: { latitude: number; longitude: number; accuracy: number };
}): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
  };
}
