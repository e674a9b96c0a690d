import type { Language } from './languages';
import { formatNumber } from './numbers';

const NO_BREAK_SPACE = '\u00a0';

/** The short label: "< 0.1 km", "1.3 km" or "1,176 km". */
export function formatDistance(metres: number, language: Language): string {
  const tenths = Math.round(metres / 100);
  const parts =
    tenths === 0
      ? ['<', formatNumber(0.1, language, 1)]
      : [
          tenths < 100
            ? formatNumber(tenths / 10, language, 1)
            : formatNumber(Math.round(metres / 1000), language),
        ];
  return [...parts, 'km'].join(NO_BREAK_SPACE);
}
