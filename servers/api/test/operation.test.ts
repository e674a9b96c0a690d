import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { runCommand } from '../src/admin/commands';
import {
  dataOf,
  folderForTest,
  picture,
  serverForTest,
  signUp,
  TestUser,
} from './support';

function run(script: string, env: NodeJS.ProcessEnv, ...words: string[]) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/${script}.ts`, ...words],
    {
      cwd: join(import.meta.dirname, '..'),
      env: {
        ...process.env,
        NODE_ENV: 'test',
        HOST: '127.0.0.1',
        PORT: '0',
        ...env,
      },
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  return {
    child,
    ended: once(child, 'close').then(([code]) => ({ code, output })),
    listening: async () => ({
      url: (
        await vi.waitUntil(() => /Open (\S+)\/app\//.exec(output), 50_000)
      )[1],
    }),
  };
}

describe('the process', () => {
  test('keeps what it acknowledged when killed, logs nothing private, and stops cleanly', async () => {
    const env = { DATA_DIR: folderForTest(), LOG_LEVEL: 'info' };
    const first = run('main', env);
    const before = await signUp(await first.listening());
    const item = await before.postItem();
    first.child.kill('SIGKILL');
    await first.ended;

    const second = run('main', env);
    const user = new TestUser(await second.listening(), before.session);
    expect(await user.see(item)).toEqual(item);
    for (const path of ['/items', '/nowhere', '/items/%zz'])
      await user.get(`${path}?lat=45.54321&lng=4.98765&q=confidential`);
    await user.connect();

    // With its photos folder gone, an upload is a real fault: logged, and not shown to the client.
    rmSync(join(env.DATA_DIR, 'photos'), { recursive: true });
    expect(await user.upload(await picture().jpeg().toBuffer())).toEqual({
      status: 500,
      error: { code: 'server_error', message: 'The server failed. Try again.' },
    });
    second.child.kill('SIGTERM');
    const { code, output } = await second.ended;
    expect(code).toBe(0);
    expect(output).toContain('ENOENT');
    expect(output).not.toMatch(
      new RegExp(`45\\.54321|4\\.98765|confidential|${user.accessToken}`),
    );
  });

  test('explains a wrong command without a stack trace', async () => {
    const { code, output } = await run(
      'admin',
      { DATA_DIR: folderForTest() },
      'promote',
      'someone',
    ).ended;
    expect(code).toBe(1);
    expect(output).toMatch(/^Usage: /);
    expect(output).not.toContain('    at ');
  });
});

describe('backups', () => {
  test('one taken from a running server restores its data and photos, and keeps what it replaces', async () => {
    const [server, backupDir] = [await serverForTest(), folderForTest()];
    const user = await server.signUp();
    const item = await user.postItem();
    await runCommand(server.dataDir, ['backup', backupDir]);
    await expect(
      runCommand(server.dataDir, ['backup', backupDir]),
    ).rejects.toThrow('not empty');
    await dataOf(user.delete('/me'));

    await expect(
      runCommand(server.dataDir, ['restore', backupDir]),
    ).rejects.toThrow('Stop it first');
    await server.stop();
    await runCommand(server.dataDir, ['restore', backupDir]);
    await server.start();
    expect(await user.see(item)).toEqual(item);
    expect(await user.all('/items?q=oak')).toHaveLength(1);
    expect((await fetch(server.url + item.photoUrls[0])).status).toBe(200);
    const replaced = readdirSync(server.dataDir).find(name =>
      name.startsWith('replaced-'),
    )!;
    expect(readdirSync(join(server.dataDir, replaced))).toEqual([
      'database.sqlite',
      'photos',
    ]);
  });

  test('a sound one restores to a new folder, and a damaged or missing one changes nothing', async () => {
    const [server, backupDir, newDir] = [
      await serverForTest(),
      folderForTest(),
      join(folderForTest(), 'data'),
    ];
    const { email } = await server.signUp();
    await runCommand(server.dataDir, ['backup', backupDir]);
    await runCommand(newDir, ['restore', backupDir]);

    writeFileSync(join(backupDir, 'database.sqlite'), 'Not a database');
    for (const dir of [backupDir, folderForTest()]) {
      await expect(runCommand(newDir, ['restore', dir])).rejects.toThrow(
        'missing, damaged',
      );
    }
    expect(await runCommand(newDir, ['grant-moderator', email])).toBe(
      `${email} is a moderator.`,
    );
  });
});

test('a command names an unknown account or an empty data folder', async () => {
  const { dataDir } = await serverForTest();
  await expect(
    runCommand(dataDir, ['unsuspend', 'nobody@example.org']),
  ).rejects.toThrow('No account has the email nobody@example.org');
  await expect(
    runCommand(folderForTest(), ['backup', folderForTest()]),
  ).rejects.toThrow('There is no database');
});
