import type { Language } from './languages';
import { formatNumber } from './numbers';

const NO_BREAK_SPACE = '\u00a0';
const WHOLE_KM_FROM_METRES = 10_000;

/** The shortest distance that a label gives as a figure. */
export const FINEST_METRES = 100;

/** The step in which distances of this size are shown: 0.1 km, then whole kilometres. */
export function shownStepMetres(metres: number): number {
  return metres < WHOLE_KM_FROM_METRES ? FINEST_METRES : 1000;
}

/** The distance that a label stands for, rounded half up. Zero reads "< 0.1 km". */
export function shownMetres(metres: number): number {
  const step = shownStepMetres(metres);
  return Math.round(metres / step) * step;
}

/** A label's figure without its unit: "1.3" or "1,176". */
export function formatKilometres(metres: number, language: Language): string {
  const shown = shownMetres(metres);
  const decimals = shown < WHOLE_KM_FROM_METRES ? 1 : 0;
  return formatNumber(shown / 1000, language, decimals);
}

/** The short label: "< 0.1 km", "1.3 km" or "1,176 km". */
export function formatDistance(metres: number, language: Language): string {
  const figure =
    shownMetres(metres) === 0
      ? ['<', formatKilometres(FINEST_METRES, language)]
      : [formatKilometres(metres, language)];
  return [...figure, 'km'].join(NO_BREAK_SPACE);
}

/** The label for a position that is only roughly known: "≈ 1.3 km", and never "< 0.1 km". */
export function formatRoughDistance(
  metres: number,
  language: Language,
): string {
  return `≈${NO_BREAK_SPACE}${formatDistance(Math.max(metres, FINEST_METRES), language)}`;
}
