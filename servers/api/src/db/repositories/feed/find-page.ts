import { CellWalk } from './cell-walk';
import type { Density } from './density';
import type { FeedIndex } from './feed-index';
import type { FeedSearch, Position } from './feed-search';
import type { Source } from './feed-sql';
import { Shortlist, type Candidate } from './shortlist';

/** A page as it leaves a reader thread. One string crosses over much faster than thirty objects. */
export interface FoundPage {
  cardsJson: string;
  next: Position | null;
}

/** The first read of cells should hold this many pages of matches. Each later read is larger. */
const FIRST_BATCH_PAGES = 1.5;
const BATCH_GROWTH = 2;
/** Bounds the memory that one read can take. */
const MAX_BATCH_ITEMS = 100_000;
/** Reading an item by its key costs as much as scanning this many in an index. */
const KEY_READ_COST = 6;

/** One search, which fills its shortlist by the cheapest route. */
class PageFinder {
  private readonly shortlist: Shortlist;
  private readonly density: Density;
  private readonly categoryShare: number;
  private readonly wordShare: number;

  constructor(
    private readonly index: FeedIndex,
    private readonly search: FeedSearch,
  ) {
    const { categories, words } = search;
    this.shortlist = new Shortlist(search, index.blockedWith(search.viewerKey));
    this.density = index.density();
    this.categoryShare = this.density.shareOf(categories);
    this.wordShare = words.length > 0 ? index.textSample().shareOf(words) : 1;
  }

  run(): Shortlist {
    if (this.search.sort === 'newest') this.findNewest();
    else this.walkCells();
    return this.shortlist;
  }

  /** Few items in reach are quickest to read all. Many are quickest to meet among the newest. */
  private findNewest(): void {
    const { index, search, shortlist, density } = this;
    const inReach = density.itemsWithin(
      search.origin,
      shortlist.bounds.maxChord,
    );
    const matchesRead = shortlist.capacity / this.wordShare;
    const costByCells =
      inReach * (this.cellSource === 'categoryCells' ? this.categoryShare : 1);
    const costByTime =
      (matchesRead * density.total) / (inReach * this.categoryShare + 1) +
      matchesRead * KEY_READ_COST;
    if (costByCells <= costByTime) return this.walkCells();
    if (this.finishByWords(costByTime)) return;

    for (const candidate of index.newestFirst(search, shortlist.bounds)) {
      shortlist.offer(candidate);
      if (shortlist.isFull) return;
    }
  }

  private walkCells(): void {
    const { index, search, shortlist } = this;
    const walk = new CellWalk(search.origin, this.density);
    let batch =
      (FIRST_BATCH_PAGES * shortlist.capacity) /
      (this.categoryShare * this.wordShare);
    for (; ; batch *= BATCH_GROWTH) {
      const { bounds } = shortlist;
      const { ranges, items } = walk.take(
        Math.min(batch, MAX_BATCH_ITEMS),
        bounds,
      );
      if (ranges.length === 0 || this.finishByWords(items)) return;
      this.offer(index.candidates(this.cellSource, search, bounds, ranges));
    }
  }

  /** Ranks all the items that have the words, if that costs less than scanning this many. */
  private finishByWords(scanCost: number): boolean {
    const { index, search, shortlist } = this;
    const affordable = scanCost / KEY_READ_COST;
    if (
      search.words.length === 0 ||
      this.wordShare * this.density.total > affordable
    )
      return false;
    const keys = index.keysThatMayMatch(search.words, affordable);
    if (keys)
      this.offer(index.candidates('keys', search, shortlist.bounds, keys));
    return keys !== null;
  }

  private get cellSource(): Source {
    if (this.search.words.length > 0) return 'textCells';
    return this.search.categories.length > 0 ? 'categoryCells' : 'cells';
  }

  private offer(candidates: Candidate[]): void {
    for (const candidate of candidates) this.shortlist.offer(candidate);
  }
}

/** Call it inside a read transaction, so that its reads all see the same items. */
export function findPage(index: FeedIndex, search: FeedSearch): FoundPage {
  const { best, isFull } = new PageFinder(index, search).run();
  const shown = best.slice(0, search.limit);
  return {
    cardsJson: index.cardsJson(shown),
    next: (isFull && shown.at(-1)) || null,
  };
}
