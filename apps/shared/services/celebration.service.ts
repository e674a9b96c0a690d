import { v4 as newId } from 'uuid';
import { badgeEarnedBetween, stepReached, type BadgeStep } from '../rules';
import type { CelebrationClaim, CelebrationVerdict } from '../schemas';
import type { Session } from './session.service';
import { readJson, writeJson } from './storage.service';

const CLAIM_KEY = 'celebration-claim';

/**
 * Decides whether this window celebrates a badge. The server grants each badge to one claim, so
 * no second window or device shows it. The claim stays on the device until the celebration is on
 * screen, so after a lost answer or a closed app the same claim is simply made again.
 */
export class CelebrationClaims {
  private unanswered: Promise<CelebrationClaim | null>;

  constructor(private readonly session: Session) {
    // Read once: a claim stored later is the business of the browser tab that made it.
    this.unanswered = readJson(session.store, CLAIM_KEY);
  }

  /** Resolves to the badge to celebrate here and now, if any. Make one call at a time. */
  async claim(
    givenCount: number,
    celebratedCount: number,
  ): Promise<BadgeStep | null> {
    const earlier = await this.unanswered;
    if (!earlier && !badgeEarnedBetween(celebratedCount, givenCount))
      return null;

    const claim = { claimId: earlier?.claimId ?? newId(), givenCount };
    this.unanswered = Promise.resolve(claim);
    await writeJson(this.session.store, CLAIM_KEY, claim);
    const { granted } = await this.session.call<CelebrationVerdict>(
      'POST',
      '/me/celebration',
      { body: claim },
    );
    this.unanswered = Promise.resolve(null);

    if (granted) return stepReached(givenCount);
    await this.settle();
    return null;
  }

  /** Forgets the claim, once it was refused or its celebration is on screen. */
  settle(): Promise<void> {
    return this.session.store.removeItem(CLAIM_KEY);
  }
}
