const NO_RESPONSE_STATUS = 0;
const RETRYABLE_STATUSES = [NO_RESPONSE_STATUS, 408, 429];

/** A failed request. `status` is 0 when no response came from the Flankline server. */
export class ApiError extends Error {
  /** @param {{ code: string, message: string, status?: number, retryAfterMs?: number, body?: object }} details */
  constructor({
    code,
    message,
    status = NO_RESPONSE_STATUS,
    retryAfterMs,
    body,
  }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.body = body;
    this.isRetryable = status >= 500 || RETRYABLE_STATUSES.includes(status);
  }
}

function readErrorBody({ data, headers }) {
  const isBinary = data?.byteLength !== undefined;
  if (!isBinary) return data;

  const isJson = String(headers["content-type"]).includes("json");
  return isJson ? JSON.parse(new TextDecoder().decode(data)) : undefined;
}

/**
 * Converts an axios failure. A 4xx without the server's error format came from a captive portal
 * or a proxy, so it counts as no response: it must not sign anyone out or refuse their edits.
 */
export function convertAxiosError({ response, message }) {
  if (!response) return new ApiError({ code: "network_error", message });

  const { status } = response;
  const body = readErrorBody(response);
  if (body?.error?.code) return new ApiError({ ...body.error, status, body });
  if (status === 413)
    return new ApiError({ code: "body_too_large", message, status });
  if (status >= 500)
    return new ApiError({ code: "server_unavailable", message, status });
  return new ApiError({ code: "network_error", message });
}
