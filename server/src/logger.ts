import { type DestinationStream, type Logger, pino } from 'pino'

type SerializedError = { type: string; message: string; code?: unknown; stack?: string }

/** Copies named properties only: PostgreSQL errors carry row values in `detail` and `where`. */
function serializeError(error: Error & { code?: unknown }): SerializedError {
  return { type: error.name, message: error.message, code: error.code, stack: error.stack }
}

/** Writes one JSON object per line to `destination`, by default standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
