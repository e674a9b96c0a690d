import { onTestFinished, vi } from 'vitest';

/** Moves `Date` on, for the test and the server alike, until the test ends. Timers stay real. */
export function advanceClock(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
  onTestFinished(() => void vi.useRealTimers());
}

/** Settings under which a token outlives any jump of the clock. */
export const LASTING_TOKENS = { ACCESS_TOKEN_SECONDS: '999999999' };
