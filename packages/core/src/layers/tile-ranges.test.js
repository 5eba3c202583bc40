import assert from "node:assert/strict";
import { test } from "node:test";
import { countTiles, getTileAtIndex, getTileRange } from "./tile-ranges.js";

function listAddresses(ranges) {
  return Array.from({ length: countTiles(ranges) }, (_, index) =>
    getTileAtIndex(ranges, index),
  ).map(({ z, x, y }) => `${z}/${x}/${y}`);
}

test("indexes continue from one zoom to the next", () => {
  const bounds = [150.26023, -33.7158, 150.43878, -33.58052];

  assert.deepEqual(
    listAddresses([getTileRange(bounds, 10), getTileRange(bounds, 11)]),
    ["10/939/613", "11/1878/1227", "11/1879/1227"],
  );
});

test("columns wrap at the antimeridian", () => {
  assert.deepEqual(listAddresses([getTileRange([179, -18, -179, -17], 4)]), [
    "4/15/8",
    "4/0/8",
  ]);
});

test("the whole world has no tile twice", () => {
  assert.equal(countTiles([getTileRange([-180, -90, 180, 90], 2)]), 16);
});
