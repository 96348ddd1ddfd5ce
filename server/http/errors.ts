import { randomInt } from 'node:crypto';
import { SECOND } from '@lerem/core/time/units';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { MAX_JSON_BYTES, tooLarge } from './limits';

function toRefusal(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return tooLarge('body', MAX_JSON_BYTES);
  }
  if (statusCode === 415) {
    return new ApiError('unsupported_type', message);
  }
  return statusCode < 500
    ? new ApiError('invalid_input', message)
    : new ApiError('internal', 'The server failed.', { cause: error });
}

export function answerError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, cause, retryAfterMs } = toRefusal(error);
  if (status >= 500 && cause) {
    request.log.error({ err: cause, route: request.routeOptions.url }, message);
  }
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(retryAfterMs / SECOND));
  } else if (code === 'unavailable') {
    // Spread out, so that callers refused together do not return together.
    reply.header('retry-after', randomInt(5, 31));
  }
  reply
    .code(status)
    .type('application/json; charset=utf-8')
    .send({ code, message });
}
