import { expect, it } from 'vitest';
import type { Language } from '../rules';
import { createTranslator } from '.';
import { distanceWording } from './distance-wording';

const wordingIn = (language: Language) =>
  distanceWording(createTranslator(language).t, language);
const readable = (text: string) => text.replace(/[\u00a0\u202f]/g, ' ');

it.each([
  [
    20,
    'less than 0.1 kilometres',
    'moins de 0,1 kilomètre',
    'menos de 0,1 kilómetros',
  ],
  [998, '1 kilometre', '1 kilomètre', '1 kilómetro'],
  [1_300, '1.3 kilometres', '1,3 kilomètre', '1,3 kilómetros'],
  [1_960, '2 kilometres', '2 kilomètres', '2 kilómetros'],
  [2_500, '2.5 kilometres', '2,5 kilomètres', '2,5 kilómetros'],
  [1_176_086, '1,176 kilometres', '1 176 kilomètres', '1176 kilómetros'],
])('speaks %d m as "%s"', (metres, ...spoken) => {
  const languages = ['en', 'fr', 'es'] as const;
  expect(
    languages.map(language =>
      readable(wordingIn(language).distance(metres).spoken),
    ),
  ).toEqual(spoken);
});

it('says that a rough distance is rough', () => {
  expect(wordingIn('fr').distance(1_300, true)).toEqual({
    text: '≈\u00a01,3\u00a0km',
    spoken: 'environ 1,3 kilomètre',
  });
});

it.each([
  [
    800,
    1_800,
    'Between 0.8 and 1.8 km away',
    'Between 0.8 and 1.8 kilometres away',
  ],
  [
    9_300,
    11_000,
    'Between 9.3 and 11 km away',
    'Between 9.3 and 11 kilometres away',
  ],
  [0, 1_000, 'At most 1.0 km away', 'At most 1 kilometre away'],
])('words the range from %d to %d m', (least, most, text, spoken) => {
  const phrase = wordingIn('en').range({ least, most });
  expect([readable(phrase.text), phrase.spoken]).toEqual([text, spoken]);
});

it.each([
  ['Montreuil', 'Près de Montreuil'],
  ['Évry', 'Près d’Évry'],
  ['Le Havre', 'Près du Havre'],
  ['Les Lilas', 'Près des Lilas'],
  ['Lens', 'Près de Lens'],
])('joins "de" to %s in French', (area, text) => {
  expect(createTranslator('fr').t('distance.near', { area })).toBe(text);
});
