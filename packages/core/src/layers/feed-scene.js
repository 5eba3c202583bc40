import { getHotspotMarkerId, listHotspots } from "./hotspots.js";
import { buildAreaScene, listAreasInView } from "./incident-areas.js";
import { getIncidentMarkerId, getUrgencyRank } from "./incidents.js";
import { groupMarkers } from "./marker-groups.js";
import { getCameraMarkerId } from "./marker-svgs.js";
import { buildDarkLabel, buildWeatherScene } from "./weather-scene.js";

/** Each of these is a native view on a phone, which stalls above a few hundred. */
const PHONE_BUDGET = {
  areaFills: 16,
  areaOutlines: 48,
  incidents: 30,
  hotspots: 70,
  cameras: 16,
};

/**
 * @typedef {object} FeedMarker
 * @property {string} key
 * @property {string} markerId A key of `FEED_MARKERS`.
 * @property {number} lat
 * @property {number} lon
 * @property {number} [rotationDeg] Clockwise from true north.
 * @property {string} title For screen readers.
 * @property {{ kind: "incident" | "hotspot" | "cameras", records: object[] }} [selection] What a tap opens.
 */

function buildGroupMarker(kind, records, fields) {
  const [{ id, lat, lon }] = records;
  return {
    key: `${kind}:${id ?? [lat, lon]}`,
    lat,
    lon,
    selection: { kind, records },
    ...fields,
  };
}

function listIncidentMarkers(incidents, view, { t, budget }) {
  const byUrgency = [...incidents].sort(
    (first, second) =>
      getUrgencyRank(first) - getUrgencyRank(second) ||
      second.sizeHa - first.sizeHa,
  );
  return groupMarkers(byUrgency, view, {
    minSpacingPt: 30,
    maxCount: budget.incidents,
  }).map((records) =>
    buildGroupMarker("incident", records, {
      markerId: getIncidentMarkerId(records[0]),
      title: t("incidents.groupLabel", {
        name: records[0].name,
        count: records.length,
      }),
    }),
  );
}

/** Returns the first of some hotspots, with the count of all their detections. */
export function combineHotspots(hotspots) {
  return {
    ...hotspots[0],
    count: hotspots.reduce((sum, { count }) => sum + count, 0),
  };
}

function listHotspotMarkers(hotspots, view, { t, nowMs, budget }) {
  const newestFirst = [...hotspots].sort(
    (first, second) => second.detectedAt - first.detectedAt,
  );
  return groupMarkers(newestFirst, view, {
    minSpacingPt: 10,
    maxCount: budget.hotspots,
  }).map((records) => {
    const hotspot = combineHotspots(records);
    return buildGroupMarker("hotspot", records, {
      markerId: getHotspotMarkerId(hotspot, nowMs),
      title: t("hotspots.title", { count: hotspot.count }),
    });
  });
}

function listCameraMarkers(cameras, view, { t, budget }) {
  return groupMarkers(cameras, view, {
    minSpacingPt: 56,
    maxCount: budget.cameras,
  }).map((records) =>
    buildGroupMarker("cameras", records, {
      markerId: getCameraMarkerId(records.length),
      title: t("cameras.title", { count: records.length }),
    }),
  );
}

function buildCountLabel({ key, lat, lon, selection }) {
  return buildDarkLabel({
    key: `${key}:count`,
    coordinate: [lon, lat],
    text: String(selection.records.length),
    offsetYPt: 24,
    selection,
  });
}

/**
 * Turns the loaded feeds into what a map draws, each list from bottom to top. All but `markers`
 * are the primitives of `core/scene`.
 *
 * @param {Record<string, import("./feed-loader.js").FeedState>} feeds
 * @param {{ bounds: number[], zoom: number }} view
 * @param {{ t: Function, nowMs: number, units: string, weatherMode: string, tone?: string, budget?: object }} options
 * @returns {{ polygons: object[], polylines: object[], markers: FeedMarker[], labels: object[] }}
 */
export function buildFeedScene(feeds, view, options) {
  const context = { budget: PHONE_BUDGET, ...options };
  const incidents = feeds.incidents?.body?.incidents ?? [];
  const incidentMarkers = listIncidentMarkers(incidents, view, context);
  const weather = buildWeatherScene(
    feeds.weather?.body?.forecasts ?? [],
    view,
    context,
  );

  return {
    ...buildAreaScene(listAreasInView(incidents, view.bounds), context.budget),
    markers: [
      ...weather.markers,
      ...listHotspotMarkers(listHotspots(feeds), view, context).reverse(),
      ...listCameraMarkers(feeds.cameras?.body?.cameras ?? [], view, context),
      ...[...incidentMarkers].reverse(),
    ],
    labels: [
      ...weather.labels,
      ...incidentMarkers
        .filter(({ selection }) => selection.records.length > 1)
        .map(buildCountLabel),
    ],
  };
}

/** Counts the incident areas within `bounds` that the phone's budget leaves undrawn. */
export function countOmittedAreas(feeds, bounds) {
  const areas = listAreasInView(feeds.incidents?.body?.incidents ?? [], bounds);
  return Math.max(0, areas.length - PHONE_BUDGET.areaOutlines);
}
