import { fileURLToPath } from 'node:url';
import { spawnServer } from '../../../shared/test/spawn-server';

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

export type Server = Awaited<ReturnType<typeof spawnServer>>;

export const launchServer = () => spawnServer(ROOT);
