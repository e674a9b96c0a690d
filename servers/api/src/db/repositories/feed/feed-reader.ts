import Sqlite from 'better-sqlite3';
import { FeedIndex } from './feed-index';
import type { FeedSearch } from './feed-search';
import { findPage, type FoundPage } from './find-page';

export interface FeedReader {
  find(search: FeedSearch): FoundPage;
  close(): void;
}

/** Searches on the calling thread, over a read-only connection of its own. */
export function openFeedReader(databaseFile: string): FeedReader {
  const sqlite = new Sqlite(databaseFile, { readonly: true });
  sqlite.pragma('automatic_index = OFF');
  sqlite.pragma('temp_store = MEMORY');
  // The system's file cache serves all threads, and a larger one here measured no faster.
  sqlite.pragma('cache_size = -6000');
  const index = new FeedIndex(sqlite);
  return {
    find: sqlite.transaction((search: FeedSearch) => findPage(index, search)),
    close: () => void sqlite.close(),
  };
}
