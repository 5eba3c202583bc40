import {
  getCoordinateBounds,
  getLongitudeSpan,
  intersectsBounds,
} from "../measurement/index.js";
import { getIncidentStyleId, getUrgencyRank } from "./incidents.js";
import { INCIDENT_AREA_COLOURS } from "./marker-svgs.js";

const measureExtent = ([west, south, east, north]) =>
  getLongitudeSpan(west, east) * (north - south);

const compareLargestFirst = (first, second) =>
  measureExtent(second.bounds) - measureExtent(first.bounds);

function listIncidentAreas(incident, viewBounds) {
  return incident.polygons
    .map((rings, index) => ({
      key: `${incident.id}:${index}`,
      incident,
      rings,
      bounds: getCoordinateBounds(rings[0]),
    }))
    .filter(({ bounds }) => intersectsBounds(bounds, viewBounds))
    .sort(compareLargestFirst);
}

/**
 * Lists the perimeters and warning areas in a view, most important first. One fire can have hundreds
 * of parts, so every incident's largest part comes before any incident's second.
 */
export function listAreasInView(incidents, viewBounds) {
  const areaLists = incidents.map((incident) =>
    listIncidentAreas(incident, viewBounds),
  );
  const mainAreas = areaLists
    .flatMap((areas) => areas.slice(0, 1))
    .sort(
      (first, second) =>
        getUrgencyRank(first.incident) - getUrgencyRank(second.incident) ||
        compareLargestFirst(first, second),
    );
  const otherAreas = areaLists
    .flatMap((areas) => areas.slice(1))
    .sort(compareLargestFirst);
  return [...mainAreas, ...otherAreas];
}

const getAreaColour = (incident) =>
  INCIDENT_AREA_COLOURS[getIncidentStyleId(incident)];

function buildAreaFill({ key, incident, rings }) {
  return {
    key,
    rings,
    fillColour: getAreaColour(incident),
    fillOpacity: incident.kind === "warning" ? 0.12 : 0.28,
  };
}

function buildAreaOutline({ key, incident, rings: [outerRing] }) {
  return {
    key: `${key}:outline`,
    coordinates: outerRing,
    colour: getAreaColour(incident),
    opacity: 1,
    widthPt: 2,
    zIndex: 1,
  };
}

/** Returns the `polygons` and `polylines` of as many `areas` as the budget allows. */
export function buildAreaScene(areas, { areaFills, areaOutlines }) {
  return {
    polygons: areas.slice(0, areaFills).map(buildAreaFill),
    polylines: areas.slice(0, areaOutlines).map(buildAreaOutline),
  };
}
