import { HTTPException } from "hono/http-exception";
import { ApiError, describeValidationError } from "./api-error.js";

/** Validation hook for every OpenAPI route. */
export function rejectInvalidRequest(result) {
  if (result.success) return;
  throw new ApiError(
    400,
    "invalid_request",
    describeValidationError(result.error),
  );
}

/** Converts whatever a handler throws to the one error format. */
export function createErrorHandler(logger) {
  function convertToApiError(error) {
    if (error instanceof ApiError) return error;
    if (error instanceof HTTPException && error.status < 500) {
      return new ApiError(
        error.status,
        "invalid_request",
        error.message || "Unreadable request body",
      );
    }

    logger.error({ err: error }, "request failed");
    return new ApiError(
      500,
      "internal_error",
      "The server could not complete the request",
    );
  }

  return (error, c) => {
    const { status, code, message, retryAfterMs } = convertToApiError(error);
    if (retryAfterMs)
      c.header("Retry-After", String(Math.ceil(retryAfterMs / 1000)));
    return c.json({ error: { code, message, retryAfterMs } }, status);
  };
}
