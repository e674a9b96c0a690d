/** Each badge and the gift that earns it, lowest first. */
export const BADGE_LADDER = [
  { badge: 'beginner', from: 1 },
  { badge: 'contributor', from: 5 },
  { badge: 'hero', from: 10 },
  { badge: 'champion', from: 20 },
  { badge: 'legend', from: 50 },
] as const;

export type Badge = (typeof BADGE_LADDER)[number]['badge'];

export function badgeFor(givenCount: number): Badge | null {
  return (
    BADGE_LADDER.filter(({ from }) => givenCount >= from).pop()?.badge ?? null
  );
}
