import assert from "node:assert/strict";
import { test } from "node:test";
import { readGeoPdf } from "@flankline/core/geopdf";
import { buildPdf } from "../../../core/test-support/build-pdf.js";
import { planTiles } from "./plan-tiles.js";

const METRES_PER_POINT_AT_25K = 8.8194;

async function planSheet([widthPt, heightPt], detail) {
  const LGIDict = {
    CTM: [
      METRES_PER_POINT_AT_25K,
      0,
      0,
      METRES_PER_POINT_AT_25K,
      250_000,
      6_270_000,
    ],
    Projection: {
      ProjectionType: "UT",
      Zone: 56,
      Hemisphere: "S",
      Datum: "WGE",
    },
  };
  const { pages } = await readGeoPdf(
    await buildPdf([{ MediaBox: [0, 0, widthPt, heightPt], LGIDict }]),
  );
  const { maxZoom, dpi } = planTiles({
    page: pages[0],
    viewport: pages[0].mainViewport,
    detail,
  });
  return { maxZoom, dpi };
}

test("full detail ends at the zoom nearest 300 dpi", async () => {
  assert.deepEqual(await planSheet([595, 842], "full"), {
    maxZoom: 15,
    dpi: 320,
  });
});

test("the overview of a small sheet is one zoom lower", async () => {
  assert.deepEqual(await planSheet([595, 842], "overview"), {
    maxZoom: 14,
    dpi: 160,
  });
});

test("the overview of a large sheet is limited to 4096 px", async () => {
  assert.deepEqual(await planSheet([1728, 2304], "overview"), {
    maxZoom: 14,
    dpi: 128,
  });
});

test("full detail of a 200 inch sheet is limited to 24,000 px", async () => {
  assert.equal((await planSheet([14_400, 14_400], "full")).dpi, 120);
});
