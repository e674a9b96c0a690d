import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

export interface Database {
  queries: Queries;
  /** The same connection, for the few hot reads that keep a prepared statement. */
  sqlite: Sqlite.Database;
}

/** Opens or creates the database and brings its format up to date. */
export function openDatabase(file: string): Database {
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma('journal_mode = WAL');
    // An acknowledged write survives a power cut.
    sqlite.pragma('synchronous = FULL');
    // Deleted personal data is overwritten, not left in free pages.
    sqlite.pragma('secure_delete = ON');
    sqlite.pragma('foreign_keys = ON');
    applyMigrations(sqlite, MIGRATIONS);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return {
    sqlite,
    queries: new Kysely({ dialect: new SqliteDialect({ database: sqlite }) }),
  };
}
