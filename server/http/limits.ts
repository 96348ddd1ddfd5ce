import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const KIB = 1024;
const MIB = 1024 * KIB;

const MAX_JSON_DEPTH = 16;
export const MAX_PHOTO_BYTES = 8 * MIB;

/** Only the outbox's batches need much room. */
export function maxJsonBytes(path: string): number {
  return path.startsWith('/sync/') ? MIB : 64 * KIB;
}

export function tooLarge(what: string, maxBytes: number): ApiError {
  const size =
    maxBytes < MIB ? `${maxBytes / KIB} KiB` : `${maxBytes / MIB} MiB`;
  return new ApiError('too_large', `The ${what} is larger than ${size}.`);
}

export function unsupportedType(): ApiError {
  return new ApiError(
    'unsupported_type',
    'Send a photo as multipart/form-data, and all else as JSON.',
  );
}

function isDeeperThan(value: unknown, levels: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (levels === 0 ||
      Object.values(value).some(inner => isDeeperThan(inner, levels - 1)))
  );
}

export function checkJsonBody(request: FastifyRequest): void {
  if (request.isMultipart()) {
    throw unsupportedType();
  }
  if (isDeeperThan(request.body, MAX_JSON_DEPTH)) {
    throw new ApiError(
      'invalid_input',
      `The body is nested more than ${MAX_JSON_DEPTH} levels deep.`,
    );
  }
}
