import { LANGUAGES, type Language } from '@item-sharing/shared/rules';

const NAMES = Object.fromEntries(
  LANGUAGES.map(language => [
    language,
    new Intl.DisplayNames(language, { type: 'region' }),
  ]),
);

export function countryName(code: string, language: Language): string {
  return NAMES[language]?.of(code) ?? code;
}
