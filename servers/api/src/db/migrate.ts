import type Sqlite from 'better-sqlite3';
import { OperatorError } from '../operator-error';

/** The number of migrations that the database has run. Refuses one written by a later release. */
export function formatVersionOf(
  sqlite: Sqlite.Database,
  migrations: readonly string[],
): number {
  const version = sqlite.pragma('user_version', { simple: true }) as number;
  if (version > migrations.length) {
    throw new OperatorError(
      `${sqlite.name} has format version ${version}, and this release reads up to ${migrations.length}. Run a later release.`,
    );
  }
  return version;
}

/** Runs each missing migration in its own transaction, so a failed one leaves nothing behind. */
export function applyMigrations(
  sqlite: Sqlite.Database,
  migrations: readonly string[],
): void {
  const applyNext = sqlite.transaction((): boolean => {
    const version = formatVersionOf(sqlite, migrations);
    const statements = migrations[version];
    if (statements === undefined) return false;
    sqlite.exec(statements);
    sqlite.pragma(`user_version = ${version + 1}`);
    return true;
  });
  while (applyNext.immediate());
}
