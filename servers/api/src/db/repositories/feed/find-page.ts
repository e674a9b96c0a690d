import { toItemSummary } from '../../../views/item-summary.view';
import { CellWalk } from './cell-walk';
import type { Density } from './density';
import type { FeedIndex } from './feed-index';
import type { FeedPage, FeedSearch } from './feed-search';
import { Shortlist } from './shortlist';

/** How many index entries one read of cells covers. Each read is larger than the one before. */
const BATCH = { first: 64, growth: 3, most: 50_000 };
/** Listing a word's items costs a fraction of reading one item's text, so it may go this much further. */
const LISTED_PER_READ = 4;

/** One search, which fills a shortlist by the cheapest route. */
class PageFinder {
  readonly shortlist: Shortlist;
  private readonly density: Density;
  private readonly categoryShare: number;

  constructor(
    private readonly index: FeedIndex,
    private readonly search: FeedSearch,
  ) {
    this.shortlist = new Shortlist(search);
    this.density = index.density();
    this.categoryShare = this.density.shareOf(search.categories);
  }

  run(): void {
    // With m of N items in reach, reading them all costs m, and finding a page of them among the
    // newest costs page × N / m. The two meet at this m.
    const breakEven = Math.sqrt(this.shortlist.capacity * this.density.total);
    if (this.search.sort === 'distance' || this.itemsInReach() < breakEven) {
      this.walkCells();
    } else if (!this.rankIfWordsAreRare(breakEven)) {
      this.walkNewest();
    }
  }

  private itemsInReach(): number {
    const { maxChord } = this.shortlist.bounds;
    return (
      this.density.itemsWithin(this.search.origin, maxChord) *
      this.categoryShare
    );
  }

  private walkCells(): void {
    const { index, search, shortlist } = this;
    const walk = new CellWalk(search.origin, this.density);
    for (
      let batch = BATCH.first;
      ;
      batch = Math.min(batch * BATCH.growth, BATCH.most)
    ) {
      const { bounds } = shortlist;
      const ranges = walk.take(batch / this.categoryShare, bounds);
      if (ranges.length === 0) return;
      if (!shortlist.isFull && this.rankIfWordsAreRare(batch * LISTED_PER_READ))
        return;
      for (const candidate of index.inCells(search, bounds, ranges))
        shortlist.offer(candidate);
    }
  }

  private walkNewest(): void {
    const { index, search, shortlist } = this;
    for (const candidate of index.newestFirst(search, shortlist.bounds)) {
      shortlist.offer(candidate);
      if (shortlist.isFull) return;
    }
  }

  /** Finishes the search from the text index, if no more than `most` items can match. */
  private rankIfWordsAreRare(most: number): boolean {
    const { index, search, shortlist } = this;
    const keys =
      search.words.length > 0 && index.keysThatMayMatch(search.words, most);
    if (!keys) return false;
    for (const candidate of index.withKeys(search, shortlist.bounds, keys))
      shortlist.offer(candidate);
    return true;
  }
}

/** Call it inside a read transaction, so that its reads all see the same items. */
export function findPage(index: FeedIndex, search: FeedSearch): FeedPage {
  const finder = new PageFinder(index, search);
  finder.run();
  const { best, isFull } = finder.shortlist;
  const shown = best.slice(0, search.limit);
  return {
    items: index.cards(shown.map(({ key }) => key)).map(toItemSummary),
    next: (isFull && shown.at(-1)) || null,
  };
}
