import assert from "node:assert/strict";
import { test } from "node:test";
import { exportItems, importText, LINE, POINT } from "../fixtures.js";

function importFeature({ geometry = POINT, properties = {}, crsName }) {
  const crs = crsName && { type: "name", properties: { name: crsName } };
  return importText(
    JSON.stringify({
      type: "FeatureCollection",
      crs,
      features: [{ type: "Feature", properties, geometry }],
    }),
  );
}

test("reprojects from the CRS that the file names", async () => {
  const { items } = await importFeature({
    geometry: { type: "Point", coordinates: [254_351, 6_273_208] },
    crsName: "urn:ogc:def:crs:EPSG::7856",
  });

  assert.deepEqual(
    items[0].geometry.coordinates.map((value) => value.toFixed(4)),
    ["150.3511", "-33.6527"],
  );
});

test("refuses a CRS that it does not know", async () => {
  await assert.rejects(importFeature({ crsName: "Local mine grid" }), {
    code: "unsupported_projection",
  });
});

test("skips a position whose latitude and longitude are swapped", async () => {
  const { skippedFeatures } = await importFeature({
    geometry: { type: "Point", coordinates: [-33.65, 150.35] },
  });

  assert.equal(skippedFeatures[0].reason, "out_of_range");
});

test("reads coordinates written as text", async () => {
  const { items } = await importFeature({
    geometry: { type: "Point", coordinates: ["150.35", "-33.65"] },
  });

  assert.deepEqual(items[0].geometry, POINT);
});

test("keeps other attributes as notes when there is no description", async () => {
  const { items } = await importFeature({
    properties: { FIRE_NAME: "Rim", ACRES: 12, stroke: "#f00" },
  });

  assert.deepEqual([items[0].name, items[0].notes], ["Rim", "ACRES: 12"]);
});

test("takes an NWCG symbol from FeatureCategory", async () => {
  const { items } = await importFeature({
    geometry: LINE,
    properties: { FeatureCategory: "Planned Burnout" },
  });

  assert.equal(items[0].symbolCode, "nwcg-planned-burnout");
});

for (const [field, value, expectedStatus] of [
  ["StrategicLineType", "Primary", "primary"],
  ["RepairStatus", "Completed - Ready for Inspection", "ready-for-inspection"],
  ["RepairStatus", "No Repair Needed", null],
]) {
  test(`NWCG's ${field} "${value}" gives the status ${expectedStatus}`, async () => {
    const { items } = await importFeature({
      geometry: LINE,
      properties: { FeatureCategory: "Completed Dozer Line", [field]: value },
    });

    assert.equal(items[0].status, expectedStatus);
  });
}

test("warns when notes exceed the limit", async () => {
  const { items, warnings } = await importFeature({
    properties: { description: "a".repeat(10_001) },
  });

  assert.deepEqual(
    [items[0].notes.length, warnings[0].code],
    [10_000, "notes_shortened"],
  );
});

test("splits a line over the vertex limit into lines that join", async () => {
  const coordinates = Array.from({ length: 50_010 }, (_, index) => [
    index / 1e4,
    0,
  ]);

  const { items } = await importFeature({
    geometry: { type: "LineString", coordinates },
  });

  assert.deepEqual(
    items.map(({ geometry }) => [
      geometry.coordinates[0][0],
      geometry.coordinates.at(-1)[0],
    ]),
    [
      [0, 4.9999],
      [4.9999, 5.0009],
    ],
  );
});

test("keeps a circle that was moved in another program where it now is", async () => {
  const { bytes } = await exportItems("geojson", [
    { type: "circle", radiusM: 100 },
  ]);
  const [feature] = JSON.parse(new TextDecoder().decode(bytes)).features;
  for (const vertex of feature.geometry.coordinates[0]) vertex[0] += 0.01;

  const { items } = await importFeature(feature);

  assert.deepEqual(
    [items[0].type, items[0].geometry],
    ["polygon", feature.geometry],
  );
});

test("applies a crs member of the geometry", async () => {
  const crs = { type: "name", properties: { name: "EPSG:4202" } };

  const { items } = await importFeature({ geometry: { ...POINT, crs } });

  assert.deepEqual(
    items[0].geometry.coordinates.map((value) => value.toFixed(4)),
    ["150.3512", "-33.6484"],
  );
});

test("refuses a datum that is not used where the features are", () =>
  assert.rejects(importFeature({ crsName: "EPSG:4267" }), {
    code: "datum_outside_area",
  }));

test("refuses degrees under a projected crs", () =>
  assert.rejects(importFeature({ crsName: "EPSG:3857" }), {
    code: "projection_mismatch",
  }));

test("reads an array of bare geometries", async () => {
  const { items } = await importText(JSON.stringify([POINT, LINE]));

  assert.deepEqual(
    items.map((item) => item.geometry),
    [POINT, LINE],
  );
});

test("keeps a field whose name only starts like a style property", async () => {
  const { items } = await importFeature({
    properties: { FILL_RATE: 900, "fill-opacity": 1 },
  });

  assert.equal(items[0].notes, "FILL_RATE: 900");
});

test("keeps a list of values in the notes", async () => {
  const { items } = await importFeature({
    properties: { hazards: ["LPG", "dog"] },
  });

  assert.equal(items[0].notes, "hazards: LPG, dog");
});

test("reads track times with a space after the date", async () => {
  const coordTimes = Array(3).fill("2026-10-17 03:32:00Z");

  const { items } = await importFeature({
    geometry: LINE,
    properties: { coordTimes },
  });

  assert.equal(items[0].trackSegments[0][0].t, 1_792_207_920_000);
});
