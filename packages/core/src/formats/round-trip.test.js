import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { importGisFile } from "./index.js";
import { exportItems, LINE, POINT, POLYGON_WITH_HOLE } from "./fixtures.js";

const PROPERTY_OPTIONS = { seed: 9, numRuns: 40 };
const TRACK_POINTS = LINE.coordinates.map(([lon, lat], index) => ({
  lat,
  lon,
  alt: 900,
  t: 1_792_207_920_000 + index * 5000,
  acc: null,
}));
const OUT_AND_BACK = {
  type: "MultiLineString",
  coordinates: [LINE.coordinates, LINE.coordinates.toReversed()],
};

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom("<b>", "&amp;", "]]>", '"', "'", " ", "=", "ā", "🔥"),
      fc.string({ unit: "grapheme", maxLength: 3 }),
    ),
    { maxLength: 8 },
  )
  .map((pieces) => pieces.join("").trim());
const degreesArbitrary = (maxDeg) =>
  fc
    .integer({ min: -maxDeg * 1e7, max: maxDeg * 1e7 })
    .map((value) => value / 1e7);

for (const format of ["kml", "gpx", "geojson", "shapefile"]) {
  async function roundTripItem(item) {
    const { items } = await importGisFile(await exportItems(format, [item]));
    return items[0];
  }

  describe(`a ${format} round trip`, () => {
    test("keeps the symbol, status, colour and name", async () => {
      const style = {
        symbolSet: "AAHS",
        symbolCode: "aahs-fire-edge",
        status: "contained",
        colour: "#7443B5",
        name: "North",
      };

      const { symbolSet, symbolCode, status, colour, name } =
        await roundTripItem({ type: "line", geometry: LINE, ...style });

      assert.deepEqual({ symbolSet, symbolCode, status, colour, name }, style);
    });

    test("keeps the rotation", async () => {
      assert.equal(
        (await roundTripItem({ rotationDeg: 135 })).rotationDeg,
        135,
      );
    });

    test("restores a circle", async () => {
      const { type, geometry, radiusM } = await roundTripItem({
        type: "circle",
        radiusM: 150.5,
      });

      assert.deepEqual(
        { type, geometry, radiusM },
        { type: "circle", geometry: POINT, radiusM: 150.5 },
      );
    });

    test("restores a label", async () => {
      assert.equal(
        (await roundTripItem({ type: "label", name: "East sector" })).type,
        "label",
      );
    });

    test("keeps a polygon's hole", async () => {
      const { geometry } = await roundTripItem({
        type: "polygon",
        geometry: POLYGON_WITH_HOLE,
      });

      assert.deepEqual(geometry, POLYGON_WITH_HOLE);
    });

    test("keeps a line that crosses the antimeridian", async () => {
      const geometry = {
        type: "LineString",
        coordinates: [
          [179.5, -16],
          [-179.5, -16],
        ],
      };

      assert.deepEqual(
        (await roundTripItem({ type: "line", geometry })).geometry,
        geometry,
      );
    });

    test("keeps each part of a multi-part line", async () => {
      const { items } = await importGisFile(
        await exportItems(format, [{ type: "line", geometry: OUT_AND_BACK }]),
      );

      assert.deepEqual(
        items.map((item) => item.geometry.coordinates),
        OUT_AND_BACK.coordinates,
      );
    });

    test("takes an item with only the MapItem fields and an unknown symbol", async () => {
      const item = await roundTripItem({
        id: "item",
        mapId: "map",
        type: "line",
        geometry: LINE,
        symbolSet: "NWCG",
        symbolCode: "newer-symbol",
        colour: "#ff0000",
        authorId: "user",
        version: 1,
        deleted: false,
        updatedAt: "2026-10-17T03:32:00Z",
      });

      assert.deepEqual(
        [item.symbolCode, item.colour],
        ["newer-symbol", "#ff0000"],
      );
    });

    test("keeps long notes of several lines", async () => {
      const notes = `- ${'Ngā "Creek", east\n'.repeat(200)}end`;

      assert.equal((await roundTripItem({ notes })).notes, notes);
    });

    test("keeps any name and notes", () =>
      fc.assert(
        fc.asyncProperty(textArbitrary, textArbitrary, async (name, notes) => {
          const item = await roundTripItem({ name, notes });
          assert.deepEqual([item.name, item.notes], [name, notes]);
        }),
        PROPERTY_OPTIONS,
      ));

    test("keeps every digit of any line", () =>
      fc.assert(
        fc.asyncProperty(
          fc.array(fc.tuple(degreesArbitrary(89), degreesArbitrary(90)), {
            minLength: 2,
          }),
          async (coordinates) => {
            const geometry = { type: "LineString", coordinates };
            assert.deepEqual(
              (await roundTripItem({ type: "line", geometry })).geometry,
              geometry,
            );
          },
        ),
        PROPERTY_OPTIONS,
      ));
  });
}

for (const format of ["kml", "gpx", "geojson"]) {
  test(`a ${format} round trip keeps track times`, async () => {
    const file = await exportItems(format, [
      { type: "line", geometry: LINE, trackSegments: [TRACK_POINTS] },
    ]);

    const { items } = await importGisFile(file);

    assert.deepEqual(
      items[0].trackSegments[0].map((point) => point.t),
      [1_792_207_920_000, 1_792_207_925_000, 1_792_207_930_000],
    );
  });

  test(`a ${format} round trip keeps the times on each side of a pause`, async () => {
    const trackSegments = OUT_AND_BACK.coordinates.map((path, segmentIndex) =>
      path.map(([lon, lat], index) => ({
        lon: lon + 0.00002,
        lat,
        t: segmentIndex * 60_000 + index * 1000,
      })),
    );
    const file = await exportItems(format, [
      { type: "line", geometry: OUT_AND_BACK, trackSegments },
    ]);

    const { items } = await importGisFile(file);

    assert.deepEqual(
      items.map((item) => item.trackSegments[0].map((point) => point.t)),
      [
        [0, 1000, 2000],
        [60_000, 61_000, 62_000],
      ],
    );
  });
}
