const MAX_MERCATOR_LATITUDE = 85.06;

/** Returns the download screen's address for an area. Without `mapId` it is for the current map. */
export function buildDownloadHref({ bounds, ...params }) {
  return {
    pathname: "/offline-download",
    params: {
      ...params,
      bounds: bounds.map((degrees) => degrees.toFixed(5)).join(),
    },
  };
}

/** Returns the bounds in the route's `bounds` parameter, or null unless they enclose an area. */
export function parseBoundsParameter(text) {
  const bounds = String(text).split(",").map(Number);
  const [west, south, east, north] = bounds;
  const isValid =
    bounds.length === 4 &&
    [west, east].every((lon) => Math.abs(lon) <= 180) &&
    [south, north].every((lat) => Math.abs(lat) <= MAX_MERCATOR_LATITUDE) &&
    west !== east &&
    south < north;
  return isValid ? bounds : null;
}
