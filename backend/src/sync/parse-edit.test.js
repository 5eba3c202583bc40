import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseEdit } from "./parse-edit.js";

const ID = "6b657374-7265-4c52-8964-676500000001";

function parseItem(fields) {
  const payload = {
    type: "point",
    geometry: { type: "Point", coordinates: [150, -33] },
    ...fields,
  };
  return parseEdit({
    id: ID,
    entity: "item",
    entityId: ID,
    op: "create",
    baseVersion: 0,
    updatedAt: 1000.4,
    payload,
  });
}

test("rejects swapped latitude and longitude", () => {
  const { problem } = parseItem({
    geometry: { type: "Point", coordinates: [-33, 150] },
  });

  assert.equal(
    problem,
    "geometry: coordinates must be one position, as [lon, lat] within ±180 and ±90",
  );
});

test("rejects a polygon whose ring is not closed", () => {
  const ring = [0, 1, 2, 3].map((index) => [150 + index, -33]);

  assert.match(
    parseItem({ geometry: { type: "Polygon", coordinates: [ring] } }).problem,
    /closed rings/,
  );
});

test("rejects more than 50000 vertices with the count", () => {
  const coordinates = Array(50_001).fill([150, -33]);

  assert.equal(
    parseItem({ geometry: { type: "LineString", coordinates } }).problem,
    "geometry: must have at most 50000 vertices, got 50001",
  );
});

test("rejects notes over 10000 characters with the limit", () => {
  assert.match(
    parseItem({ notes: "x".repeat(10_001) }).problem,
    /^notes: .*10000/,
  );
});

test("removes NUL padding and repairs a cut-off emoji", () => {
  assert.equal(
    parseItem({ name: "Dam\0\0 \ud83d" }).edit.payload.name,
    "Dam \ufffd",
  );
});

test("rounds a fractional time", () => {
  assert.equal(parseItem().edit.updatedAt, 1000);
});

test("gives an edit or a problem for any geometry, and never throws", () => {
  const geometryArbitrary = fc.record({
    type: fc.constantFrom(
      "Point",
      "LineString",
      "MultiLineString",
      "Polygon",
      "Other",
    ),
    coordinates: fc.oneof(fc.jsonValue(), fc.array(fc.jsonValue())),
  });

  fc.assert(
    fc.property(geometryArbitrary, (geometry) => {
      const { edit, problem } = parseItem({ geometry });
      assert.notEqual(Boolean(edit), Boolean(problem));
    }),
    { seed: 1, numRuns: 300 },
  );
});
