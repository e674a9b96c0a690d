import { createTables } from './001_create_tables';

/** Oldest first. A database's format version is how many of these it has run, so only ever append. */
export const MIGRATIONS: readonly string[] = [createTables];
