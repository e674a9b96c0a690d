import type { FastifyRequest, FastifyServerOptions } from 'fastify';

/** A request is logged by its route's pattern: URLs hold positions, search words and photo keys. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({
        method,
        url: routeOptions.url,
      }),
    },
  };
}
