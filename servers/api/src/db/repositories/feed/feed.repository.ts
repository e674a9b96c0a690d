import { join } from 'node:path';
import { Piscina } from 'piscina';
import { parseCards } from './cards';
import type { FeedPage, FeedSearch } from './feed-search';
import type { FoundPage } from './find-page';

export interface FeedRepository {
  find(search: FeedSearch): Promise<FeedPage>;
  close(): Promise<void>;
}

const THREADS_PER_POOL = 2;

function openPool(databaseFile: string): Piscina<FeedSearch, FoundPage> {
  return new Piscina({
    filename: join(import.meta.dirname, 'reader-thread.cjs'),
    workerData: { databaseFile },
    // The thread loads TypeScript by itself.
    execArgv: [],
    minThreads: 0,
    maxThreads: THREADS_PER_POOL,
    idleTimeout: Infinity,
    recordTiming: false,
    // The default would cost each thread some 25 MB more.
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
}

/**
 * Searches on reader threads, which start when first needed. Only a search for words can be slow,
 * so those have threads of their own and hold up neither chat nor browsing.
 */
export function openFeedReaders(databaseFile: string): FeedRepository {
  const browsing = openPool(databaseFile);
  const searching = openPool(databaseFile);
  return {
    async find(search) {
      const pool = search.words.length > 0 ? searching : browsing;
      const { cardsJson, next } = await pool.run(search);
      return { items: parseCards(cardsJson), next };
    },
    close: async () =>
      void (await Promise.all([browsing.close(), searching.close()])),
  };
}
