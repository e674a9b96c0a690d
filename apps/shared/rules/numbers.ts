import type { Language } from './languages';

// Written out because Intl.NumberFormat differs between Hermes on iOS, on Android and Node.
// French groups with a narrow no-break space; Spanish leaves four digits ungrouped.
const NUMBER_STYLES: Record<
  Language,
  { decimal: string; group: string; groupFrom: number }
> = {
  en: { decimal: '.', group: ',', groupFrom: 1_000 },
  fr: { decimal: ',', group: '\u202f', groupFrom: 1_000 },
  es: { decimal: ',', group: '.', groupFrom: 10_000 },
};

/** Writes a number that is not negative, and already rounded to `decimals` places. */
export function formatNumber(
  value: number,
  language: Language,
  decimals = 0,
): string {
  const { decimal, group, groupFrom } = NUMBER_STYLES[language];
  const [whole = '', fraction] = value.toFixed(decimals).split('.');
  const grouped =
    value < groupFrom ? whole : whole.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction === undefined ? grouped : grouped + decimal + fraction;
}
