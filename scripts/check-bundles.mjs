// Bundles the app as each phone's release build would, then compiles it to Hermes bytecode.
// This catches imports that only the browser resolves, and syntax that Hermes refuses.
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './lib/run.mjs';

const MOBILE = join(ROOT, 'apps/mobile');
const OUTPUT = join(MOBILE, 'dist');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const requested = process.argv.slice(2);
mkdirSync(OUTPUT, { recursive: true });

for (const platform of requested.length > 0 ? requested : ['ios', 'android']) {
  const bundle = join(OUTPUT, `${platform}.js`);
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  run(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
    ],
    { cwd: MOBILE, env: { ...process.env, NODE_ENV: 'production' } },
  );
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  console.log(
    `${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}
