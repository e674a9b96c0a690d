import type { Database, Statement } from 'better-sqlite3';
import { Cards } from './cards';
import { Catalogue } from './catalogue';
import type { FeedPage, FeedSearch } from './feed-search';
import { BLOCKED_SQL } from './feed-sql';
import { LeafWalk } from './leaf-walk';
import type { Reader } from './reader-threads';
import { Shortlist } from './shortlist';
import { WordSearch } from './word-search';

/** Chooses a page's items in memory, then reads their cards from the database. */
export class FeedFinder {
  private readonly catalogue: Catalogue;
  private readonly wordSearch: WordSearch;
  private readonly blockedWith: Statement<{ viewerKey: number }, number>;
  private readonly cards: Cards;

  constructor(sqlite: Database, readers: { texts: Reader; cards: Reader }) {
    this.catalogue = new Catalogue(sqlite);
    this.wordSearch = new WordSearch(sqlite, this.catalogue, readers.texts);
    this.blockedWith = sqlite
      .prepare<{ viewerKey: number }, number>(BLOCKED_SQL)
      .pluck();
    this.cards = new Cards(sqlite, readers.cards);
  }

  async find(search: FeedSearch): Promise<FeedPage> {
    const { viewerKey, words, limit } = search;
    const { listings } = this.catalogue;
    this.catalogue.catchUp();
    const shortlist = new Shortlist(
      listings,
      search,
      new Set(this.blockedWith.all({ viewerKey })),
    );
    if (words.length > 0) await this.wordSearch.fill(shortlist, words);
    else this.fill(shortlist);

    const found = shortlist.inOrder();
    const shown = found.slice(0, limit);
    return {
      items: await this.cards.at(
        shown.map(({ key }) => [listings.cellOf(key), key]),
      ),
      next: (found.length > limit && shown.at(-1)) || null,
    };
  }

  private fill(shortlist: Shortlist): void {
    const walk = new LeafWalk(this.catalogue.root, shortlist);
    for (let leaf = walk.next(); leaf; leaf = walk.next()) {
      for (const key of leaf.keys) shortlist.offer(key);
    }
  }
}
