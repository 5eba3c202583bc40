import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { exportMapItems } from "@flankline/core/formats";
import { writeItemMbtiles } from "@flankline/core/mbtiles";
import {
  computeDestination,
  measureDistanceM,
} from "@flankline/core/measurement";
import { exportMapPdf, parsePrintFonts } from "@flankline/core/print";
import { Resvg } from "@resvg/resvg-js";
import initializeSqlJs from "sql.js";
import { corpusDirectory } from "./corpus-directory.js";

const NAME = 'Ngā <b>&"Creek';
const NOTES = "Flames <2 m & 'slow'\nSecond line 🔥";
const POINT = [150.3510619, -33.6526516];
const LINE = [
  [150.34, -33.64],
  [150.3412345, -33.6412345],
  [150.35, -33.64],
];
const OUTER_RING = [
  [150.3, -33.7],
  [150.32, -33.7],
  [150.32, -33.68],
  [150.3, -33.7],
];
const HOLE = [
  [150.31, -33.698],
  [150.318, -33.69],
  [150.318, -33.698],
  [150.31, -33.698],
];
const buildTrackSegment = (startMs) =>
  LINE.map(([lon, lat], index) => ({
    lat,
    lon,
    alt: 900,
    t: startMs + index * 5000,
  }));

const buildItem = (id, type, geometryType, coordinates, fields) => ({
  id,
  type,
  name: NAME,
  notes: NOTES,
  geometry: { type: geometryType, coordinates },
  ...fields,
});
const ITEMS = [
  buildItem("a", "point", "Point", POINT, {
    symbolSet: "AAHS",
    symbolCode: "aahs-helipad",
    rotationDeg: 30,
  }),
  buildItem("b", "line", "LineString", LINE, { colour: "#D7261E" }),
  buildItem("c", "line", "LineString", LINE, {
    trackSegments: [buildTrackSegment(0)],
  }),
  buildItem("paused", "line", "MultiLineString", [LINE, LINE], {
    trackSegments: [0, 60_000].map(buildTrackSegment),
  }),
  buildItem("d", "polygon", "Polygon", [OUTER_RING, HOLE]),
];
const OTHER_ITEMS = [
  buildItem("e", "circle", "Point", POINT, { radiusM: 100 }),
  buildItem("f", "label", "Point", [180, 0.0000001], { colour: "#7443B5" }),
  buildItem("g", "line", "MultiLineString", [LINE, LINE]),
];

const directory = mkdtempSync(path.join(tmpdir(), "flankline-export-"));
after(() => rmSync(directory, { recursive: true }));

const runTool = (command, commandArguments, input) =>
  execFileSync(command, commandArguments, {
    input,
    stdio: "pipe",
    maxBuffer: 1e9,
  });
const rasterizeSvg = async ({ svg }) =>
  new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
const readFont = (style) =>
  readFileSync(
    new URL(
      import.meta.resolve(
        `@expo-google-fonts/rubik/${style}/Rubik_${style}.ttf`,
      ),
    ),
  );
const fonts = parsePrintFonts({
  400: readFont("400Regular"),
  500: readFont("500Medium"),
  600: readFont("600SemiBold"),
});

function saveFile({ fileName, bytes }) {
  writeFileSync(path.join(directory, fileName), bytes);
  return path.join(directory, fileName);
}

const saveExport = async (format, items) =>
  saveFile(
    await exportMapItems({ format, mapName: "map", items, rasterizeSvg }),
  );

function readGdalFeatures(format, filePath) {
  const source = format === "shapefile" ? `/vsizip/${filePath}` : filePath;
  const layerNames = {
    gpx: ["waypoints", "tracks"],
    shapefile: ["points", "lines", "polygons"],
  }[format] ?? ["map"];
  return layerNames.flatMap(
    (layerName) =>
      JSON.parse(
        runTool("ogr2ogr", [
          "-f",
          "GeoJSON",
          "-dim",
          "XY",
          "/vsistdout/",
          source,
          layerName,
        ]),
      ).features,
  );
}

for (const format of ["kml", "kmz", "gpx", "geojson", "shapefile"]) {
  test(`GDAL reads the same geometry from ${format}`, async () => {
    const features = readGdalFeatures(format, await saveExport(format, ITEMS));

    // A Shapefile winds its rings the other way.
    const rings = [OUTER_RING, HOLE].map((ring) =>
      format === "shapefile" ? ring.toReversed() : ring,
    );
    assert.deepEqual(
      features.map(({ geometry }) => geometry.coordinates.flat(2)),
      [POINT, LINE.flat(), LINE.flat(), [LINE, LINE].flat(2), rings.flat(2)],
    );
  });

  test(`GDAL reads the same text from ${format}`, async () => {
    const features = readGdalFeatures(format, await saveExport(format, ITEMS));

    const texts = features.map(({ properties }) => [
      properties.name ?? properties.Name,
      properties.description ?? properties.desc ?? properties.notes,
    ]);
    assert.deepEqual(texts, Array(5).fill([NAME, NOTES]));
  });
}

for (const [format, schemaName, items] of [
  ["gpx", "gpx.xsd", ITEMS],
  ["kml", "kml22gx.xsd", ITEMS],
  ["kml", "ogckml22.xsd", ITEMS.filter((item) => !item.trackSegments)],
]) {
  test(`${format} validates against ${schemaName}`, async () => {
    const filePath = await saveExport(format, [...items, ...OTHER_ITEMS]);
    const schemaPath = path.join(corpusDirectory, "schemas", schemaName);

    assert.doesNotThrow(() =>
      runTool("xmllint", [
        "--nonet",
        "--noout",
        "--schema",
        schemaPath,
        filePath,
      ]),
    );
  });
}

/** Returns the centre, in pixels, of what is drawn in red on a binary PPM image. */
function findRedCentroid(ppm) {
  const [header, widthText] = /^P6\s(\d+)\s\d+\s255\s/.exec(
    ppm.toString("latin1", 0, 32),
  );
  const sums = { x: 0, y: 0, weight: 0 };

  for (let offset = header.length; offset < ppm.length; offset += 3) {
    const weight = Math.max(0, ppm[offset] - ppm[offset + 1]);
    const pixelIndex = (offset - header.length) / 3;
    sums.x += weight * ((pixelIndex % Number(widthText)) + 0.5);
    sums.y += weight * (Math.floor(pixelIndex / Number(widthText)) + 0.5);
    sums.weight += weight;
  }
  return [sums.x / sums.weight, sums.y / sums.weight];
}

const GRID_CENTRES = {
  "wgs84-utm": { lat: 37.9, lon: -119.96 },
  mga2020: { lat: -33.65, lon: 150.35 },
  mga94: { lat: -37.7, lon: 146.3 },
  amg66: { lat: -33.65, lon: 150.35 },
  "nad27-utm": { lat: 46.4, lon: -121.6 },
  nztm: { lat: -43.6, lon: 170.1 },
  bng: { lat: 51.5, lon: -0.1 },
};
for (const [gridSystem, centre] of Object.entries(GRID_CENTRES)) {
  test(`GDAL places what a ${gridSystem} GeoPDF draws within 1 m`, async (t) => {
    const position = computeDestination(centre, 700, 50);
    const items = [
      buildItem("a", "circle", "Point", [position.lon, position.lat], {
        name: "",
        radiusM: 60,
        colour: "#FF0000",
      }),
    ];
    const view = {
      pageSize: "Letter",
      orientation: "landscape",
      scaleDenominator: 10_000,
      centre,
      gridSystem,
    };
    const filePath = saveFile(
      await exportMapPdf({
        ...view,
        title: "map",
        items,
        fonts,
        timeMs: 0,
        showsLegend: false,
        showsGrid: false,
      }),
    );

    // GDAL's pixel coordinates of a PDF page are at 150 dpi.
    const pixel = findRedCentroid(runTool("pdftoppm", ["-r", "150", filePath]));
    const output = runTool(
      "gdaltransform",
      ["-t_srs", "EPSG:4326", filePath],
      pixel.join(" "),
    );

    const [lon, lat] = String(output).split(" ").map(Number);
    const errorM = measureDistanceM(position, { lat, lon });
    t.diagnostic(`${errorM.toFixed(2)} m`);
    assert.ok(errorM < 1, `errorM is ${errorM}`);
  });
}

test("a PDF's title can be read back as text", async () => {
  const view = {
    pageSize: "A4",
    orientation: "portrait",
    scaleDenominator: 25_000,
    centre: GRID_CENTRES.nztm,
  };
  const filePath = saveFile(
    await exportMapPdf({ ...view, title: NAME, items: [], fonts, timeMs: 0 }),
  );

  assert.ok(String(runTool("pdftotext", [filePath, "-"])).includes(NAME));
});

test("GDAL finds an MBTiles overlay opaque at an item and transparent beside it", async () => {
  const database = new (await initializeSqlJs()).Database();
  await writeItemMbtiles({
    database,
    name: NAME,
    items: ITEMS.slice(0, 1),
    rasterizeSvg,
  });
  const filePath = saveFile({
    fileName: "map.mbtiles",
    bytes: database.export(),
  });

  const readAlpha = ([lon, lat]) =>
    Number(
      runTool(
        "gdallocationinfo",
        ["-valonly", "-b", "4", "-wgs84", filePath],
        `${lon} ${lat}`,
      ),
    );

  assert.deepEqual(
    [readAlpha(POINT), readAlpha([POINT[0] + 0.0003, POINT[1]])],
    [255, 0],
  );
});
