import { openPlaces } from '../../src/places';

/** Builds the cache of places once, so that test files do not race to do it. */
export async function setup() {
  (await openPlaces()).close();
}
