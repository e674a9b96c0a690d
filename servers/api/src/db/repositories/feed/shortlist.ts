import { distanceMetres } from '@item-sharing/shared/rules';
import TinyQueue from 'tinyqueue';
import type { Branch } from './branch';
import type { FeedSearch, Position } from './feed-search';
import { bitOf, type Listings } from './listings';

const ANY_CATEGORY = ~0;

const inFeedOrder = (a: Position, b: Position): number =>
  a.rank - b.rank || b.key - a.key;

/**
 * The best items offered so far. Order and reach are decided by `distanceMetres` itself, the
 * function that the device shows, so the poles and 180° are no special case.
 */
export class Shortlist {
  /** One more than a page, which tells whether another page follows. */
  readonly capacity: number;
  /** Nothing that ranks after this can still make the list. */
  lastRank = Infinity;
  private readonly worstFirst = new TinyQueue<Position>([], (a, b) =>
    inFeedOrder(b, a),
  );
  private readonly wantedBits: number;
  private readonly byDistance: boolean;

  constructor(
    private readonly listings: Listings,
    private readonly search: FeedSearch,
    private readonly blockedOwners: Set<number>,
  ) {
    this.capacity = search.limit + 1;
    this.wantedBits =
      search.categories.reduce((bits, category) => bits | bitOf(category), 0) ||
      ANY_CATEGORY;
    this.byDistance = search.sort === 'distance';
  }

  /** The best rank that an item of this branch could have: Infinity if none suits the search. */
  bestRankIn({
    cell,
    radiusMetres,
    count,
    categoryBits,
    newest,
  }: Branch): number {
    const { origin, reachMetres, postedSince, after } = this.search;
    if (
      count === 0 ||
      !(categoryBits & this.wantedBits) ||
      newest < postedSince
    )
      return Infinity;
    const toCentre = distanceMetres(origin, cell);
    if (toCentre - radiusMetres > reachMetres) return Infinity;
    if (!this.byDistance) return -newest;
    const isOnEarlierPages = after && toCentre + radiusMetres < after.rank;
    return isOnEarlierPages ? Infinity : toCentre - radiusMetres;
  }

  /** Takes an available item, once. The cheapest tests come first. */
  offer(key: number): void {
    const { listings, search, worstFirst, wantedBits } = this;
    if (
      wantedBits !== ANY_CATEGORY &&
      !(listings.categoryBitOf(key) & wantedBits)
    )
      return;
    const createdAt = listings.createdAtOf(key);
    if (createdAt < search.postedSince) return;
    const rank = this.byDistance ? this.metresTo(key) : -createdAt;
    if (rank > this.lastRank) return;

    const position = { rank, key };
    if (search.after && inFeedOrder(position, search.after) <= 0) return;
    if ((this.byDistance ? rank : this.metresTo(key)) > search.reachMetres)
      return;
    if (this.blockedOwners.has(listings.ownerOf(key))) return;

    worstFirst.push(position);
    if (worstFirst.length > this.capacity) worstFirst.pop();
    if (worstFirst.length === this.capacity)
      this.lastRank = (worstFirst.peek() as Position).rank;
  }

  inOrder(): Position[] {
    return [...this.worstFirst.data].sort(inFeedOrder);
  }

  private metresTo(key: number): number {
    return distanceMetres(this.search.origin, this.listings.pointOf(key));
  }
}
