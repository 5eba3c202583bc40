// The server refuses a later time.
const MAX_TIME_MS = Date.UTC(3000, 0, 1);
// Hermes's `Date.parse` accepts a month or day that is out of range, and rejects a lowercase "z".
const DATE_TIME = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T\d\d:\d\d/;
const UTC_OFFSET = /(?:Z|[+-]\d\d:?\d\d)$/i;

/** GPX and KML times without an offset are UTC, whereas `Date.parse` would take them as local. */
function parseTimeMs(value) {
  if (typeof value !== "string") return NaN;

  const text = value.trim().replace(" ", "T").replace("z", "Z");
  if (!DATE_TIME.test(text)) return NaN;
  return Date.parse(UTC_OFFSET.test(text) ? text : `${text}Z`);
}

/**
 * Returns a track point for each vertex that has a valid time.
 *
 * @param {number[][]} coordinates Validated `[lon, lat]` vertices.
 * @param {{ times: unknown[], sourceCoordinates: number[][], startIndex: number }} source
 *   The file's times and altitudes, of which `coordinates[0]` is number `startIndex`.
 */
export function buildTrackPoints(
  coordinates,
  { times, sourceCoordinates, startIndex },
) {
  const points = [];
  coordinates.forEach((coordinate, index) => {
    const t = parseTimeMs(times[startIndex + index]);
    if (!(t >= 0 && t <= MAX_TIME_MS)) return;

    const altitude = sourceCoordinates[startIndex + index][2];
    const alt = Number.isFinite(altitude) ? altitude : null;
    points.push({ lat: coordinate[1], lon: coordinate[0], alt, t, acc: null });
  });
  return points;
}
