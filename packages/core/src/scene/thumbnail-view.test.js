import assert from "node:assert/strict";
import { test } from "node:test";
import { computeThumbnailView } from "./thumbnail-view.js";

const SIZE = { widthPt: 96, heightPt: 96, symbolScale: 1 };

test("a single point is shown at zoom 14", () => {
  assert.equal(computeThumbnailView([150, -33, 150, -33], SIZE).zoom, 14);
});

test("a thumbnail leaves a margin for its outermost markers", () => {
  const [west, , east] = computeThumbnailView(
    [150, -33, 152, -33],
    SIZE,
  ).bounds;

  assert.deepEqual([west.toFixed(3), east.toFixed(3)], ["149.000", "153.000"]);
});

test("items across the antimeridian use the tiles on both sides of it", () => {
  const { tiles } = computeThumbnailView([179, -17.5, -179, -16.5], SIZE);

  assert.deepEqual(
    tiles.map(({ z, x }) => `${z}/${x}`),
    ["5/31", "5/0"],
  );
});
