// Runs the rules on the Hermes virtual machine, and fails unless they answer as they do on Node.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { hermesProgram, MOBILE, releaseBundle } from './lib/metro.mjs';

const PROBE = 'hermes/rules-probe.js';

/**
 * @param {string} program
 * @param {string[]} args
 */
function answersOf(program, args) {
  return execFileSync(program, args, { cwd: MOBILE, encoding: 'utf8' })
    .trim()
    .split('\n');
}

const machine = hermesProgram('hermes-engine-cli', 'hermes');
if (machine) {
  // The only published machine is older than the phones', so newer syntax is compiled away.
  const bundle = releaseBundle('rules-probe', [
    `--entry-file=${PROBE}`,
    '--platform=android',
    '--unstable-transform-profile=default',
  ]);
  const onNode = answersOf(process.execPath, ['--import', 'tsx', PROBE]);
  assert.deepEqual(answersOf(machine, ['-w', bundle]), onNode);
  console.log(`Hermes and Node agree on ${onNode.length} answers.`);
}
