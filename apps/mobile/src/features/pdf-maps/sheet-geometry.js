import {
  convertLonLatToPagePoint,
  convertPagePointToImageFraction,
  isPositionOnViewport,
} from "@flankline/core/geopdf";
import {
  containsPosition,
  getLongitudeSpan,
  intersectsBounds,
  measureBearingDeg,
  measureDistanceM,
  TILE_SIZE_PT,
  wrapLongitude,
} from "@flankline/core/measurement";

const MIN_SCREEN_WIDTH_FRACTION = 0.25;

/** Returns the bounds of what is drawn of a sheet: the page, or only its map frame. */
export function getSheetBounds({ viewport, hasMargins }) {
  return hasMargins ? viewport.pageBounds : viewport.bounds;
}

/** Returns the width of `bounds` on screen at `zoom`. */
export function measureWidthPt([west, , east], zoom) {
  return (getLongitudeSpan(west, east) / 360) * TILE_SIZE_PT * 2 ** zoom;
}

/** Tests whether a sheet is off screen or under a quarter of the screen's width. */
export function isFitNeeded(bounds, view) {
  if (!intersectsBounds(bounds, view.bounds)) return true;
  return (
    measureWidthPt(bounds, view.zoom) < view.widthPt * MIN_SCREEN_WIDTH_FRACTION
  );
}

/** Tests whether `bounds` are within one screen of the view. */
export function isNearView(bounds, { bounds: [west, south, east, north] }) {
  const widthDeg = getLongitudeSpan(west, east);
  const heightDeg = north - south;
  if (3 * widthDeg >= 360) return true;

  return intersectsBounds(bounds, [
    wrapLongitude(west - widthDeg),
    south - heightDeg,
    wrapLongitude(east + widthDeg),
    north + heightDeg,
  ]);
}

/** Works in a plane centred on `position`, which is exact enough to choose the point. */
function findNearestOnOutline(outline, position) {
  const lonScale = Math.cos((position.lat * Math.PI) / 180);
  const originLon = outline[0][0];
  const originOffsetDeg = wrapLongitude(originLon - position.lon);
  const vertices = outline.map(([lon, lat]) => [
    (originOffsetDeg + wrapLongitude(lon - originLon)) * lonScale,
    lat - position.lat,
  ]);

  const candidates = vertices.map(([x, y], index) => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length];
    const [deltaX, deltaY] = [nextX - x, nextY - y];
    const projection =
      -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2) || 0;
    const fraction = Math.max(0, Math.min(1, projection));
    return [x + fraction * deltaX, y + fraction * deltaY];
  });
  const [x, y] = candidates.reduce((nearest, other) =>
    Math.hypot(...other) < Math.hypot(...nearest) ? other : nearest,
  );
  return {
    lat: position.lat + y,
    lon: wrapLongitude(position.lon + x / lonScale),
  };
}

/**
 * Relates a position to a map frame. `underInset` is inside the frame but hidden by an inset.
 *
 * @returns {{ relation: "on" | "underInset" | "outside", distanceM: number, bearingDeg?: number }}
 *   The distance and bearing are to the frame's nearest edge.
 */
export function measureOffset(viewport, position) {
  if (containsPosition(viewport.bounds, position)) {
    if (isPositionOnViewport(viewport, position))
      return { relation: "on", distanceM: 0 };

    const hasInsets = viewport.insetNeatlines.length > 0;
    if (
      hasInsets &&
      isPositionOnViewport({ ...viewport, insetNeatlines: [] }, position)
    ) {
      return { relation: "underInset", distanceM: 0 };
    }
  }

  const nearest = findNearestOnOutline(viewport.outline, position);
  return {
    relation: "outside",
    distanceM: measureDistanceM(position, nearest),
    bearingDeg: measureBearingDeg(position, nearest),
  };
}

/** Returns where a position on the frame lies on the page's image, as fractions from its top left. */
export function locateOnPageImage({ page, viewport }, { lat, lon }) {
  return convertPagePointToImageFraction(
    page,
    convertLonLatToPagePoint(viewport, [lon, lat]),
  );
}
