import { ERROR_STATUS, type ErrorCode } from '@lerem/core/api/errors';

/** A refusal, answered as `{code, message}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
  }
}
