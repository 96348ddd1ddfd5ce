import { randomInt } from 'node:crypto';
import { SECOND } from '@lerem/core/time/units';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { tooLarge, unsupportedType } from './limits';

function toRefusal(
  error: FastifyError | ApiError,
  request: FastifyRequest,
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return tooLarge('body', request.routeOptions.bodyLimit);
  }
  if (statusCode === 415) {
    return unsupportedType();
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
  const { status, code, message, cause, retryAfterMs } = toRefusal(
    error,
    request,
  );
  if (status >= 500 && cause) {
    const level = code === 'internal' ? 'error' : 'warn';
    request.log[level](
      { err: cause, route: request.routeOptions.url },
      message,
    );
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
