// The @turf/turf index would load every Turf module at start-up, so its modules are imported singly.
import { area } from "@turf/area";
import { bearing } from "@turf/bearing";
import { destination } from "@turf/destination";
import { distance } from "@turf/distance";
import { wrapLongitude } from "./bounds.js";

const IN_METRES = { units: "meters" };

/** Returns the equivalent bearing from 0 up to, but excluding, 360. */
export function normalizeBearingDeg(bearingDeg) {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the great-circle distance between two `{ lat, lon }` positions. */
export function measureDistanceM(from, to) {
  return distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);
}

/** Returns the great-circle distance between two `[lon, lat]` coordinates. */
function measureSegmentM(start, end) {
  return distance(start, end, IN_METRES);
}

/** Returns the initial true bearing between two `{ lat, lon }` positions. */
export function measureBearingDeg(from, to) {
  return normalizeBearingDeg(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

/** Returns the `{ lat, lon }` at `distanceM` from `origin` along a true bearing. */
export function computeDestination(origin, distanceM, bearingDeg) {
  const point = destination(
    [origin.lon, origin.lat],
    distanceM,
    bearingDeg,
    IN_METRES,
  );
  const [lon, lat] = point.geometry.coordinates;
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns the length of a path of `[lon, lat]` coordinates. */
export function measureLengthM(coordinates) {
  let lengthM = 0;
  for (let index = 1; index < coordinates.length; index++) {
    lengthM += measureSegmentM(coordinates[index - 1], coordinates[index]);
  }
  return lengthM;
}

/** Returns the area of closed GeoJSON polygon rings, less the holes. */
function measureAreaM2(rings) {
  // Turf needs continuous longitudes, so the polygon is moved away from the antimeridian.
  const originLon = rings[0][0][0];
  const coordinates = rings.map((ring) =>
    ring.map(([lon, lat]) => [wrapLongitude(lon - originLon), lat]),
  );
  return area({ type: "Polygon", coordinates });
}

/**
 * Returns the measurements that apply to an item. A plain point has none.
 *
 * @returns {{ lengthM?: number, perimeterM?: number, areaM2?: number, radiusM?: number }}
 */
export function measureGeometry({ geometry, radiusM }) {
  const { type, coordinates } = geometry;
  if (type === "LineString") return { lengthM: measureLengthM(coordinates) };
  if (type === "MultiLineString") {
    return {
      lengthM: coordinates.reduce(
        (sumM, part) => sumM + measureLengthM(part),
        0,
      ),
    };
  }
  if (type === "Polygon") {
    return {
      perimeterM: measureLengthM(coordinates[0]),
      areaM2: measureAreaM2(coordinates),
    };
  }
  if (!radiusM) return {};
  return {
    radiusM,
    perimeterM: 2 * Math.PI * radiusM,
    areaM2: Math.PI * radiusM ** 2,
  };
}
