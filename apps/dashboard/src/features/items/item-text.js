import { formatCoordinateParts } from "@flankline/core/coordinates";
import { measureGeometry } from "@flankline/core/measurement";
import { getItemCentre, isItemSelfCrossing } from "@flankline/core/scene";

const MEASUREMENT_KEYS = ["lengthM", "areaM2", "perimeterM", "radiusM"];

/** The measurements that apply to an item, the main one first, as `{ key, value }`. */
export function listItemMeasurements(item, { formatDistance, formatArea }) {
  const measurements = measureGeometry(item);
  if (isItemSelfCrossing(item)) delete measurements.areaM2;

  return MEASUREMENT_KEYS.filter((key) => key in measurements).map((key) => ({
    key,
    value:
      key === "areaM2"
        ? formatArea(measurements[key])
        : formatDistance(measurements[key]),
  }));
}

/** The six figures of an item's grid reference that are read over the radio: "553 749". */
export function formatShortReference(item, gridSystem) {
  return formatCoordinateParts(getItemCentre(item), "grid", { gridSystem })
    .filter((part) => part.emphasis)
    .map((part) => part.text)
    .join(" ");
}

/** The note by `userId` that a concurrent edit replaced, until they write the item's note again. */
export function findReplacedNote(
  { replacedVersions, fieldUpdatedById },
  userId,
) {
  if (fieldUpdatedById?.notes === userId) return undefined;

  return replacedVersions?.findLast(
    ({ authorId, payload }) => authorId === userId && payload.notes,
  )?.payload.notes;
}
