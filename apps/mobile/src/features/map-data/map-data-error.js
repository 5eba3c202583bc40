import { useStrings } from "./strings.js";

const LIMIT_CODES = [
  "item_limit",
  "photo_limit",
  "map_limit",
  "shared_map_limit",
];

/** A refused change. `code` selects the text that the user sees. */
export class MapDataError extends Error {
  /** @param {{ limit?: number, violation?: string }} [details] */
  constructor(code, message, { limit, violation } = {}) {
    super(message);
    this.name = "MapDataError";
    this.code = code;
    this.limit = limit;
    this.violation = violation;
  }
}

/** Throws the error `code` if `count` exceeds `limit`. */
export function assertWithinLimit(code, count, limit) {
  if (count > limit)
    throw new MapDataError(
      code,
      `${code}: count must be at most ${limit}, got ${count}`,
      { limit },
    );
}

/** Tests whether the phone or the server refused a change because of a plan's allowance. */
export const isLimitError = (error) => LIMIT_CODES.includes(error?.code);

/** Returns a sentence for the user about any error of a map data or API call. */
export function describeMapDataError(error) {
  return useStrings.translate([
    `errors.${error?.violation ?? error?.code}`,
    "errors.unknown",
  ]);
}
