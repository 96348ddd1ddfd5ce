import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Libraries hang rows, parameters and whole connections on their errors, and
 * those can hold codes, tokens and coordinates. Only these fields are logged.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return {
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
