import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { PDFString } from "@cantoo/pdf-lib";
import { convertPagePointToLonLat, readGeoPdf } from "@flankline/core/geopdf";
import { measureDistanceM } from "@flankline/core/measurement";
import { buildPdf } from "../../packages/core/test-support/build-pdf.js";

const PAGE_SIZE_PT = 100;
const CRS_UNITS_PER_POINT = 200;
const BOTH_ENCODINGS = ["ISO32000", "OGC_BP"];

/** CRS, a `[lon, lat]` in its area, and the encodings in which GDAL can write it. */
const SHEETS = [
  ["EPSG:26710", [-122.5, 40.5], BOTH_ENCODINGS], // NAD27 UTM
  ["EPSG:26706", [-147.7, 64.8], BOTH_ENCODINGS], // NAD27 UTM in Alaska
  ["EPSG:26943", [-120.5, 37.5], BOTH_ENCODINGS], // NAD83 Lambert
  ["EPSG:27700", [-3.9, 50.6], BOTH_ENCODINGS], // OSGB36 transverse Mercator
  ["EPSG:23030", [-3.7, 40.4], BOTH_ENCODINGS], // ED50 UTM
  ["EPSG:20255", [146.5, -37], BOTH_ENCODINGS], // AGD66 AMG
  ["EPSG:20350", [116, -32], BOTH_ENCODINGS], // AGD84 AMG
  ["EPSG:3395", [23.7, 38], BOTH_ENCODINGS], // Mercator
  ["EPSG:2229", [-118.2, 34.2]], // Lambert in US survey feet
  ["EPSG:3005", [-123, 50]], // Albers
  ["EPSG:26931", [-134.4, 58.3]], // Oblique Mercator
  ["EPSG:5880", [-47.9, -15.8]], // Polyconic
  ["EPSG:7899", [145, -37.5]], // GDA2020 Vicgrid
  ["EPSG:27200", [172.6, -43.5]], // NZGD49 New Zealand Map Grid
  ["EPSG:3460", [179.95, -16.8]], // Fiji, across the antimeridian
  ["EPSG:2056", [7.4, 46.9]], // Swiss oblique Mercator
  ["EPSG:28992", [5.8, 52.1]], // Oblique stereographic
  ["EPSG:31467", [9, 50]], // DHDN Gauss-Krüger
  ["EPSG:27572", [2.5, 46]], // Lambert from the Paris meridian
  ["EPSG:3035", [15, 48]], // Lambert azimuthal equal area
  ["EPSG:2100", [23.7, 38]], // GGRS87: a shifted datum on the GRS 80 ellipsoid
  ["EPSG:5514", [14.4, 50.1]], // Krovak
  ["EPSG:29903", [-7, 53]], // Irish Grid
  ["EPSG:30169", [139.7, 35.7]], // Tokyo datum
  ["EPSG:3413", [-50, 67]], // Polar stereographic
  ["EPSG:24375", [90.4, 23.8]], // Kalianpur 1937, which has another shift in Myanmar
  ["EPSG:6991", [35, 31.8]], // IG05/12: shifted from WGS 84 through another datum
];

/** GDAL chooses among several published shifts for an old datum, which differ by metres. */
const TOLERANCE_M = 12;

const directory = mkdtempSync(path.join(tmpdir(), "flankline-gdal-"));
after(() => rmSync(directory, { recursive: true }));

function transformWithGdal(sourceCrs, targetCrs, point) {
  const output = execFileSync(
    "gdaltransform",
    ["-s_srs", sourceCrs, "-t_srs", targetCrs, "-output_xy"],
    { input: point.join(" ") },
  );
  return String(output).split(" ").map(Number);
}

/** Writes a sheet on which the page point (30, 70) is at `[x, y]`. */
function writeSheetWithGdal(crs, [x, y], encoding) {
  const [vrtPath, pdfPath] = ["sheet.vrt", "sheet.pdf"].map((fileName) =>
    path.join(directory, fileName),
  );
  const geoTransform = [
    x - 30 * CRS_UNITS_PER_POINT,
    CRS_UNITS_PER_POINT,
    0,
    y + 30 * CRS_UNITS_PER_POINT,
    0,
    -CRS_UNITS_PER_POINT,
  ];

  writeFileSync(
    vrtPath,
    `<VRTDataset rasterXSize="${PAGE_SIZE_PT}" rasterYSize="${PAGE_SIZE_PT}">
      <SRS>${crs}</SRS><GeoTransform>${geoTransform}</GeoTransform><VRTRasterBand dataType="Byte" band="1"/>
    </VRTDataset>`,
  );
  execFileSync(
    "gdal_translate",
    ["-q", "-of", "PDF", "-co", `GEO_ENCODING=${encoding}`, vrtPath, pdfPath],
    { stdio: "pipe" },
  );
  return readFileSync(pdfPath);
}

for (const [
  crs,
  [expectedLon, expectedLat],
  encodings = ["ISO32000"],
] of SHEETS) {
  for (const encoding of encodings) {
    test(`a ${encoding} sheet that GDAL wrote in ${crs} agrees with GDAL`, async () => {
      const crsPoint = transformWithGdal("EPSG:4326", crs, [
        expectedLon,
        expectedLat,
      ]);
      const { pages } = await readGeoPdf(
        writeSheetWithGdal(crs, crsPoint, encoding),
      );

      const [lon, lat] = convertPagePointToLonLat(
        pages[0].mainViewport,
        [30, 70],
      );
      const errorM = measureDistanceM(
        { lat, lon },
        { lat: expectedLat, lon: expectedLon },
      );
      assert.ok(errorM < TOLERANCE_M, `the point is ${errorM} m off`);
    });
  }
}

const CONIC = {
  CentralMeridian: -120,
  OriginLatitude: 36,
  StandardParallelOne: 34,
  StandardParallelTwo: 40.5,
  FalseEasting: 50_000,
  FalseNorthing: 20_000,
  ScaleFactor: 1,
  Datum: "NAR",
};

/** Projections that GDAL reads but does not write. */
const OGC_PROJECTIONS = [
  ...["AC", "AL", "CS", "GN", "LE", "PH", "SA", "SD"].map((ProjectionType) => ({
    ...CONIC,
    ProjectionType,
    Units: "M",
  })),
  { ...CONIC, ProjectionType: "LE", Units: "FT" },
  { ...CONIC, ProjectionType: "TC", Units: "USSF" },
  { ...CONIC, ProjectionType: "MC", Units: "M" },
];

const convertToPdfStrings = (entries) =>
  Object.fromEntries(
    Object.entries(entries).map(([key, value]) => [
      key,
      PDFString.of(String(value)),
    ]),
  );

for (const Projection of OGC_PROJECTIONS) {
  test(`OGC projection ${Projection.ProjectionType} in ${Projection.Units} is read as GDAL reads it`, async () => {
    const pdfPath = path.join(directory, "ogc.pdf");
    const LGIDict = {
      Type: "LGIDict",
      Version: 2,
      CTM: [100, 0, 0, 100, 80_000, 90_000],
      Neatline: [0, 0, 0, 400, 400, 400, 400, 0, 0, 0],
      Projection: { Type: "Projection", ...convertToPdfStrings(Projection) },
    };
    writeFileSync(pdfPath, await buildPdf([{ LGIDict }]));
    const topLeft = execFileSync(
      "gdaltransform",
      ["-t_srs", "EPSG:4326", "-output_xy", pdfPath],
      { input: "0 0" },
    );
    const [expectedLon, expectedLat] = String(topLeft).split(" ").map(Number);

    const { pages } = await readGeoPdf(readFileSync(pdfPath));

    const [lon, lat] = convertPagePointToLonLat(
      pages[0].mainViewport,
      [0, 400],
    );
    const errorM = measureDistanceM(
      { lat, lon },
      { lat: expectedLat, lon: expectedLon },
    );
    assert.ok(errorM < 3, `the point is ${errorM} m off`);
  });
}
