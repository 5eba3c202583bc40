import { getCoordinateBounds, intersectsBounds } from "../measurement/index.js";
import { getHotspotMarkerId, listHotspots } from "./hotspots.js";
import {
  getIncidentMarkerId,
  getIncidentStyleId,
  INCIDENT_STYLE_IDS,
} from "./incidents.js";
import { groupMarkers } from "./marker-groups.js";
import { getCameraMarkerId, INCIDENT_AREA_COLOURS } from "./marker-svgs.js";
import { buildDarkLabel, buildWeatherScene } from "./weather-scene.js";

/** Each of these is a native view on a phone, which stalls above a few hundred. */
const PHONE_BUDGET = { areas: 24, incidents: 30, hotspots: 70, cameras: 16 };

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

const getUrgencyRank = (incident) =>
  INCIDENT_STYLE_IDS.indexOf(getIncidentStyleId(incident));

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

function listIncidentAreas(incident) {
  return incident.polygons.map((rings, index) => ({
    key: `${incident.id}:${index}`,
    rings,
    bounds: getCoordinateBounds(rings[0]),
    colour: INCIDENT_AREA_COLOURS[getIncidentStyleId(incident)],
    fillOpacity: incident.kind === "warning" ? 0.12 : 0.28,
  }));
}

function selectLargestAreas(incidents, view, maxCount) {
  const getSize = ({ bounds: [west, south, east, north] }) =>
    (east - west) * (north - south);
  return incidents
    .flatMap(listIncidentAreas)
    .filter((area) => intersectsBounds(area.bounds, view.bounds))
    .sort((first, second) => getSize(second) - getSize(first))
    .slice(0, maxCount);
}

function buildAreaFill({ key, rings, colour, fillOpacity }) {
  return { key, rings, fillColour: colour, fillOpacity };
}

function buildAreaOutline({ key, rings: [outerRing], colour }) {
  return {
    key: `${key}:outline`,
    coordinates: outerRing,
    colour,
    opacity: 1,
    widthPt: 2,
    zIndex: 1,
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

  const areas = selectLargestAreas(incidents, view, context.budget.areas);

  return {
    polygons: areas.map(buildAreaFill),
    polylines: areas.map(buildAreaOutline),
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
