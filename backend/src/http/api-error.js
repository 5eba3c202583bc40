/** An expected failure. Clients branch on `code`, which is stable; `message` is for programmers. */
export class ApiError extends Error {
  /**
   * @param {number} status HTTP status.
   * @param {string} code
   * @param {string} message
   * @param {{ retryAfterMs?: number }} [options]
   */
  constructor(status, code, message, { retryAfterMs } = {}) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Describes the first issue of a Zod error as `path: message`. */
export function describeValidationError({ issues: [issue] }) {
  return issue.path.length > 0
    ? `${issue.path.join(".")}: ${issue.message}`
    : issue.message;
}
