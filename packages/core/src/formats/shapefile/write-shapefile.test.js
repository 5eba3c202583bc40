import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { unzipSync } from "fflate";
import {
  exportItems,
  importArchive,
  LINE,
  POINT,
  POLYGON_WITH_HOLE,
} from "../fixtures.js";
import { importGisFile } from "../index.js";

// In the order of their layers.
const SHAPES = [
  { type: "point", geometry: POINT },
  { type: "line", geometry: LINE },
  { type: "polygon", geometry: POLYGON_WITH_HOLE },
];

const textArbitrary = fc
  .tuple(fc.constantFrom("a", "ā", "火", "🔥"), fc.nat(95))
  .map(([character, count]) => character.repeat(count));
const itemArbitrary = fc
  .tuple(fc.constantFrom(...SHAPES), textArbitrary, textArbitrary)
  .map(([shape, name, notes]) => ({ ...shape, name, notes }));

function buildLine(vertexCount) {
  const coordinates = Array.from({ length: vertexCount }, (_, index) => [
    150 + index / 1e5,
    -33,
  ]);
  return { type: "line", geometry: { type: "LineString", coordinates } };
}

test("each of hundreds of mixed items keeps its own text", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(itemArbitrary, { minLength: 300, maxLength: 700, size: "max" }),
      async (sourceItems) => {
        const { items } = await importGisFile(
          await exportItems("shapefile", sourceItems),
        );

        assert.deepEqual(
          items.map(({ type, geometry, name, notes }) => ({
            type,
            geometry,
            name,
            notes,
          })),
          SHAPES.flatMap(({ type }) =>
            sourceItems.filter((item) => item.type === type),
          ),
        );
      },
    ),
    { seed: 3, numRuns: 10 },
  ));

for (const [title, filter] of [
  ["through the index", () => true],
  ["without the index", ({ name }) => name !== "lines.shx"],
]) {
  test(`lines that fill several buffers are read back ${title}`, async () => {
    const lines = [2, 40_000, 3, 9000, 9000].map(buildLine);
    const { bytes } = await exportItems("shapefile", lines);

    const { items } = await importArchive(unzipSync(bytes, { filter }));

    assert.deepEqual(
      items.map((item) => item.geometry),
      lines.map((line) => line.geometry),
    );
  });
}

test("text that exactly fills a field is not truncated", async () => {
  const { warnings } = await exportItems("shapefile", [
    { notes: "ā".repeat(127) },
  ]);

  assert.deepEqual(warnings, []);
});

test("progress never decreases", async () => {
  const fractions = [];

  await exportItems("shapefile", SHAPES, {
    onProgress: (fraction) => fractions.push(fraction),
  });

  assert.deepEqual(
    fractions,
    fractions.toSorted((first, second) => first - second),
  );
});
