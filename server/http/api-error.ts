import { ERROR_STATUS, type ErrorCode } from '@lerem/core/api/errors';

interface Details extends ErrorOptions {
  retryAfterMs?: number;
}

/** A refusal, answered as `{code, message}`. Its cause is logged, never sent. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, details: Details = {}) {
    super(message, details);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.retryAfterMs = details.retryAfterMs;
  }
}
