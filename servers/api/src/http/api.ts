import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import { Type } from '@sinclair/typebox';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';

/** A Fastify instance whose handlers take their types from the route's schema. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

/** The `response` of a route that has nothing to return. */
export const NO_CONTENT = { 204: Type.Null({ description: 'Done' }) };

export async function noContent(
  reply: FastifyReply,
  work: Promise<void>,
): Promise<null> {
  await work;
  reply.code(204);
  return null;
}

/** Puts a result in the success envelope. */
export async function enveloped<Data>(
  work: Promise<Data>,
): Promise<{ data: Data }> {
  return { data: await work };
}
