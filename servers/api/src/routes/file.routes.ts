import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PHOTOS_PATH } from '../views/photo.view';

const APP_PATH = '/app/';
const NEVER_CHANGES = { maxAge: '1y', immutable: true };
const hidden = { schema: { hide: true } };

/** Photos and the browser build of the app. */
export async function fileRoutes(
  scope: FastifyInstance,
  dirs: { photosDir: string; webDir: string },
): Promise<void> {
  await scope.register(staticFiles, {
    root: dirs.photosDir,
    prefix: PHOTOS_PATH,
    index: false,
    decorateReply: false,
    ...NEVER_CHANGES,
  });
  await scope.register(staticFiles, {
    root: dirs.webDir,
    serve: false,
    suppressWarning: true,
    preCompressed: true,
  });

  for (const path of ['/', '/app']) {
    scope.get(path, hidden, (_request, reply) => reply.redirect(APP_PATH));
  }

  scope.get<{ Params: { '*': string } }>(
    `${APP_PATH}*`,
    hidden,
    ({ params: { '*': path } }, reply) => {
      // The names under assets/ carry a hash of their content. A path that names no file is a screen.
      if (path.startsWith('assets/'))
        return reply.sendFile(path, NEVER_CHANGES);
      return reply.sendFile(extname(path) ? path : 'index.html');
    },
  );
}
