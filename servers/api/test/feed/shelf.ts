import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { BruteForce } from '../../bench/support/brute-force';
import { Stock, type StockItem } from '../../bench/support/stock';
import { applyMigrations } from '../../src/db/migrate';
import { MIGRATIONS } from '../../src/db/migrations';
import { FeedFinder } from '../../src/db/repositories/feed/feed-finder';
import type { FeedSearch } from '../../src/db/repositories/feed/feed-search';

export const USERS = 8;

export const searchOf = (changes: Partial<FeedSearch>): FeedSearch => ({
  viewerKey: 1,
  origin: { lat: 0, lng: 0 },
  reachMetres: Infinity,
  postedSince: 0,
  categories: [],
  words: [],
  sort: 'distance',
  after: null,
  limit: 30,
  ...changes,
});

/** The real schema in memory, searched on the test's own thread. */
export class Shelf {
  readonly sqlite = new Sqlite(':memory:');
  readonly stock: Stock;
  readonly finder: FeedFinder;
  /** Every statement handed to a thread. */
  readonly reads: string[] = [];

  constructor() {
    applyMigrations(this.sqlite, MIGRATIONS);
    this.stock = new Stock(this.sqlite);
    const reader = {
      read: async (sql: string, ...values: unknown[]) => {
        this.reads.push(sql);
        return this.sqlite
          .prepare(sql)
          .pluck()
          .all(...values) as never[];
      },
    };
    this.finder = new FeedFinder(this.sqlite, { texts: reader, cards: reader });
    for (let user = 1; user <= USERS; user++)
      this.stock.addUser(`user-${user}`);
  }

  add(...items: Partial<StockItem>[]) {
    const plain = {
      ownerKey: 2,
      title: 'Chair',
      description: '',
      createdAt: 1,
      lat: 0,
      lng: 0,
    };
    this.sqlite.transaction(() => {
      for (const item of items) {
        this.stock.addItem({
          ...plain,
          category: 'other',
          id: randomUUID(),
          ...item,
        });
      }
    })();
    return this;
  }

  /** The ids on every page, in order. */
  async pageThrough(changes: Partial<FeedSearch>, betweenPages = () => {}) {
    const search = searchOf(changes);
    const ids: string[] = [];
    do {
      const { items, next } = await this.finder.find(search);
      if (next && items.length !== search.limit)
        throw new Error('A short page is not the last');
      if (search.after && items.length === 0)
        throw new Error('A cursor led to an empty page');
      ids.push(...items.map(item => item.id));
      search.after = next;
      betweenPages();
    } while (search.after);
    return ids;
  }

  expected(changes: Partial<FeedSearch>) {
    return new BruteForce(this.sqlite).idsFor(searchOf(changes));
  }
}
