import { existsSync } from 'node:fs';
import { dataFolderAt } from '../data-folder';
import { openDatabase, type Database } from '../db/database';
import { Store } from '../db/store';
import { OperatorError } from '../operator-error';
import { grantModerator, unsuspend } from './accounts';
import { backUp, restore } from './backups';

const USAGE = `Usage: npm run admin -- COMMAND

  grant-moderator EMAIL  Let this account review reports
  unsuspend EMAIL        Lift this account's suspension
  backup DIR             Copy the database and photos into a new folder
  restore DIR            Replace them with a backup (stop the server first)`;

/** Runs one of the operator's commands, and returns what to tell them. */
export async function runCommand(
  dataDir: string,
  [command, target, ...extra]: string[],
): Promise<string> {
  if (!target || extra.length > 0) throw new OperatorError(USAGE);
  switch (command) {
    case 'grant-moderator':
      return withDatabase(dataDir, ({ queries }) =>
        grantModerator(new Store(queries), target),
      );
    case 'unsuspend':
      return withDatabase(dataDir, ({ queries }) =>
        unsuspend(new Store(queries), target),
      );
    case 'backup':
      return withDatabase(dataDir, database =>
        backUp(database, dataDir, target),
      );
    case 'restore':
      return restore(dataDir, target);
    default:
      throw new OperatorError(USAGE);
  }
}

async function withDatabase(
  dataDir: string,
  work: (database: Database) => Promise<string> | string,
): Promise<string> {
  const { databaseFile } = dataFolderAt(dataDir);
  if (!existsSync(databaseFile)) {
    throw new OperatorError(
      `There is no database in ${dataDir}. Set DATA_DIR to the server's data folder.`,
    );
  }
  const database = openDatabase(databaseFile);
  try {
    return await work(database);
  } finally {
    database.sqlite.close();
  }
}
