import jwt from '@fastify/jwt';
import Fastify, { type FastifyInstance } from 'fastify';
import { createDataFolder, signingSecretOf } from './data-folder';
import { openDatabase } from './db/database';
import { prepareViewerLookup } from './db/repositories/viewer.repository';
import type { Api } from './http/api';
import { requireBearerToken } from './http/authentication';
import { sendFailure } from './http/failures';
import { validateRequests } from './http/validation';
import { AccessTokens } from './services/access-tokens';
import type { Settings } from './settings';

export async function buildServer(
  settings: Settings,
): Promise<FastifyInstance> {
  const folder = createDataFolder(settings.server.dataDir);
  const database = openDatabase(folder.databaseFile);
  const app = Fastify();
  app.addHook('onClose', async () => void database.sqlite.close());
  validateRequests(app);
  app.setErrorHandler(sendFailure);
  await app.register(jwt, { secret: signingSecretOf(folder) });
  const tokens = new AccessTokens(app.jwt, prepareViewerLookup(database));

  app.get('/health', async () => ({ data: { status: 'ok' } }));
  await app.register(async (guarded: Api) => {
    requireBearerToken(guarded, tokens);
  });
  return app;
}
