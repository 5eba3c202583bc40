import assert from "node:assert/strict";
import { test } from "node:test";
import { unzipSync } from "fflate";
import { exportItems, importArchive, importText } from "../fixtures.js";
import { groupRings } from "./group-rings.js";

const AMG66_ZONE_56_WKT =
  'PROJCS["AGD_1966_AMG_Zone_56",GEOGCS["GCS_Australian_1966",DATUM["D_Australian_1966",SPHEROID["Australian",6378160.0,298.25]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",10000000.0],PARAMETER["Central_Meridian",153.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
const PROJECTED_POINT = {
  geometry: { type: "Point", coordinates: [254_351, 6_273_208] },
};

async function buildLayerFiles(items, omittedExtension) {
  const files = unzipSync((await exportItems("shapefile", items)).bytes);
  delete files[`points.${omittedExtension}`];
  return files;
}

test("applies the datum shift of the .prj file", async () => {
  const files = await buildLayerFiles([PROJECTED_POINT]);

  const { items } = await importArchive({
    ...files,
    "points.prj": AMG66_ZONE_56_WKT,
  });

  assert.deepEqual(
    items[0].geometry.coordinates.map((value) => value.toFixed(4)),
    ["150.3522", "-33.6510"],
  );
});

test("refuses projected coordinates with no .prj file", async () => {
  await assert.rejects(
    importArchive(await buildLayerFiles([PROJECTED_POINT], "prj")),
    { code: "missing_projection" },
  );
});

test("refuses degrees under a projected .prj file", async () => {
  const files = {
    ...(await buildLayerFiles([{}])),
    "points.prj": AMG66_ZONE_56_WKT,
  };

  await assert.rejects(importArchive(files), { code: "projection_mismatch" });
});

test("reads ASCII text in a code page that has no decoder", async () => {
  const files = await buildLayerFiles([{ name: "Hut" }]);

  const { items } = await importArchive({ ...files, "points.cpg": "CP850" });

  assert.equal(items[0].name, "Hut");
});

test("warns about degrees with no .prj file", async () => {
  const { warnings } = await importArchive(await buildLayerFiles([{}], "prj"));

  assert.equal(warnings[0].code, "assumed_wgs84");
});

test("reads a layer with no .shx file", async () => {
  const { items } = await importArchive(
    await buildLayerFiles([{ name: "A" }, { name: "B" }], "shx"),
  );

  assert.deepEqual(
    items.map((item) => item.name),
    ["A", "B"],
  );
});

test("reports a layer with no .shp file as skipped", async () => {
  const files = await buildLayerFiles(
    [{}, { type: "circle", radiusM: 5 }],
    "shp",
  );

  const { skippedFeatures } = await importArchive(files);

  assert.equal(skippedFeatures[0].name, "points.shx");
});

test("a NUL in one value does not shift the next", async () => {
  const files = await buildLayerFiles([{ name: "H\0ut" }, { name: "Dam" }]);

  const { items } = await importArchive(files);

  assert.deepEqual(
    items.map((item) => item.name),
    ["Hut", "Dam"],
  );
});

test("decodes text in the code page of the .cpg file", async () => {
  const files = await buildLayerFiles([{ name: "Caf?" }]);
  files["points.dbf"][files["points.dbf"].lastIndexOf("?".charCodeAt(0))] =
    0xe9;

  const { items } = await importArchive({
    ...files,
    "points.cpg": "ANSI 1252",
  });

  assert.equal(items[0].name, "Café");
});

test("a .cpg file that names UTF-16 does not move values between records", async () => {
  const files = await buildLayerFiles([{ name: "A" }, { name: "B" }]);

  const { items } = await importArchive({ ...files, "points.cpg": "UTF-16" });

  assert.deepEqual(
    items.map((item) => item.name),
    ["A", "B"],
  );
});

test("leaves out a record that is marked as deleted", async () => {
  const files = await buildLayerFiles(
    Array.from({ length: 103 }, (_, index) => ({ name: `Hut ${index}` })),
  );
  const dbf = Buffer.from(files["points.dbf"]);
  dbf.write("*", dbf.indexOf(" Hut 101"));

  const { items } = await importArchive({ ...files, "points.dbf": dbf });

  assert.deepEqual(
    items.slice(99).map((item) => item.name),
    ["Hut 99", "Hut 100", "Hut 102"],
  );
});

test("keeps both of two fields with the same name", async () => {
  const files = await buildLayerFiles([{ name: "Hut", notes: "Locked" }]);
  const dbf = Buffer.from(files["points.dbf"]);
  dbf.write("name\0", dbf.indexOf("notes"));

  const { items } = await importArchive({ ...files, "points.dbf": dbf });

  const { name, name_2 } = items[0].sourceAttributes;
  assert.deepEqual([name, name_2], ["Hut", "Locked"]);
});

test("a value that repeats does not carry into the next empty cell", async () => {
  const expected = ["Gate", "Gate", "", "", "Gate"];
  const files = await buildLayerFiles(expected.map((notes) => ({ notes })));

  const { items } = await importArchive(files);

  assert.deepEqual(
    items.map((item) => item.notes),
    expected,
  );
});

test("explains that a single file of a Shapefile must be zipped", () =>
  assert.rejects(importText("x", "roads.DBF"), { code: "unzipped_shapefile" }));

test("a hole belongs to the smallest outer ring that contains it", () => {
  const traceClockwise = (size) => [
    [-size, -size],
    [-size, size],
    [size, size],
    [size, -size],
    [-size, -size],
  ];

  const polygons = groupRings([
    traceClockwise(9),
    traceClockwise(5),
    traceClockwise(3).reverse(),
    traceClockwise(7).reverse(),
  ]);

  assert.deepEqual(
    polygons.map((rings) => rings.map((ring) => -ring[0][0])),
    [
      [9, 7],
      [5, 3],
    ],
  );
});
