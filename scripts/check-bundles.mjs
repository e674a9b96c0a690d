// Bundles the app for each phone, then compiles it to Hermes bytecode.
// This catches imports that only the browser resolves, and syntax that Hermes refuses.
import { statSync } from 'node:fs';
import { hermesProgram, releaseBundle } from './lib/metro.mjs';
import { run } from './lib/run.mjs';

const compiler = hermesProgram('hermes-compiler/hermesc', 'hermesc');
const requested = process.argv.slice(2);

for (const platform of requested.length > 0 ? requested : ['ios', 'android']) {
  const bundle = releaseBundle(platform, [
    '--entry-file=index.js',
    `--platform=${platform}`,
  ]);
  if (compiler) {
    const bytecode = bundle.replace(/js$/, 'hbc');
    run(compiler, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
    console.log(
      `${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`,
    );
  }
}
