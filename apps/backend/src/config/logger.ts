import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an error's type, code and stack frames. Messages and other properties are dropped, because
 * database and SMTP errors quote parameters and addresses.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackWithoutMessage = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns a JSON logger. Log an error under the key `error`, so that it is sanitised. */
export function buildLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
