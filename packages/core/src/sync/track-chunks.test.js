import assert from "node:assert/strict";
import { test } from "node:test";
import { buildTrackChunks, joinTrackChunks } from "./track-chunks.js";

const buildSegment = (length) =>
  Array.from({ length }, (_, t) => ({
    lat: -33,
    lon: 150,
    alt: null,
    t,
    acc: 5,
  }));
const SEGMENTS = [buildSegment(2001), buildSegment(2)];

test("a chunk has at most 1,000 points, all of one segment", () => {
  const chunks = buildTrackChunks({ segments: SEGMENTS });

  assert.deepEqual(
    chunks.map(({ points }) => points.length),
    [1000, 1000, 1, 2],
  );
});

test("chunks in reverse order join into the original segments", () => {
  assert.deepEqual(
    joinTrackChunks(buildTrackChunks({ segments: SEGMENTS }).reverse()),
    SEGMENTS,
  );
});
