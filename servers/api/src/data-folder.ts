import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface DataFolder {
  databaseFile: string;
  secretFile: string;
  /** Served to anyone who has a key, so it holds nothing but photos. */
  photosDir: string;
}

export function dataFolderAt(dir: string): DataFolder {
  return {
    databaseFile: join(dir, 'database.sqlite'),
    secretFile: join(dir, 'token-secret'),
    photosDir: join(dir, 'photos'),
  };
}

export function createDataFolder(dir: string): DataFolder {
  const folder = dataFolderAt(dir);
  mkdirSync(folder.photosDir, { recursive: true, mode: 0o700 });
  return folder;
}

/** The secret that signs access tokens, generated on first use. */
export function signingSecretOf({ secretFile }: DataFolder): string {
  if (!existsSync(secretFile)) {
    writeFileSync(secretFile, randomBytes(32).toString('hex'), {
      mode: 0o600,
      flush: true,
    });
  }
  return readFileSync(secretFile, 'utf8');
}
