import { DrizzleQueryError } from "drizzle-orm";
import { pino } from "pino";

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
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
