import { buildServer } from './app';
import { exitWith, OperatorError } from './operator-error';
import { loadSettings } from './settings';

async function serve(): Promise<void> {
  const settings = loadSettings(process.env);
  const { host, port } = settings.server;
  const app = await buildServer(settings);

  const address = await app.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port}. Set HOST or PORT to another. (${error.message})`,
    );
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void app.close().catch(exitWith));
  }
  console.log(`Local Item Sharing is running. Open ${address}/app/`);
}

serve().catch(exitWith);
