// Prints what the rules answer, one line each. scripts/check-hermes.mjs runs this on Hermes and
// on Node, and compares the two. The unit tests hold the right answers.
import {
  badgeFor,
  distanceMetres,
  foldText,
  formatDistance,
  impactOf,
  LANGUAGES,
  textLength,
} from '@item-sharing/shared/rules';

const METRES = [
  0, 49, 50, 998, 1150, 9949, 9950, 10_500, 1_176_086, 15_995_962,
];
const TRIPS = [
  [48.8566, 2.3522, 48.8566, 2.4],
  [51.4779, 0, 51.4779, 0.02],
  [-16.8, 179.995, -16.8, -179.995],
  [-12, -94, 12, 86],
];
const TEXTS = [
  'Œuf Brûlé',
  'MÁLAGA ñandú',
  'Straße',
  'İstanbul',
  'l’été',
  'ﬁn',
  '🪑🎁',
];
const FACTORS = [
  { category: 'books', co2Kg: 1, wasteKg: 0.4 },
  { category: 'toys', co2Kg: 5, wasteKg: 0.5 },
];

const answers = [
  ...METRES.map(metres =>
    LANGUAGES.map(language => formatDistance(metres, language)),
  ),
  ...TRIPS.map(([fromLat, fromLng, lat, lng]) =>
    Math.round(distanceMetres({ lat: fromLat, lng: fromLng }, { lat, lng })),
  ),
  ...TEXTS.map(text => [foldText(text), textLength(text)]),
  ...[0, 1, 4, 5, 9, 10, 19, 20, 49, 50].map(count => badgeFor(count)),
  ...[0, 1, 50].map(books =>
    impactOf(
      [...Array(books).fill({ category: 'books' }), { category: 'toys' }],
      FACTORS,
    ),
  ),
];

// The bare Hermes machine has `print` and no console.
const write = globalThis.print ?? console.log;
answers.forEach(answer => write(JSON.stringify(answer)));
