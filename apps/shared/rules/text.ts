import { TEXT_LIMITS, type LimitedText } from './limits';

const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

/** Unicode code points after trimming, so that an emoji counts as one. A text that shows nothing is empty. */
export function textLength(text: string): number {
  return VISIBLE.test(text) ? Array.from(text.trim()).length : 0;
}

export type TextProblem = 'text_too_short' | 'text_too_long';

export function textProblem(
  kind: LimitedText,
  text: string,
): TextProblem | null {
  const { min, max } = TEXT_LIMITS[kind];
  const length = textLength(text);
  if (length < min) return 'text_too_short';
  return length > max ? 'text_too_long' : null;
}
