import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  createDataFolder,
  dataFolderAt,
  type DataFolder,
} from '../data-folder';
import type { Database } from '../db/database';
import { formatVersionOf } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations';
import { OperatorError } from '../operator-error';

/** Safe while the server runs. The signing secret is left out: a new one only costs each device a refresh. */
export function backUp(
  { sqlite }: Database,
  dataDir: string,
  backupDir: string,
): string {
  if (existsSync(backupDir) && readdirSync(backupDir).length > 0) {
    throw new OperatorError(
      `${backupDir} is not empty. Name a new folder for each backup.`,
    );
  }
  const backup = createDataFolder(backupDir);
  // The database takes its name last, so an interrupted backup cannot be restored by mistake.
  const snapshot = `${backup.databaseFile}.partial`;
  sqlite.prepare('VACUUM INTO ?').run(snapshot);
  cpSync(dataFolderAt(dataDir).photosDir, backup.photosDir, {
    recursive: true,
  });
  renameSync(snapshot, backup.databaseFile);
  return `Backed up to ${backupDir}.`;
}

/** Needs the server stopped. What it replaces is set aside, not deleted. */
export function restore(dataDir: string, backupDir: string): string {
  const backup = dataFolderAt(backupDir);
  requireSoundBackup(backup);
  const live = createDataFolder(dataDir);
  const hadData = existsSync(live.databaseFile);
  if (hadData) requireNotInUse(live.databaseFile);

  // Copied beside the live data first, so that a full disk stops the restore before it changes anything.
  const incomingDir = mkdtempSync(join(dataDir, 'incoming-'));
  const incoming = dataFolderAt(incomingDir);
  cpSync(backup.photosDir, incoming.photosDir, { recursive: true });
  cpSync(backup.databaseFile, incoming.databaseFile);

  const replacedDir = join(dataDir, `replaced-${Date.now()}`);
  if (hadData) move(live, replacedDir);
  move(incoming, dataDir);
  rmSync(incomingDir, { recursive: true });
  return `Restored from ${backupDir}.${hadData ? ` The data that it replaced is in ${replacedDir}.` : ''}`;
}

function move(from: DataFolder, toDir: string): void {
  mkdirSync(toDir, { recursive: true });
  const to = dataFolderAt(toDir);
  renameSync(from.photosDir, to.photosDir);
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(from.databaseFile + suffix))
      renameSync(from.databaseFile + suffix, to.databaseFile + suffix);
  }
}

function requireSoundBackup({ databaseFile, photosDir }: DataFolder): void {
  const unusable = new OperatorError(
    `${databaseFile} is missing, damaged or not part of a backup.`,
  );
  if (!existsSync(databaseFile) || !existsSync(photosDir)) throw unusable;
  const sqlite = new Sqlite(databaseFile, { readonly: true });
  try {
    if (
      formatVersionOf(sqlite, MIGRATIONS) === 0 ||
      sqlite.pragma('quick_check', { simple: true }) !== 'ok'
    )
      throw unusable;
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? unusable : error;
  } finally {
    sqlite.close();
  }
}

function requireNotInUse(databaseFile: string): void {
  const sqlite = new Sqlite(databaseFile, { timeout: 0 });
  try {
    // SQLite leaves WAL mode only when no other connection is open.
    sqlite.pragma('journal_mode = DELETE');
  } catch (error) {
    // Any other fault means a damaged database, which is what a restore is for.
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new OperatorError(
        'The server is running on this data folder. Stop it first.',
      );
    }
  } finally {
    sqlite.close();
  }
}
