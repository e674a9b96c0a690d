export interface Position {
  lat: number;
  lng: number;
  /** In metres. */
  accuracy?: number;
}

export const PARIS: Position = { lat: 48.8566, lng: 2.3522 };
export const LYON: Position = { lat: 45.764, lng: 4.8357 };

const METRES_PER_DEGREE = 111_195.08;

/** Plain arithmetic along a meridian, so that tests do not lean on the rules they check. */
export function northOf({ lat, lng }: Position, metres: number): Position {
  return { lat: lat + metres / METRES_PER_DEGREE, lng };
}

export function asGeolocation({ lat, lng, accuracy = 20 }: Position) {
  return { latitude: lat, longitude: lng, accuracy };
}
