import jwt from '@fastify/jwt';
import Fastify, { type FastifyInstance } from 'fastify';
import { createDataFolder, signingSecretOf } from './data-folder';
import { openDatabase } from './db/database';
import {
  openFeed,
  type FeedRepository,
} from './db/repositories/feed/feed.repository';
import { prepareViewerLookup } from './db/repositories/viewer.repository';
import { sendFailure } from './http/failures';
import { loggerOptions } from './http/logging';
import { describeRoutes } from './http/reference';
import { throttleAddresses } from './http/throttling';
import { allowEmptyJsonBody, validateRequests } from './http/validation';
import { openPlaces } from './places';
import { Refusal } from './refusal';
import { addRoutes } from './routes';
import { createServices } from './services';
import { AccessTokens } from './services/access-tokens';
import type { Settings } from './settings';
import { Audience } from './socket/audience';
import { serveChat } from './socket/chat-events';
import { attachSocketServer } from './socket/socket-server';
import { keepSweeping } from './sweeping';
import { MINUTE_MS } from './time';

/** For a JSON body or a socket event. The longest valid one is under half of this. */
const MAX_PAYLOAD_BYTES = 64 * 1024;

/** The whole server over one data folder, ready to listen. Closing it releases everything. */
export async function buildServer(
  settings: Settings,
  feedOver: (databaseFile: string) => FeedRepository = openFeed,
): Promise<FastifyInstance> {
  const { dataDir, webDir, addressThrottling } = settings.server;
  const folder = createDataFolder(dataDir);
  const database = openDatabase(folder.databaseFile);
  const feed = feedOver(folder.databaseFile);
  const places = await openPlaces();

  const app = createHttpServer(settings.server);
  app.addHook('onClose', async () => {
    await feed.close();
    places.close();
    database.sqlite.close();
  });
  await app.register(jwt, {
    secret: signingSecretOf(folder),
    sign: { expiresIn: `${settings.accounts.accessTokenSeconds}s` },
  });
  if (addressThrottling) await throttleAddresses(app);
  await describeRoutes(app);

  const io = attachSocketServer(app, MAX_PAYLOAD_BYTES);
  const services = createServices({
    settings,
    folder,
    database,
    feed,
    places,
    accessTokens: new AccessTokens(app.jwt, prepareViewerLookup(database)),
    audience: new Audience(io),
  });
  serveChat(io, services, app.log);
  await addRoutes(app, services, { photosDir: folder.photosDir, webDir });
  await keepSweeping(app, services.erasure);
  return app;
}

function createHttpServer({
  logLevel,
  trustProxy,
}: Settings['server']): FastifyInstance {
  const app = Fastify({
    logger: loggerOptions(logLevel),
    trustProxy: trustProxy || false,
    bodyLimit: MAX_PAYLOAD_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: sendFailure,
  });
  validateRequests(app);
  allowEmptyJsonBody(app);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(Refusal.notFound('address'), request, reply),
  );
  return app;
}
