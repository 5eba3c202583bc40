import { z } from "zod";

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

/** West, south, east, north. West exceeds east across the antimeridian. */
export const boundsSchema = z
  .tuple([longitude, latitude, longitude, latitude])
  .refine(
    ([, south, , north]) => south <= north,
    "south must not exceed north",
  );

/** Bounds as the query parameter `west,south,east,north`. */
export const boundsParameterSchema = z
  .string()
  .transform((text) => text.split(",").map(Number.parseFloat))
  .pipe(boundsSchema)
  .describe("west,south,east,north in degrees");

/** Returns the degrees from `west` eastwards to `east`. */
export function getLongitudeSpan(west, east) {
  return east >= west ? east - west : east - west + 360;
}

function containsLongitude(bounds, lon) {
  return (
    getLongitudeSpan(bounds[0], lon) <= getLongitudeSpan(bounds[0], bounds[2])
  );
}

/** Tests whether a position lies within `bounds`. */
export function containsPosition(bounds, lat, lon) {
  return lat >= bounds[1] && lat <= bounds[3] && containsLongitude(bounds, lon);
}

/** Tests whether two bounds overlap. */
export function intersectsBounds(first, second) {
  if (first[1] > second[3] || second[1] > first[3]) return false;
  return (
    containsLongitude(first, second[0]) || containsLongitude(second, first[0])
  );
}
