import { distanceMetres } from '@item-sharing/shared/rules';
import type { FeedSearch, Position } from './feed-search';
import { chordOf } from './sphere';

/** An item that passed the database's filters. */
export type Candidate = [
  key: number,
  cell: number,
  ownerKey: number,
  lat: number,
  lng: number,
  createdAt: number,
];

export interface Entry extends Position {
  cell: number;
}

/** Every item that can still make the page lies within these. */
export interface Bounds {
  minChord: number;
  maxChord: number;
  earliest: number;
  latest: number;
}

/** Six micrometres on the ground: far more than a chord and the haversine differ by rounding. */
const CHORD_SLACK = 1e-12;

const compare = (a: Position, b: Position): number =>
  a.rank - b.rank || b.key - a.key;

/**
 * The best candidates so far. The database sifts by chord, with some slack, and the last word on
 * order and reach is said here by `distanceMetres`, the function that the device shows.
 */
export class Shortlist {
  /** One more than a page, which tells whether another page follows. */
  readonly capacity: number;
  readonly best: Entry[] = [];

  constructor(
    private readonly search: FeedSearch,
    private readonly blockedOwners: Set<number>,
  ) {
    this.capacity = search.limit + 1;
  }

  get isFull(): boolean {
    return this.best.length === this.capacity;
  }

  get bounds(): Bounds {
    const { sort, after, reachMetres, postedSince } = this.search;
    const last = this.best[this.capacity - 1];
    const byDistance = sort === 'distance';
    return {
      minChord:
        byDistance && after
          ? Math.max(0, chordOf(after.rank) - CHORD_SLACK)
          : 0,
      maxChord:
        chordOf(byDistance && last ? last.rank : reachMetres) + CHORD_SLACK,
      earliest: !byDistance && last ? -last.rank : postedSince,
      latest: !byDistance && after ? -after.rank : Number.MAX_SAFE_INTEGER,
    };
  }

  /** A candidate may be offered twice. */
  offer([key, cell, ownerKey, lat, lng, createdAt]: Candidate): void {
    if (this.blockedOwners.has(ownerKey)) return;
    const { origin, reachMetres, sort, after } = this.search;
    const metres = distanceMetres(origin, { lat, lng });
    const entry = {
      rank: sort === 'distance' ? metres : -createdAt,
      key,
      cell,
    };
    if (metres > reachMetres || (after && compare(entry, after) <= 0)) return;

    const index =
      this.best.findLastIndex(kept => compare(kept, entry) <= 0) + 1;
    if (index === this.capacity || this.best[index - 1]?.key === key) return;
    this.best.splice(index, 0, entry);
    if (this.best.length > this.capacity) this.best.pop();
  }
}
