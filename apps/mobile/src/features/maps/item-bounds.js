import { getCoordinateBounds } from "@flankline/core/measurement";
import { getItemBounds } from "@flankline/core/scene";

/** Returns the bounds of one or more items. */
export function getCombinedBounds(items) {
  const corners = items
    .map(getItemBounds)
    .flatMap(([west, south, east, north]) => [
      [west, south],
      [east, north],
    ]);
  return getCoordinateBounds(corners);
}
