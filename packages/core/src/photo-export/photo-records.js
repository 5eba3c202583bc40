import { formatCoordinate } from "../coordinates/index.js";

/**
 * Orders photos by time and gathers what a report or an index says about each.
 *
 * @param {{ photos: object[], items: object[], gridSystem?: string }} content
 */
export function buildPhotoRecords({ photos, items, gridSystem }) {
  const itemNames = new Map(items.map((item) => [item.id, item.name]));
  return [...photos]
    .sort((first, second) => first.takenAt - second.takenAt)
    .map((photo, index) => ({
      photo,
      number: index + 1,
      itemName: itemNames.get(photo.itemId) ?? "",
      gridReference: formatCoordinate(photo, "grid", { gridSystem }),
    }));
}

/** Returns the export warning for photos whose image could not be loaded. */
export function listPhotoWarnings(missingCount) {
  return missingCount > 0
    ? [{ code: "missing_photos", count: missingCount }]
    : [];
}
