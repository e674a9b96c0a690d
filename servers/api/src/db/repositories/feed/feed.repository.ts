import Sqlite from 'better-sqlite3';
import { FeedFinder } from './feed-finder';
import type { FeedPage, FeedSearch } from './feed-search';
import { ReaderThreads } from './reader-threads';

export interface FeedRepository {
  find(search: FeedSearch): Promise<FeedPage>;
  close(): Promise<void>;
}

export function openFeed(databaseFile: string): FeedRepository {
  // A connection of its own never sees a write that may still be rolled back.
  const sqlite = new Sqlite(databaseFile, { readonly: true });
  // Only reading texts can be slow, so that has its own threads and holds up no browsing.
  const texts = new ReaderThreads(databaseFile);
  const cards = new ReaderThreads(databaseFile);
  const finder = new FeedFinder(sqlite, { texts, cards });
  return {
    find: search => finder.find(search),
    async close() {
      await Promise.all([texts.close(), cards.close()]);
      sqlite.close();
    },
  };
}
