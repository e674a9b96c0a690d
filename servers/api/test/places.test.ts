import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openPlaces, type Places } from '../src/places';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const MEXICO_CITY = { lat: 19.43, lng: -99.13 };

let places: Places;
beforeAll(async () => void (places = await openPlaces()));
afterAll(() => places.close());

describe('place search', () => {
  it.each([
    ['st etienne', 'Saint-Étienne', 'France'],
    ['  SAINT-ÉTIENNE ', 'Saint-Étienne', 'France'],
    ['malaga', 'Málaga', 'Spain'],
    ['londres', 'London', 'United Kingdom'],
    ['stras', 'Strasbourg', 'France'],
    ['la roch', 'La Rochelle', 'France'],
    ['nueva york', 'New York City', 'United States'],
    ['paris 11', 'Paris 11e', 'France'],
    ['paris, texas', 'Paris', 'United States'],
  ])('finds "%s" first, with or without a position', (typed, name, country) => {
    for (const near of [undefined, PARIS, MEXICO_CITY]) {
      expect(places.search(typed, near)[0]).toMatchObject({ name, country });
    }
  });

  it('tells Springfields apart, the near one first', () => {
    const found = places.search('springfield', { lat: 39.9, lng: -83.8 });
    expect(found[0]).toMatchObject({ name: 'Springfield', region: 'Ohio' });
    expect(
      new Set(found.map(place => `${place.name} ${place.region}`)).size,
    ).toBe(10);
    expect(places.search('springfield il')[0]).toMatchObject({
      region: 'Illinois',
    });
  });

  it('finds a small town nearby from a common prefix', () => {
    expect(places.search('saint m', PARIS).map(place => place.name)).toContain(
      'Saint-Mandé',
    );
  });

  it('names the country in the language asked for', () => {
    expect(places.search('malaga', undefined, 'fr')[0]?.country).toBe(
      'Espagne',
    );
  });

  it.each(['', ' ', '"*', '🎸', 'zzzzqq', 'name: NEAR(zzqq'])(
    'finds nothing for %j',
    typed => {
      expect(places.search(typed, PARIS)).toEqual([]);
    },
  );
});

describe('area labels', () => {
  it.each([
    [48.8638, 2.4485, 'Montreuil'],
    [45.76, 4.84, 'Lyon 3e'],
    [-16.8, -179.995, 'Savusavu'],
    [47.2, -30.4, '47°N 30°W'],
    [-90, 0, '90°S 0°E'],
  ])('%d, %d is near %s', (lat, lng, label) => {
    expect(places.areaLabelAt({ lat, lng })).toBe(label);
  });
});
