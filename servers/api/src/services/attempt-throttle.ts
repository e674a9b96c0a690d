import { Refusal } from '../refusal';
import { MINUTE_MS } from '../time';

const MAX_ATTEMPTS = 10;
const WINDOW_MS = 15 * MINUTE_MS;

/** Limits guesses at one account's secret, wherever they come from. */
export class AttemptThrottle {
  /** In order of their start, so that the expired ones come first. */
  private readonly windows = new Map<
    string,
    { attempts: number; endsAt: number }
  >();

  /** Counts an attempt before it is checked, so that parallel guesses cannot slip through. */
  count(email: string): void {
    const now = Date.now();
    for (const [earlier, { endsAt }] of this.windows) {
      if (endsAt > now) break;
      this.windows.delete(earlier);
    }
    const window = this.windows.get(email) ?? {
      attempts: 0,
      endsAt: now + WINDOW_MS,
    };
    this.windows.set(email, window);
    if (++window.attempts > MAX_ATTEMPTS) {
      throw new Refusal(
        'rate_limited',
        'Too many failed attempts for this account. Try again in 15 minutes.',
      );
    }
  }

  forget(email: string): void {
    this.windows.delete(email);
  }
}
