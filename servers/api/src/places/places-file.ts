import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { GAZETTEER_FILES } from './gazetteer';

const HERE = import.meta.dirname;
const REPOSITORY = path.join(HERE, '../../../..');
const BUILDER = path.join(HERE, 'build-places.ts');
const BUILDER_SOURCES = [
  BUILDER,
  path.join(HERE, 'gazetteer.ts'),
  path.join(HERE, 'place-words.ts'),
  path.join(HERE, 'sphere.ts'),
  path.join(REPOSITORY, 'apps/shared/rules/search.ts'),
];

/** Changes with the extracts, and with the code that turns them into rows. */
async function recipeHash(): Promise<string> {
  const hash = createHash('sha256');
  for (const source of BUILDER_SOURCES) hash.update(await readFile(source));
  for (const extract of Object.values(GAZETTEER_FILES)) {
    hash.update(`${(await stat(extract)).size} `);
  }
  return hash.digest('hex').slice(0, 16);
}

/** The path of the places database, which is built on first use. */
export async function ensurePlacesFile(): Promise<string> {
  const folder = path.join(REPOSITORY, '.cache');
  const file = path.join(folder, `places-${await recipeHash()}.sqlite`);
  if (existsSync(file)) return file;

  // Processes that start together each build a draft, and a rename puts a whole one in place.
  const draft = `${file}.${randomUUID()}`;
  await mkdir(folder, { recursive: true });
  try {
    const command = ['--import', 'tsx', BUILDER, draft];
    await promisify(execFile)(process.execPath, command, { cwd: HERE });
    if (!existsSync(file)) await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return file;
}
