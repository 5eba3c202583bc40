import assert from "node:assert/strict";
import { test } from "node:test";
import { PDFString } from "@cantoo/pdf-lib";
import { buildIsoViewport, buildPdf } from "../../test-support/build-pdf.js";
import { convertPagePointToLonLat, readGeoPdf } from "./index.js";

const UTM_55_SOUTH = {
  ProjectionType: "UT",
  Zone: 55,
  Hemisphere: "S",
  Datum: "WGE",
};
const FRAME = {
  CTM: [10, 0, 0, 10, 500_000, 6_000_000],
  Projection: UTM_55_SOUTH,
};

async function readViewport(LGIDict, otherEntries) {
  const { pages } = await readGeoPdf(
    await buildPdf([{ LGIDict, ...otherEntries }]),
  );
  return pages[0].mainViewport;
}

const locateOrigin = (viewport) =>
  convertPagePointToLonLat(viewport, [0, 0]).map((value) =>
    Number(value.toFixed(4)),
  );

test("a CTM written as strings locates the page", async () => {
  const CTM = FRAME.CTM.map((value) => PDFString.of(value.toExponential()));

  assert.deepEqual(
    locateOrigin(await readViewport({ ...FRAME, CTM })),
    [147, -36.1447],
  );
});

test("two registration points replace a CTM", async () => {
  const Registration = [
    [100, 100, 501_000, 6_001_000],
    [300, 200, 503_000, 6_002_000],
  ];

  assert.deepEqual(
    locateOrigin(
      await readViewport({ Registration, Projection: UTM_55_SOUTH }),
    ),
    [147, -36.1447],
  );
});

test("a neatline of two points is a box", async () => {
  assert.equal(
    (await readViewport({ ...FRAME, Neatline: [0, 0, 200, 200] }))
      .pageAreaFraction,
    0.25,
  );
});

test("a datum code's regional suffix is ignored", async () => {
  const viewport = await readViewport({
    ...FRAME,
    Projection: { ...UTM_55_SOUTH, Zone: 10, Hemisphere: "N", Datum: "NAS-C" },
  });

  assert.equal(viewport.crs.datumName, "NAD27");
});

test("a VP entry wins over an LGIDict", async () => {
  assert.equal(
    (await readViewport(FRAME, { VP: [buildIsoViewport()] })).encoding,
    "iso32000",
  );
});

test("an unknown datum code is refused", async () => {
  await assert.rejects(
    readViewport({ ...FRAME, Projection: { ...UTM_55_SOUTH, Datum: "ZZZ" } }),
    { code: "unknown_datum", crsName: "ZZZ" },
  );
});

test("an unknown projection code is refused", async () => {
  await assert.rejects(
    readViewport({
      ...FRAME,
      Projection: { ProjectionType: "ZZ", Datum: "WGE" },
    }),
    { code: "unsupported_projection", crsName: "ZZ" },
  );
});
