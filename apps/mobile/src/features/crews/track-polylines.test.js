import { buildTrackScene, listTrackSegments } from "./track-polylines.js";

const HOUR_MS = 3_600_000;

/** Returns a track whose segment of hour N is at longitude N. */
function buildHourlyTrack(userId, segmentCount) {
  const points = Array.from({ length: segmentCount }, (_, hour) => [
    { lat: -33, lon: hour, t: hour * HOUR_MS },
    { lat: -34, lon: hour, t: hour * HOUR_MS + 15_000 },
  ]).flat();
  return { userId, points };
}

function drawTracks(tracks, bounds = [-1, -40, 170, -30]) {
  const segments = listTrackSegments({ tracks, intervalMs: 15_000 });
  return buildTrackScene(segments, {
    bounds,
    tone: "light",
    maxPolylineCount: 120,
  });
}

test("a segment has a casing and a line", () => {
  const { polylines } = drawTracks([buildHourlyTrack("ridge", 1)]);

  expect(polylines.map(({ widthPt }) => widthPt)).toEqual([6.5, 3.5]);
});

test("of 150 segments in view, the oldest 30 are counted as omitted", () => {
  const { polylines, omittedCount } = drawTracks([
    buildHourlyTrack("ridge", 150),
  ]);

  expect([omittedCount, polylines.at(-1).coordinates[0]]).toEqual([
    30,
    [30, -33],
  ]);
});

test("the oldest of 150 segments is drawn once the view is on it", () => {
  const { polylines } = drawTracks(
    [buildHourlyTrack("ridge", 150)],
    [-0.5, -40, 0.5, -30],
  );

  expect(polylines[0].coordinates[0]).toEqual([0, -33]);
});

test("one crew's many segments do not displace another crew's older track", () => {
  const { polylines } = drawTracks([
    buildHourlyTrack("ridge", 150),
    buildHourlyTrack("gully", 1),
  ]);

  expect(polylines.map(({ key }) => key)).toContain("gully:0:colorSuccess");
});
