import { padBounds, snapBounds } from "./request-bounds.js";

// About 10 km: how far from its position a saved forecast is still used.
const FORECAST_RANGE_DEG = 0.09;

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
