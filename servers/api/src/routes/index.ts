import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swaggerUi from '@fastify/swagger-ui';
import { answerOf } from '@item-sharing/shared/schemas';
import { Type } from '@sinclair/typebox';
import type { FastifyInstance } from 'fastify';
import type { Api } from '../http/api';
import { requireBearerToken } from '../http/authentication';
import type { Services } from '../services';
import { accountRoutes } from './account.routes';
import { signInRoutes } from './auth.routes';
import { conversationRoutes } from './conversation.routes';
import { feedRoutes } from './feed.routes';
import { fileRoutes } from './file.routes';
import { itemRoutes } from './item.routes';
import { placeRoutes } from './place.routes';
import { safetyRoutes } from './safety.routes';
import { shelfRoutes } from './shelf.routes';

// Beside helmet's defaults, which already allow the inline styles of react-native-web.
const CONTENT_POLICY = {
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  // A server on a local network is reached over plain HTTP.
  upgradeInsecureRequests: null,
};

/** A route needs a bearer token unless it is added to the open scope. */
export async function addRoutes(
  app: FastifyInstance,
  services: Services,
  dirs: { photosDir: string; webDir: string },
): Promise<void> {
  await app.register(async (open: Api) => {
    await open.register(helmet, {
      contentSecurityPolicy: { directives: CONTENT_POLICY },
    });
    await open.register(swaggerUi, { routePrefix: '/docs' });
    await fileRoutes(open, dirs);
    signInRoutes(open, services);
    open.get('/health', {
      schema: {
        tags: ['Server'],
        summary: 'Answers while the server is up',
        response: { 200: answerOf(Type.Object({ status: Type.String() })) },
      },
      handler: () => ({ data: { status: 'ok' } }),
    });
  });

  await app.register(async (guarded: Api) => {
    requireBearerToken(guarded, services.accessTokens);
    await guarded.register(multipart);
    accountRoutes(guarded, services);
    feedRoutes(guarded, services.feed);
    placeRoutes(guarded, services.places);
    itemRoutes(guarded, services);
    shelfRoutes(guarded, services);
    conversationRoutes(guarded, services);
    safetyRoutes(guarded, services);
  });
}
