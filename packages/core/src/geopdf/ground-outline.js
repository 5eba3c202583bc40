import { wrapLongitude } from "../measurement/bounds.js";
import {
  convertLonLatToPagePoint,
  convertPagePointToLonLat,
} from "./page-transform.js";
import {
  densifyRing,
  getBoundingBox,
  getRingCentre,
  measureDiagonal,
} from "./rings.js";

const DEFAULT_SEGMENTS_PER_DIAGONAL = 12;
const MAX_ROUND_TRIP_ERROR = 0.5;
const BISECTION_STEP_COUNT = 16;

function isInProjectionDomain(viewport, [x, y]) {
  const lonLat = convertPagePointToLonLat(viewport, [x, y]);
  const [returnedX, returnedY] = convertLonLatToPagePoint(viewport, lonLat);
  return (
    Math.abs(lonLat[1]) <= 90 &&
    Math.hypot(returnedX - x, returnedY - y) < MAX_ROUND_TRIP_ERROR
  );
}

/** The margins of a world map are off the Earth, so such a point moves towards the map's centre. */
function clampToProjectionDomain(viewport, pagePoint) {
  if (isInProjectionDomain(viewport, pagePoint)) return pagePoint;

  let inside = getRingCentre(viewport.neatline);
  let outside = pagePoint;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = getRingCentre([inside, outside]);
    if (isInProjectionDomain(viewport, middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** Converts a user-space ring to `[lon, lat]` vertices, adding enough to follow its curves. */
export function traceGroundOutline(
  viewport,
  ring,
  segmentsPerDiagonal = DEFAULT_SEGMENTS_PER_DIAGONAL,
) {
  return densifyRing(ring, measureDiagonal(ring) / segmentsPerDiagonal).map(
    (pagePoint) =>
      convertPagePointToLonLat(
        viewport,
        clampToProjectionDomain(viewport, pagePoint),
      ),
  );
}

/** Shifts longitudes by 360° to within 180° of the viewport's centre, so that they are continuous. */
export function unwrapOutline(viewport, outline) {
  const [centreLon] = convertPagePointToLonLat(
    viewport,
    getRingCentre(viewport.neatline),
  );
  return outline.map(([lon, lat]) => [
    centreLon + wrapLongitude(lon - centreLon),
    lat,
  ]);
}

/** @returns {import("../measurement/bounds.js").Bounds} */
export function getOutlineBounds(viewport, outline) {
  const [west, south, east, north] = getBoundingBox(
    unwrapOutline(viewport, outline),
  );
  return [wrapLongitude(west), south, wrapLongitude(east), north];
}
