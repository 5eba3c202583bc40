import { ApiError } from "../http/api-error.js";

/** Standard codes after which a client reconnects and pulls. */
const CLOSE_INTERNAL_ERROR = 1011;
export const CLOSE_SERVICE_RESTART = 1012;

/** Closes a socket with 4000 plus an ApiError's HTTP status, and its `code` as the reason. */
export function closeWithError(socket, error) {
  if (error instanceof ApiError) socket.close(4000 + error.status, error.code);
  else socket.close(CLOSE_INTERNAL_ERROR, "internal_error");
}
