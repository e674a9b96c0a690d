// Tests run on Node and Chromium, which cannot show what a phone's engine lacks.
import { TESTS } from './tests.mjs';

const MISSING = 'Hermes lacks this, or runs it differently on iOS and Android.';
const USE_FORMAT_NUMBER = `${MISSING} Use formatNumber.`;

const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i`;
const FROM_THEME = 'Colours come from apps/shared/constants.';

const APP = ['apps/{mobile,shared}/**/*.{ts,tsx}'];

export const phoneCode = [
  {
    name: 'what Hermes can run',
    files: APP,
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: MISSING },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          property: 'NumberFormat',
          message: USE_FORMAT_NUMBER,
        },
        { property: 'toLocaleString', message: USE_FORMAT_NUMBER },
        ...[
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
          'DisplayNames',
        ].map(property => ({
          object: 'Intl',
          property,
          message: MISSING,
        })),
        { object: 'Object', property: 'groupBy', message: MISSING },
        { object: 'Map', property: 'groupBy', message: MISSING },
        { property: 'toSorted', message: MISSING },
        { property: 'formatToParts', message: MISSING },
        {
          property: 'absoluteFillObject',
          message: 'React Native has dropped it: use absoluteFill.',
        },
      ],
    },
  },
  {
    name: 'colours from the theme',
    files: APP,
    ignores: [...TESTS, 'apps/shared/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: FROM_THEME },
        {
          selector: `TemplateElement[value.raw=${COLOUR}]`,
          message: FROM_THEME,
        },
      ],
    },
  },
];
