import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { LoggableError } from '../errors/loggableError.js';

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 500;

/**
 * Keeps an error's type, code and stack frames. Other properties are dropped, and so is the message
 * of any but a `LoggableError`, because database and SMTP errors quote parameters and addresses.
 */
function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackWithoutMessage = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof LoggableError ? error.message : undefined,
    frames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Writes many lines in one system call. pino also flushes the buffer when the process exits. */
function buildBufferedOutput(): DestinationStream {
  return destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

/** Returns a JSON logger. Log an error under the key `error`, so that it is sanitised. */
export function buildLogger(level: string, output = buildBufferedOutput()): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serialiseError } }, output);
}
