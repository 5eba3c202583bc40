import { getLongitudeSpan, wrapLongitude } from "../measurement/index.js";

// About 10 km: how far from its position a saved forecast is still used.
const FORECAST_RANGE_DEG = 0.09;
const MIN_SNAP_DEG = 1 / 256;

/**
 * The feeds that are drawn as layers. `listKey` names the array in a response. A request's bounds
 * are rounded outwards by `snapFraction` of their size, so that a small pan needs no new request.
 */
export const FEEDS = {
  incidents: {
    kind: "incidents",
    url: "/feeds/incidents",
    listKey: "incidents",
    snapFraction: 0.5,
  },
  "hotspots-australia": {
    kind: "hotspots",
    region: "australia",
    url: "/feeds/hotspots",
    listKey: "hotspots",
    snapFraction: 0.25,
  },
  "hotspots-world": {
    kind: "hotspots",
    region: "world",
    url: "/feeds/hotspots",
    listKey: "hotspots",
    snapFraction: 0.25,
  },
  weather: {
    kind: "weather",
    url: "/feeds/weather/grid",
    listKey: "forecasts",
    snapFraction: 0.05,
  },
  cameras: {
    kind: "cameras",
    url: "/feeds/cameras",
    listKey: "cameras",
    snapFraction: 0.5,
  },
};

/**
 * @typedef {object} FeedRequest
 * @property {string} feedId A key of `FEEDS`, `forecast` or `catalogue`.
 * @property {string} key Equal for requests that have the same response.
 * @property {string} url
 * @property {object} [params]
 * @property {number[]} [bounds] The area that the response describes.
 */

function expandBounds([west, south, wrappedEast, north], getLower, getUpper) {
  const minLon = getLower(west);
  const maxLon = getUpper(west + getLongitudeSpan(west, wrappedEast));
  const minLat = Math.max(-90, getLower(south));
  const maxLat = Math.min(90, getUpper(north));

  if (maxLon - minLon >= 360) return [-180, minLat, 180, maxLat];
  return [wrapLongitude(minLon), minLat, wrapLongitude(maxLon), maxLat];
}

/** Returns `bounds` with `marginDeg` added on every side. */
export function padBounds(bounds, marginDeg) {
  return expandBounds(
    bounds,
    (degrees) => degrees - marginDeg,
    (degrees) => degrees + marginDeg,
  );
}

/** Returns the longer side of `bounds`, in degrees. */
export function getBoundsSizeDeg([west, south, east, north]) {
  return Math.max(getLongitudeSpan(west, east), north - south);
}

/** Tests whether `inner` lies wholly within `outer`. */
export function containsBounds(outer, inner) {
  const outerSpan = getLongitudeSpan(outer[0], outer[2]);
  const requiredSpan =
    getLongitudeSpan(outer[0], inner[0]) + getLongitudeSpan(inner[0], inner[2]);
  return (
    inner[1] >= outer[1] &&
    inner[3] <= outer[3] &&
    outerSpan >= Math.min(360, requiredSpan)
  );
}

function snapBounds(bounds, snapFraction) {
  const minStepDeg = Math.max(
    MIN_SNAP_DEG,
    getBoundsSizeDeg(bounds) * snapFraction,
  );
  const stepDeg = 2 ** Math.ceil(Math.log2(minStepDeg));
  return expandBounds(
    bounds,
    (degrees) => Math.floor(degrees / stepDeg) * stepDeg,
    (degrees) => Math.ceil(degrees / stepDeg) * stepDeg,
  );
}

/** @returns {FeedRequest} The request for a layer's data over `bounds`. */
export function buildFeedRequest(feedId, { bounds, hotspotHours }) {
  const { url, region, snapFraction } = FEEDS[feedId];
  const requestBounds = snapBounds(bounds, snapFraction);
  const params = {
    bbox: requestBounds.join(","),
    ...(region && { region, hours: hotspotHours }),
  };
  return {
    feedId,
    key: [feedId, ...Object.values(params)].join(" "),
    url,
    params,
    bounds: requestBounds,
  };
}

/** @returns {FeedRequest} The request for the hourly forecast at a position. */
export function buildForecastRequest(position) {
  const lat = Number(position.lat.toFixed(2));
  const lon = Number(position.lon.toFixed(2));
  return {
    feedId: "forecast",
    key: `forecast ${lat} ${lon}`,
    url: "/feeds/weather/point",
    params: { lat, lon },
    bounds: padBounds([lon, lat, lon, lat], FORECAST_RANGE_DEG / 2),
  };
}

/** @returns {FeedRequest} The request for the layer catalogue, which depends on who is signed in. */
export function buildCatalogueRequest(user) {
  return {
    feedId: "catalogue",
    key: `catalogue ${user?.id} ${user?.agencyAuthorised}`,
    url: "/layers",
  };
}

/** Returns the catalogue's providers of one feed. */
export function listFeedProviders(catalogue, feedId) {
  const { kind, region } = FEEDS[feedId];
  return (
    catalogue?.providers.filter(
      (provider) => provider.kind === kind && provider.region === region,
    ) ?? []
  );
}

/** @returns {FeedRequest[]} What the enabled layers need for a view, of the feeds that the server offers. */
export function listFeedRequests(
  { enabledLayerIds, hotspotHours },
  { bounds, centre },
  catalogue,
) {
  const isOffered = (feedId) =>
    !catalogue ||
    listFeedProviders(catalogue, feedId).some(({ lockReason }) => !lockReason);
  const feedIds = enabledLayerIds.filter(
    (layerId) => layerId in FEEDS && isOffered(layerId),
  );

  const requests = feedIds.map((feedId) =>
    buildFeedRequest(feedId, { bounds, hotspotHours }),
  );
  return feedIds.includes("weather")
    ? [...requests, buildForecastRequest(centre)]
    : requests;
}
