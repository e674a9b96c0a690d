import { TEXT_LIMITS, type LimitedText } from './limits';

/** Unicode code points after trimming, so that an emoji counts as one. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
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
