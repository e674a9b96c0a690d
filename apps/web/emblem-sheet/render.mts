// Draws docs/images/emblems.png from the app's own components.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { build, preview } from 'vite';
import { findChromium } from '../../../scripts/lib/chromium.mjs';
import { ROOT } from '../../../scripts/lib/run.mjs';

const outDir = await mkdtemp(join(tmpdir(), 'item-sharing-emblems-'));
const site = {
  configFile: join(ROOT, 'apps/web/vite.config.ts'),
  root: join(ROOT, 'apps/web/emblem-sheet'),
  logLevel: 'warn',
  build: { outDir, emptyOutDir: true },
} as const;

await build(site);
const server = await preview({
  ...site,
  preview: { host: '127.0.0.1', port: 0 },
});
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.goto(server.resolvedUrls!.local[0]!);
  const picture = await page.locator('#sheet').screenshot();
  await sharp(picture)
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/images/emblems.png'));
} finally {
  await browser.close();
  await server.close();
  await rm(outDir, { recursive: true });
}
