import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { PDFDocument, rgb } from "@cantoo/pdf-lib";
import { getMetresPerPoint } from "@flankline/core/measurement";

const MARK_RADIUS_PT = 8;
const SAMPLE_SIZE_PX = 160;

/** Returns a copy of a PDF, for `pickPdf`, with a magenta dot at each user-space point of its first page. */
export async function buildMarkedPdf(filePath, pagePoints) {
  const pdfDocument = await PDFDocument.load(readFileSync(filePath), {
    password: "",
  });
  for (const [x, y] of pagePoints) {
    pdfDocument
      .getPage(0)
      .drawCircle({ x, y, size: MARK_RADIUS_PT, color: rgb(1, 0, 1) });
  }
  return {
    name: path.basename(filePath),
    mimeType: "application/pdf",
    buffer: Buffer.from(await pdfDocument.save()),
  };
}

/** Runs in the browser. Returns the centre of the magenta pixels of a PNG, or null if it has none. */
async function findMarkCentre(bytes) {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
    "2d",
  );
  context.drawImage(bitmap, 0, 0);
  const { data, width } = context.getImageData(
    0,
    0,
    bitmap.width,
    bitmap.height,
  );

  let [sumX, sumY, pixelCount] = [0, 0, 0];
  for (let index = 0; index < data.length / 4; index++) {
    const [red, green, blue] = data.subarray(4 * index, 4 * index + 3);
    if (red < 215 || green > 60 || blue < 215) continue;

    sumX += (index % width) + 0.5;
    sumY += Math.floor(index / width) + 0.5;
    pixelCount += 1;
  }
  return pixelCount > 0 ? { x: sumX / pixelCount, y: sumY / pixelCount } : null;
}

function readLatestSheet(phone) {
  return phone.runInApp(async ({ services }) => {
    const row = await services.database.get(
      "SELECT max_zoom, viewport FROM pdf_maps ORDER BY rowid DESC",
    );
    return { maxZoom: row.max_zoom, viewport: JSON.parse(row.viewport) };
  });
}

/** Returns the ground distance between `position` and the mark that the screen shows near it. */
export async function measureMarkErrorM(
  phone,
  position,
  { overzoom = 2 } = {},
) {
  const zoom = (await readLatestSheet(phone)).maxZoom + overzoom;
  await phone.map.moveTo({ centre: position, zoom });
  const expected = await phone.map.projectPosition(position);

  const clip = {
    x: Math.round(expected.x - SAMPLE_SIZE_PX / 2),
    y: Math.round(expected.y - SAMPLE_SIZE_PX / 2),
    width: SAMPLE_SIZE_PX,
    height: SAMPLE_SIZE_PX,
  };
  const centre = await phone.page.evaluate(findMarkCentre, [
    ...(await phone.page.screenshot({ clip })),
  ]);
  assert.ok(centre, `no mark is drawn near ${position.lat}, ${position.lon}`);

  const errorPx = Math.hypot(
    clip.x + centre.x - expected.x,
    clip.y + centre.y - expected.y,
  );
  return errorPx * getMetresPerPoint(position.lat, zoom);
}

/** Asserts that the open sheet lies between header and dock, and fills 85% of that space's width or height. */
export async function assertSheetIsFitted(phone) {
  const { viewport } = await readLatestSheet(phone);
  const corners = await phone.page
    .getByTestId("map")
    .evaluate(
      ({ maplibreMap }, outline) =>
        outline.map((lonLat) => ({ ...maplibreMap.project(lonLat) })),
      viewport.pageOutline,
    );
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];

  const { widthPt, heightPt, padding } = await phone.runInApp(
    ({ services, getFeature }) =>
      getFeature("map").getMapCamera(services).getView(),
  );
  const dockTop = heightPt - padding.bottom;
  const filledFraction = Math.max(
    (right - left) / widthPt,
    (bottom - top) / (dockTop - padding.top),
  );

  assert.ok(
    left >= 0 && right <= widthPt,
    `the sheet spans x ${left} to ${right}`,
  );
  assert.ok(
    top >= padding.top && bottom <= dockTop,
    `the sheet spans y ${top} to ${bottom}`,
  );
  assert.ok(
    filledFraction >= 0.85,
    `filledFraction must be at least 0.85, got ${filledFraction}`,
  );
}
