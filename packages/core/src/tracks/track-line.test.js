import assert from "node:assert/strict";
import { test } from "node:test";
import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { measureLengthM } from "../measurement/index.js";
import { buildLinePaths, extendTrackLine } from "./track-line.js";
import { appendFixes, EMPTY_TRACK_SUMMARY } from "./track-summary.js";

function buildPoint(pointIndex, { segmentIndex = 0, isVertex = true } = {}) {
  return {
    pointIndex,
    segmentIndex,
    isVertex,
    smoothedLon: pointIndex,
    smoothedLat: 0,
  };
}

const buildVertices = (count) =>
  Array.from({ length: count }, (_, index) => buildPoint(index));
const listPointIndexes = (parts) =>
  parts.map((part) => part.points.map((point) => point.pointIndex));
const listLongitudes = (paths) => paths.map((path) => path.map(([lon]) => lon));

test("the latest point replaces an end that is not a vertex", () => {
  const parts = extendTrackLine(
    [],
    [buildPoint(0), buildPoint(1, { isVertex: false })],
  );

  assert.deepEqual(
    listPointIndexes(
      extendTrackLine(parts, [buildPoint(2, { isVertex: false })]),
    ),
    [[0, 2]],
  );
});

test("segments are drawn apart", () => {
  const parts = extendTrackLine(
    [],
    [...buildVertices(2), buildPoint(2, { segmentIndex: 1 })],
  );

  assert.deepEqual(listPointIndexes(parts), [[0, 1], [2]]);
});

test("a long segment continues in a part that shares a vertex", () => {
  assert.deepEqual(
    listPointIndexes(extendTrackLine([], buildVertices(252)))[1],
    [249, 250, 251],
  );
});

test("a finished part keeps its identity when the line grows", () => {
  const parts = extendTrackLine([], buildVertices(252));

  assert.equal(extendTrackLine(parts, [buildPoint(252)])[0], parts[0]);
});

test("the line item is as long as the track", () => {
  const { summary, points } = appendFixes(
    EMPTY_TRACK_SUMMARY,
    createSimulatedWalk().generateWalkFixes({ distanceM: 300 }),
  );

  assert.equal(
    measureLengthM(buildLinePaths(points, 1000)[0]).toFixed(3),
    summary.lengthM.toFixed(3),
  );
});

test("the line item leaves out a segment with no movement", () => {
  const points = [
    buildPoint(0),
    buildPoint(1, { segmentIndex: 1 }),
    buildPoint(2, { segmentIndex: 1 }),
  ];

  assert.deepEqual(listLongitudes(buildLinePaths(points, 1000)), [[1, 2]]);
});

test("the line item does not join its segments", () => {
  const points = [
    ...buildVertices(2),
    buildPoint(2, { segmentIndex: 1 }),
    buildPoint(3, { segmentIndex: 1 }),
  ];

  assert.deepEqual(listLongitudes(buildLinePaths(points, 1000)), [
    [0, 1],
    [2, 3],
  ]);
});

test("a line over the vertex limit keeps both ends", () => {
  assert.deepEqual(listLongitudes(buildLinePaths(buildVertices(10), 4)), [
    [0, 3, 6, 9],
  ]);
});
