import assert from "node:assert/strict";
import { test } from "node:test";
import { groupPhotos } from "./index.js";

const PHOTOS = [
  { lat: -33.65, lon: 150.35 },
  { lat: -33.65, lon: 150.351 },
];
const listGroupSizes = (view) =>
  groupPhotos(PHOTOS, { bounds: [150, -34, 151, -33], ...view }).map(
    (group) => group.length,
  );

test("photos whose markers would overlap form one group", () => {
  assert.deepEqual(listGroupSizes({ zoom: 14 }), [2]);
});

test("zooming in separates a group", () => {
  assert.deepEqual(listGroupSizes({ zoom: 17 }), [1, 1]);
});

test("photos outside the bounds are left out", () => {
  assert.deepEqual(
    listGroupSizes({ zoom: 14, bounds: [140, -34, 141, -33] }),
    [],
  );
});

test("photos beyond maxGroupCount join a wider group", () => {
  assert.deepEqual(listGroupSizes({ zoom: 17, maxGroupCount: 1 }), [2]);
});
