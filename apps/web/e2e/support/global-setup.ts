import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { launchServer } from './server';

/** Builds the app for this run alone, unless WEB_DIR names a build to reuse. */
export default async function prepareRun() {
  const scratch = await mkdtemp(join(tmpdir(), 'item-sharing-web-'));
  if (!process.env.WEB_DIR) {
    process.env.WEB_DIR = scratch;
    const root = fileURLToPath(new URL('../..', import.meta.url));
    await build({ root, logLevel: 'warn', build: { outDir: scratch } });
  }

  // The first start ever builds the place index, which would eat into a test's time.
  await (await launchServer()).stop();

  return () => rm(scratch, { recursive: true, force: true });
}
