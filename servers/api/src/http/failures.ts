import { REFUSAL_STATUS } from '@item-sharing/shared/rules';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { Refusal } from '../refusal';

/** Answers any error in the failure envelope. */
export function sendFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = error instanceof Refusal ? error : refusalFor(error);
  if (refusal.code === 'server_error')
    request.log.error({ err: error, req: request });
  void reply.code(REFUSAL_STATUS[refusal.code]).send(refusal.toFailure());
}

function refusalFor({
  validation,
  statusCode = 500,
  message,
}: FastifyError): Refusal {
  if (validation)
    return new Refusal('invalid_request', message, fieldOf(validation[0]));
  if (statusCode >= 500) return Refusal.serverError();
  if (statusCode === 413) return new Refusal('request_too_large', message);
  // The static file plugin answers 403 to a path that leaves its folder.
  if (statusCode === 403 || statusCode === 404)
    return Refusal.notFound('address');
  return new Refusal('invalid_request', message);
}

function fieldOf(
  fault: FastifySchemaValidationError | undefined,
): string | undefined {
  return (
    fault?.instancePath.split('/')[1] ??
    (fault?.params.missingProperty as string | undefined)
  );
}
