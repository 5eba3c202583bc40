import assert from "node:assert/strict";
import { test } from "node:test";
import { buildIsoViewport, buildPdf } from "../../test-support/build-pdf.js";
import {
  convertLonLatToPagePoint,
  convertPagePointToImageFraction,
  convertPagePointToLonLat,
  isPositionOnViewport,
  readGeoPdf,
} from "./index.js";

const INSET = buildIsoViewport({
  BBox: [0, 0, 100, 100],
  bounds: [140, -40, 150, -30],
});
const UNKNOWN_CRS = { EPSG: 1 };

const readPage = async (entries) =>
  (await readGeoPdf(await buildPdf([entries]))).pages[0];
const readViewport = async (options) =>
  (await readPage({ VP: [buildIsoViewport(options)] })).mainViewport;
const roundValues = (values) => values.map((value) => Number(value.toFixed(5)));

test("a page point converts to longitude and latitude", async () => {
  assert.deepEqual(
    roundValues(convertPagePointToLonLat(await readViewport(), [100, 300])),
    [150.025, -33.925],
  );
});

test("a BBox written top edge first keeps its order", async () => {
  const viewport = await readViewport({
    BBox: [0, 400, 400, 0],
    LPTS: [0, 1, 0, 0, 1, 0, 1, 1],
  });

  assert.deepEqual(
    roundValues(convertPagePointToLonLat(viewport, [0, 0])),
    [150, -34],
  );
});

test("a frame turned a quarter has a y axis that points east", async () => {
  const viewport = await readViewport({ LPTS: [1, 0, 0, 0, 0, 1, 1, 1] });

  assert.equal(Math.round(viewport.yAxisAzimuthDeg), 90);
});

for (const EPSG of [4326, 3857, 32760]) {
  test(`a sheet in EPSG:${EPSG} is continuous across the antimeridian`, async () => {
    const viewport = await readViewport({
      bounds: [179.95, -17, -179.95, -16.9],
      GCS: { EPSG },
    });

    assert.deepEqual(
      convertLonLatToPagePoint(viewport, [-179.975, -16.95]).map(Math.round),
      [300, 200],
    );
  });
}

test("bounds across the antimeridian have west greater than east", async () => {
  const viewport = await readViewport({
    bounds: [179.95, -17, -179.95, -16.9],
  });

  assert.deepEqual(roundValues(viewport.bounds), [179.95, -17, -179.95, -16.9]);
});

test("a world map is not taken to cross the antimeridian", async () => {
  const viewport = await readViewport({
    BBox: [0, 0, 400, 200],
    bounds: [-170, -80, 170, 80],
  });

  assert.deepEqual(roundValues(viewport.bounds), [-170, -80, 170, 80]);
});

test("the main viewport need not be first", async () => {
  assert.equal(
    (await readPage({ VP: [INSET, buildIsoViewport()] })).mainViewport.index,
    1,
  );
});

test("a page-sized viewport that the map covers is not the main one", async () => {
  const page = await readPage({
    VP: [buildIsoViewport(), buildIsoViewport({ BBox: [20, 20, 380, 380] })],
  });

  assert.equal(page.mainViewport.index, 1);
});

test("an unusable inset does not fail the page", async () => {
  const page = await readPage({
    VP: [
      buildIsoViewport({ BBox: [0, 0, 50, 50], GCS: UNKNOWN_CRS }),
      buildIsoViewport(),
    ],
  });

  assert.deepEqual(
    page.viewports.map(({ index }) => index),
    [1],
  );
});

test("a page whose main map is unusable is flagged", async () => {
  const page = await readPage({
    VP: [buildIsoViewport({ GCS: UNKNOWN_CRS }), INSET],
  });

  assert.equal(page.hasLargerUnreadableViewport, true);
});

test("a position under an inset is not on the main viewport", async () => {
  const { mainViewport } = await readPage({ VP: [buildIsoViewport(), INSET] });

  assert.equal(
    isPositionOnViewport(mainViewport, { lat: -33.99, lon: 150.01 }),
    false,
  );
});

test("a smaller frame with the same georeferencing is not an inset", async () => {
  const layer = buildIsoViewport({
    BBox: [0, 0, 100, 100],
    bounds: [150, -34, 150.025, -33.975],
  });
  const { mainViewport } = await readPage({ VP: [buildIsoViewport(), layer] });

  assert.equal(
    isPositionOnViewport(mainViewport, { lat: -33.99, lon: 150.01 }),
    true,
  );
});

test("the neatline is clipped to the CropBox", async () => {
  const { mainViewport } = await readPage({
    CropBox: [200, 200, 400, 400],
    VP: [buildIsoViewport()],
  });

  assert.deepEqual(
    roundValues(mainViewport.bounds),
    [150.05, -33.95, 150.1, -33.9],
  );
});

test("UserUnit changes the scale", async () => {
  const { mainViewport } = await readPage({
    UserUnit: 2,
    VP: [buildIsoViewport()],
  });

  assert.equal(mainViewport.scaleDenominator, 39_300);
});

test("on a page rotated 90°, the origin is displayed at the top left", async () => {
  const page = await readPage({ Rotate: 90 });

  assert.deepEqual(convertPagePointToImageFraction(page, [0, 100]), [0.25, 0]);
});

test("each page of a map book has its own georeferencing, or none", async () => {
  const { pages } = await readGeoPdf(
    await buildPdf([{}, { VP: [buildIsoViewport()] }, { VP: [INSET] }]),
  );

  assert.deepEqual(
    pages.map(
      ({ mainViewport }) => mainViewport && Math.round(mainViewport.bounds[0]),
    ),
    [null, 150, 140],
  );
});

const INVALID_MEASURES = {
  mirrored: { LPTS: [0, 1, 0, 0, 1, 0, 1, 1] },
  collinear: { LPTS: [0, 0, 0.2, 0.2, 0.6, 0.6, 1, 1] },
  inconsistent: { LPTS: [0, 0, 0, 1, 0.8, 0.8, 1, 0] },
  missing: { GPTS: [] },
};

for (const [fault, measure] of Object.entries(INVALID_MEASURES)) {
  test(`${fault} control points are refused`, async () => {
    await assert.rejects(readViewport(measure), {
      code: "invalid_georeferencing",
    });
  });
}

test("a map of Australia that names NAD27 is refused", async () => {
  await assert.rejects(readViewport({ GCS: { EPSG: 4267 } }), {
    code: "datum_outside_area",
    crsName: "NAD27",
  });
});
