import rateLimit from '@fastify/rate-limit';
import type { FastifyContextConfig, FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';
import { HOUR_MS, MINUTE_MS } from '../time';

/** A route's `config`. Each limit is per IP address, and leaves room for a household behind one. */
export const PER_ADDRESS = {
  credentials: { rateLimit: { max: 60, timeWindow: MINUTE_MS } },
  session: { rateLimit: { max: 300, timeWindow: MINUTE_MS } },
  upload: { rateLimit: { max: 600, timeWindow: HOUR_MS } },
  export: { rateLimit: { max: 30, timeWindow: HOUR_MS } },
} satisfies Record<string, FastifyContextConfig>;

export async function throttleAddresses(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(
        'rate_limited',
        `Too many requests from this address. Try again in ${after}.`,
      ),
  });
}
