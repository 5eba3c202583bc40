import { computeEarthField } from "@flankline/core/heading";
import { normalizeBearingDeg } from "@flankline/core/measurement";

function getTrueHeadingDeg(
  { position, headingDeg, headingReference },
  takenAt,
) {
  if (headingReference !== "magnetic") return headingDeg;
  return normalizeBearingDeg(
    headingDeg + computeEarthField(position, takenAt).declinationDeg,
  );
}

function choosePosition({ position, isPositionHidden }, fix) {
  if (position) return { position, positionSource: "exif" };
  if (isPositionHidden) return { position: null, positionSource: "hidden" };
  if (!fix) return { position: null, positionSource: "none" };
  return {
    position: { lat: fix.lat, lon: fix.lon },
    positionSource: "currentLocation",
  };
}

/**
 * Places an imported photo at its own position, or at `fix` if it has none. A photo whose position
 * the system hid is left unplaced, because it was taken somewhere else.
 *
 * @param {ReturnType<typeof import("@flankline/core/photos").readPhotoMetadata>} metadata
 * @param {{ lat: number, lon: number } | null} fix The user's current position.
 */
export function buildImportedFields(metadata, fix, nowMs) {
  const takenAt = metadata.takenAt ?? nowMs;
  const placement = choosePosition(metadata, fix);

  return {
    ...placement,
    isApproximate: placement.positionSource === "currentLocation",
    headingDeg: getTrueHeadingDeg(metadata, takenAt),
    takenAt,
  };
}
