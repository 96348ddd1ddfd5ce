import { ERROR_STATUS, type ErrorCode } from '@lerem/core/api/errors';
import type { Failure, FailureCode } from '../types/failure';

/** Statuses that judge what was sent, not the caller or the moment. */
const REFUSING_STATUSES = [400, 403, 409, 413, 415, 422];

/** A failure that is expected in normal use, unlike a bug. */
export class FailureError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.name = 'FailureError';
    this.code = code;
  }
}

export function toFailure(error: unknown): Failure {
  return { code: error instanceof FailureError ? error.code : 'internal' };
}

export function failedWith(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof FailureError && codes.includes(error.code);
}

/** No answer came, so the fault is the connection's. */
export function isUnreached(failure: Failure | null): boolean {
  return failure?.code === 'offline' || failure?.code === 'timeout';
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS, code);
}

/** The API itself refused what was sent, so sending it again cannot help. */
export function isRefusal(error: unknown): boolean {
  const { code } = toFailure(error);
  return isErrorCode(code) && REFUSING_STATUSES.includes(ERROR_STATUS[code]);
}
