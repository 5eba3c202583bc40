import simplify from "simplify-js";
import { getLongitudeSpan, intersectsBounds } from "../../layers/bounds.js";
import { getCoordinateBounds } from "./incident-geometry.js";

// About 5 m, 50 m, 500 m and 5 km.
const TOLERANCES_DEG = [0.00005, 0.0005, 0.005, 0.05];
const TOLERANCE_PER_VIEW_WIDTH = 1 / 500;
const MIN_RING_LENGTH = 4;

const roundDegrees = (degrees) => Math.round(degrees * 1e5) / 1e5;

function simplifyRing(ring, toleranceDeg) {
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    toleranceDeg,
    true,
  );
  return points.map(({ x, y }) => [roundDegrees(x), roundDegrees(y)]);
}

function simplifyPolygons(polygons, toleranceDeg) {
  const hasArea = (ring) => ring.length >= MIN_RING_LENGTH;
  return polygons
    .map((rings) => rings.map((ring) => simplifyRing(ring, toleranceDeg)))
    .filter(([outerRing]) => hasArea(outerRing))
    .map((rings) => rings.filter(hasArea));
}

/**
 * Indexes incidents for `queryIncidents`. Polygons are kept as JSON text per tolerance, so that
 * loading a snapshot is fast and a request parses only what it returns.
 */
export function buildIncidentSnapshot(incidents) {
  return incidents.map(({ polygons, ...incident }) => ({
    incident,
    bounds: getCoordinateBounds([
      [incident.lon, incident.lat],
      ...polygons.flat(2),
    ]),
    polygonTexts: TOLERANCES_DEG.map((toleranceDeg) =>
      JSON.stringify(simplifyPolygons(polygons, toleranceDeg)),
    ),
  }));
}

/** Returns the incidents that reach into `bounds`, with polygons simplified to suit its width. */
export function queryIncidents(snapshot, bounds) {
  const maxToleranceDeg =
    getLongitudeSpan(bounds[0], bounds[2]) * TOLERANCE_PER_VIEW_WIDTH;
  const toleranceIndex = Math.max(
    0,
    TOLERANCES_DEG.findLastIndex(
      (toleranceDeg) => toleranceDeg <= maxToleranceDeg,
    ),
  );

  return snapshot
    .filter((entry) => intersectsBounds(bounds, entry.bounds))
    .map(({ incident, polygonTexts }) => ({
      ...incident,
      polygons: JSON.parse(polygonTexts[toleranceIndex]),
    }));
}
