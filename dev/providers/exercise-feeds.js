import { readFileSync } from "node:fs";
import path from "node:path";
import { buildCirclePolygon } from "@flankline/core/measurement";

/** The directory of the exercise area's files. */
export const EXERCISE_DIRECTORY = path.join(
  import.meta.dirname,
  "../exercise-area",
);

/** The exercise area's west, south, east and north. */
export const EXERCISE_BOUNDS = [150.26023, -33.7158, 150.43878, -33.58052];

const EXERCISE_CENTRE = [150.34947, -33.64458];
const EXERCISE_NOW_MS = Date.parse("2026-10-17T03:32:00Z");

const { features } = JSON.parse(
  readFileSync(path.join(EXERCISE_DIRECTORY, "feeds.geojson"), "utf8"),
);

/**
 * Returns the exercise area's records of one kind, with the same ages at `nowMs` as in the exercise.
 *
 * @param {"incident" | "hotspot" | "camera"} kind
 * @param {number} nowMs
 * @param {[number, number]} [centre] Moves the records, for a provider that covers another region.
 */
export function listExerciseRecords(kind, nowMs, centre = EXERCISE_CENTRE) {
  return features
    .filter(({ properties }) => properties.kind === kind)
    .map(({ id, properties, geometry }, index) => ({
      ...properties,
      id,
      number: index + 1,
      lon: geometry.coordinates[0] + (centre[0] - EXERCISE_CENTRE[0]),
      lat: geometry.coordinates[1] + (centre[1] - EXERCISE_CENTRE[1]),
      time: new Date(
        Date.parse(properties.updatedAt ?? properties.detectedAt) -
          EXERCISE_NOW_MS +
          nowMs,
      ),
    }));
}

/** Returns a GeoJSON Point feature at a record's position. */
export function buildPointFeature({ lat, lon }, properties) {
  return {
    type: "Feature",
    geometry: { type: "Point", coordinates: [lon, lat] },
    properties,
  };
}

/** Returns a feature collection, with the counts that a WFS adds. */
export function buildFeatureCollection(collectionFeatures) {
  const count = collectionFeatures.length;
  return {
    type: "FeatureCollection",
    features: collectionFeatures,
    numberMatched: count,
    numberReturned: count,
  };
}

/** Returns an irregular GeoJSON Polygon of about `sizeHa` around a position. */
export function buildPerimeter({ lat, lon, sizeHa }) {
  const radiusM = Math.sqrt((sizeHa * 10_000) / Math.PI);
  const [circle] = buildCirclePolygon([lon, lat], radiusM).coordinates;

  const ring = circle.map(([vertexLon, vertexLat]) => {
    const angle = Math.atan2(vertexLat - lat, vertexLon - lon) + sizeHa;
    const scale =
      1 +
      0.22 * Math.sin(2 * angle) +
      0.12 * Math.cos(3 * angle) +
      0.06 * Math.sin(7 * angle);
    return [lon + (vertexLon - lon) * scale, lat + (vertexLat - lat) * scale];
  });
  return { type: "Polygon", coordinates: [ring] };
}
