import { ApiError } from "../http/api-error.js";

/** The receipt is not a purchase of this product, and sending it again will not help. */
export function createInvalidReceiptError(message) {
  return new ApiError(400, "invalid_receipt", message);
}

/** The receipt could not be checked. The plan is unchanged and the client may retry. */
export function createStoreUnavailableError(message) {
  return new ApiError(503, "store_unavailable", message);
}
