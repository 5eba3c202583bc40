import assert from "node:assert/strict";
import { test } from "node:test";
import { buildTrailScene, indexHistory, listCrewsAt } from "./replay.js";

const MINUTE_MS = 60_000;

// A fix at minutes 0, 1, 2, 20 and 21, whose longitude is that minute.
const points = [0, 1, 2, 20, 21].map((minute) => ({
  lat: 0,
  lon: minute,
  t: minute * MINUTE_MS,
}));
const tracks = indexHistory({
  tracks: [{ userId: "ridge-1", displayName: "Sam", points }],
  intervalMs: 1000,
});

function listTrailLongitudes(time) {
  const { polylines } = buildTrailScene(tracks, time);
  return polylines
    .filter(({ colour }) => colour === tracks[0].colour)
    .map(({ coordinates }) => coordinates.map(([lon]) => lon));
}

test("a crew is absent before its first fix", () => {
  assert.deepEqual(listCrewsAt(tracks, -1), []);
});

test("during a gap a crew stays at its last fix, with that fix's time", () => {
  const [{ lon, at }] = listCrewsAt(tracks, 15 * MINUTE_MS);

  assert.deepEqual({ lon, at }, { lon: 2, at: 120_000 });
});

test("a trail ends at the replayed time", () => {
  assert.deepEqual(listTrailLongitudes(MINUTE_MS), [[0, 1]]);
});

test("a trail does not cross a gap", () => {
  assert.deepEqual(listTrailLongitudes(Infinity), [
    [0, 1, 2],
    [20, 21],
  ]);
});
