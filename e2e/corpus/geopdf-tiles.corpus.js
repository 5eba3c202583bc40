import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import { planTiles } from "@flankline/tile-renderer";
import {
  buildIsoViewport,
  buildPdf,
} from "../../packages/core/test-support/build-pdf.js";
import { openRenderer } from "../tile-renderer/open-renderer.js";
import {
  collectTiles,
  drawMark,
  measureMarkErrorPx,
  prepareConversion,
} from "../tile-renderer/tile-inspection.js";
import { corpusDirectory } from "./corpus-directory.js";

const MARK_SIZE_PX = 8;
const MARKED_FILE_NAMES = [
  "derived-rotate-90.pdf",
  "derived-cropbox-offset.pdf",
  "derived-mediabox-offset.pdf",
  "derived-agd66-user-unit.pdf",
  "bricscad-rotated-frame-mga56.pdf",
  "terrago-usgs-topo-nad27.pdf",
  "qgis-bushfire-gda2020.pdf",
  "arcgis-pro-globe-locator.pdf",
];

const readCorpusFile = (fileName) =>
  readFileSync(path.join(corpusDirectory, "geopdf", fileName));
const files = JSON.parse(readCorpusFile("expected.json")).files.filter(
  ({ outcome }) => outcome === "georeferenced",
);

const renderer = await openRenderer();
after(() => renderer.close());

/** Replaces the page's drawing with marks, and keeps its boxes, rotation and georeferencing. */
async function markPage(bytes, pageIndex, points, sizePt) {
  const pdfDocument = await PDFDocument.load(bytes);
  const { context } = pdfDocument;
  const content = points.map((point) => drawMark(point, sizePt)).join("");

  pdfDocument
    .getPage(pageIndex)
    .node.set(
      PDFName.of("Contents"),
      context.register(context.stream(content)),
    );
  return pdfDocument.save();
}

for (const expected of files.filter(({ file }) =>
  MARKED_FILE_NAMES.includes(file),
)) {
  test(`${expected.file}: marks at the check points land within 1 px at full detail`, async (t) => {
    const bytes = readCorpusFile(expected.file);
    const parameters = await prepareConversion(renderer, bytes, "full");
    const { page, viewport } = parameters;
    const checkPoints =
      expected.pages[page.index].viewports[viewport.index].check_points;

    const markSizePt =
      (MARK_SIZE_PX * 72) / planTiles(parameters).dpi / page.userUnit;
    const markedBytes = await markPage(
      bytes,
      page.index,
      checkPoints.map(({ pdf }) => pdf),
      markSizePt,
    );
    const pyramid = await collectTiles(renderer, {
      ...parameters,
      source: renderer.createSource(markedBytes),
    });

    const errorsPx = await Promise.all(
      checkPoints.map(({ wgs84 }) =>
        measureMarkErrorPx(renderer, pyramid, wgs84),
      ),
    );
    t.diagnostic(`largest error: ${Math.max(...errorsPx).toFixed(2)} px`);
    assert.ok(Math.max(...errorsPx) < 1);
  });
}

/** Builds a page that is one 4800 px square image, with a mark centred on its pixel (1200, 3600). */
async function buildMarkedScan() {
  const sizePx = 4800;
  const pixels = new Uint8Array(sizePx * sizePx).fill(255);
  for (let row = 3596; row < 3604; row++)
    pixels.fill(0, row * sizePx + 1196, row * sizePx + 1204);

  const pdfDocument = await PDFDocument.load(
    await buildPdf([
      {
        content: "400 0 0 400 0 0 cm /Scan Do",
        UserUnit: 3,
        VP: [buildIsoViewport({ bounds: [150, -34, 150.12, -33.9] })],
      },
    ]),
  );
  const { context } = pdfDocument;
  const image = context.flateStream(pixels, {
    Subtype: "Image",
    Width: sizePx,
    Height: sizePx,
    ColorSpace: "DeviceGray",
    BitsPerComponent: 8,
  });
  pdfDocument
    .getPage(0)
    .node.setXObject(PDFName.of("Scan"), context.register(image));
  return pdfDocument.save();
}

test("a mark on a scan that is rendered at its own resolution lands within 1 px", async () => {
  const parameters = await prepareConversion(
    renderer,
    await buildMarkedScan(),
    "full",
  );
  const pyramid = await collectTiles(renderer, parameters);

  assert.ok(
    (await measureMarkErrorPx(renderer, pyramid, [150.03, -33.975])) < 1,
  );
});

for (const expected of files) {
  test(`${expected.file}: PDFium renders the page in the shape that readGeoPdf reports`, async () => {
    const { source, page } = await prepareConversion(
      renderer,
      readCorpusFile(expected.file),
      "overview",
    );
    const images = [];

    await renderer.client.renderPages(
      { source, pageIndexes: [page.index], longEdgePx: 300 },
      { onPage: (image) => images.push(image) },
    );

    const [{ widthPx, heightPx }] = images;
    assert.ok(
      Math.abs(widthPx / heightPx - page.widthPt / page.heightPt) < 0.02,
    );
  });
}
