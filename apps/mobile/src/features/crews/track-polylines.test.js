import { buildTrackPolylines } from "./track-polylines.js";

const HOUR_MS = 3_600_000;

/** Returns the polylines of a track whose segment of hour N is at longitude N. */
function buildHourlyPolylines(segmentCount) {
  const points = Array.from({ length: segmentCount }, (_, hour) => [
    { lat: -33, lon: hour, t: hour * HOUR_MS },
    { lat: -34, lon: hour, t: hour * HOUR_MS + 15_000 },
  ]).flat();
  return buildTrackPolylines(
    { tracks: [{ points }], intervalMs: 15_000 },
    "light",
  );
}

test("a segment has a casing and a line", () => {
  expect(buildHourlyPolylines(1).map(({ widthPt }) => widthPt)).toEqual([
    6.5, 3.5,
  ]);
});

test("a history of 150 segments draws its newest 120", () => {
  const polylines = buildHourlyPolylines(150);

  expect([polylines.length, polylines[0].coordinates[0]]).toEqual([
    120,
    [30, -33],
  ]);
});
