import { createTables } from './001_create_tables';
import { indexFeed } from './002_index_feed';

/** Oldest first. A database's format version is how many of these it has run, so only ever append. */
export const MIGRATIONS: readonly string[] = [createTables, indexFeed];
