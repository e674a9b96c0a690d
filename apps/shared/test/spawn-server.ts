import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the real server on a free port and an empty data folder. */
export async function spawnServer(repositoryRoot: string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'item-sharing-data-'));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'servers/api/src/main.ts'],
    {
      cwd: repositoryRoot,
      env: {
        ...process.env,
        NODE_ENV: 'test',
        HOST: '127.0.0.1',
        PORT: '0',
        DATA_DIR: dataDir,
        DATABASE_URL: undefined,
        ADDRESS_THROTTLING: 'off',
      },
    },
  );
  const ended = once(child, 'close').then(() =>
    rm(dataDir, { recursive: true, force: true }),
  );

  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', text => (log += text));
    child.stdout.on('data', text => {
      const origin = /(http:\S+)\/app\//.exec((log += text))?.[1];
      if (origin) resolve(origin);
    });
    ended.then(() => reject(new Error(`The server did not start:\n${log}`)));
  });

  return {
    url,
    dataDir,
    log: () => log,
    stop: () => {
      child.kill();
      return ended;
    },
  };
}
