import { DrizzleQueryError } from "drizzle-orm";
import { destination as createDestination, pino } from "pino";

// A write per request costs as much as the request itself. Pino also flushes on exit.
const BUFFERED_STDOUT = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Drizzle's own message lists the query parameters, which include emails and positions. */
function serializeError(error) {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  return {
    type: source?.name,
    code: source?.code,
    message: source?.message,
    stack: source?.stack,
  };
}

/**
 * Creates the JSON logger. Log an error as `logger.error({ err }, message)`.
 *
 * @param {string} level
 * @param {{ write(line: string): void }} [destination] Standard output by default.
 */
export function createLogger(
  level,
  destination = createDestination(BUFFERED_STDOUT),
) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
