import { ApiError } from './api-error';

const MIB = 1024 * 1024;

export const MAX_JSON_BYTES = MIB;
export const MAX_JSON_DEPTH = 16;
export const MAX_PHOTO_BYTES = 8 * MIB;

export function tooLarge(what: string, maxBytes: number): ApiError {
  return new ApiError(
    'too_large',
    `The ${what} is larger than ${maxBytes / MIB} MiB.`,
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

export function checkNesting(body: unknown): void {
  if (isDeeperThan(body, MAX_JSON_DEPTH)) {
    throw new ApiError(
      'invalid_input',
      `The body is nested more than ${MAX_JSON_DEPTH} levels deep.`,
    );
  }
}
