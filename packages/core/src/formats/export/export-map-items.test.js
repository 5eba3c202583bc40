import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { exportItems, LINE } from "../fixtures.js";
import { exportTracks } from "./export-map-items.js";

const exportText = async (format, items) =>
  strFromU8((await exportItems(format, items)).bytes);
const exportFeatures = async (items) =>
  JSON.parse(await exportText("geojson", items)).features;

test("a circle has 64 segments", async () => {
  const [feature] = await exportFeatures([{ type: "circle", radiusM: 100 }]);

  assert.equal(feature.geometry.coordinates[0].length, 65);
});

test("a deleted item is left out", async () => {
  assert.equal((await exportFeatures([{}, { deleted: true }])).length, 1);
});

test("GeoJSON winds an outer ring anticlockwise", async () => {
  const geometry = {
    type: "Polygon",
    coordinates: [
      [
        [0, 0],
        [0, 1],
        [1, 0],
        [0, 0],
      ],
    ],
  };

  const [feature] = await exportFeatures([{ type: "polygon", geometry }]);

  assert.deepEqual(feature.geometry.coordinates[0][1], [1, 0]);
});

test("KML puts a line's status in its name", async () => {
  const kml = await exportText("kml", [
    {
      type: "line",
      geometry: LINE,
      name: "East",
      symbolCode: "aahs-fire-edge",
      status: "active",
    },
  ]);

  assert.match(kml, /<name>East \(active\)<\/name>/);
});

test("KML escapes markup in notes for the viewer's HTML balloon", async () => {
  assert.match(
    await exportText("kml", [{ notes: "<img>" }]),
    /<description>&amp;lt;img&amp;gt;<\/description>/,
  );
});

test("GPX gives the vertices of a smoothed line the times of the nearest track points", async () => {
  const points = LINE.coordinates.map(([lon, lat], index) => ({
    lon: lon + 0.00002,
    lat,
    t: index * 1000,
  }));

  const gpx = await exportText("gpx", [
    { type: "line", geometry: LINE, trackSegments: [points] },
  ]);

  assert.match(
    gpx,
    /<trkpt lat="-33.66" lon="150.36"><time>1970-01-01T00:00:01.000Z/,
  );
});

test("KMZ holds doc.kml and one icon for each symbol", async () => {
  const helipad = { symbolCode: "aahs-helipad" };

  const { bytes } = await exportItems("kmz", [helipad, helipad], {
    rasterizeSvg: async () => Uint8Array.of(1),
  });

  assert.deepEqual(Object.keys(unzipSync(bytes)), [
    "doc.kml",
    "icons/aahs-helipad.png",
  ]);
});

test("a Shapefile has a layer for each geometry type used", async () => {
  const { bytes } = await exportItems("shapefile", [
    {},
    { type: "circle", radiusM: 5 },
  ]);

  assert.deepEqual(
    Object.keys(unzipSync(bytes)).filter((path) => path.endsWith(".shp")),
    ["points.shp", "polygons.shp"],
  );
});

test("a Shapefile warns about text that exceeds a field", async () => {
  const { warnings } = await exportItems("shapefile", [
    { notes: "ā".repeat(128) },
  ]);

  assert.deepEqual(warnings, [{ code: "long_text", count: 1 }]);
});

test("an unknown format is named in the error", () =>
  assert.rejects(exportItems("dxf", []), /got dxf/));

test("crew tracks keep their segments", async () => {
  const segment = [{ lat: 1, lon: 2, t: 0 }];

  const { bytes } = await exportTracks({
    name: "Tracks",
    tracks: [{ name: "Ridge 1", segments: [segment, segment] }],
  });

  assert.equal(strFromU8(bytes).match(/<trkseg>/g).length, 2);
});
