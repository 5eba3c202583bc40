import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  buildIsoViewport,
  buildPdf,
  encryptPdf,
} from "../packages/core/test-support/build-pdf.js";
import { openRenderer } from "./tile-renderer/open-renderer.js";
import {
  addEdgeTiles,
  collectTiles,
  drawMark,
  formatTileAddress,
  measureMarkErrorPx,
  prepareConversion,
  readPixels,
} from "./tile-renderer/tile-inspection.js";

const RED_PAGE = "1 0 0 rg 0 0 400 400 re f\n";
const FRAME_WITH_MARGINS = buildIsoViewport({ BBox: [100, 100, 300, 300] });
const INSET_FRAME = buildIsoViewport({
  BBox: [240, 240, 280, 280],
  bounds: [140, -30, 141, -29],
});
const INSET_COORDINATE = [150.08, -33.92];
const MARGIN_COORDINATE = [149.999, -33.95];
const CROPPED = { tileSets: ["interior", "edge"] };

const renderer = await openRenderer();
after(() => renderer.close());

const preparePage = async (page, detail = "overview") =>
  prepareConversion(renderer, await buildPdf([page]), detail);
const convertPage = async (page) =>
  collectTiles(renderer, await preparePage(page));
const listAddresses = (tiles) => new Set(tiles.map(formatTileAddress));

/** Rounds each RGBA channel to 0 or 1, since tiles are lossy. */
async function readColour(pyramid, coordinate, options) {
  const [{ rgba }] = await readPixels(renderer, pyramid, coordinate, options);
  return rgba.map((value) => Math.round(value / 255));
}

async function convertWithInterruption(parameters) {
  const controller = new AbortController();
  const batches = [];
  function handleBatch(batch) {
    batches.push(batch);
    if (batch.progress > 0.5) controller.abort();
  }

  await assert.rejects(
    renderer.client.renderTiles(parameters, {
      onTiles: handleBatch,
      signal: controller.signal,
    }),
    { code: "cancelled" },
  );
  const resumed = await collectTiles(renderer, {
    ...parameters,
    checkpoint: batches.at(-1).checkpoint,
  });
  return {
    ...resumed,
    resumedTileCount: resumed.tiles.length,
    tiles: [...batches.flatMap((batch) => batch.tiles), ...resumed.tiles],
  };
}

test("a mark on a rotated, cropped page with a UserUnit lands within 1 px", async () => {
  const pyramid = await convertPage({
    content: drawMark([100, 300], 2),
    Rotate: 270,
    CropBox: [30, 150, 250, 390],
    UserUnit: 2,
    VP: [buildIsoViewport()],
  });

  assert.ok(
    (await measureMarkErrorPx(renderer, pyramid, [150.025, -33.925])) < 1,
  );
});

test("a mark east of the antimeridian lands within 1 px", async () => {
  const pyramid = await convertPage({
    content: drawMark([300, 200], 4),
    VP: [buildIsoViewport({ bounds: [179.94, -17, -179.96, -16.9] })],
  });

  assert.ok(
    (await measureMarkErrorPx(renderer, pyramid, [-179.985, -16.95])) < 1,
  );
});

test("a sheet with margins", async (t) => {
  const parameters = await preparePage({
    content: RED_PAGE,
    VP: [FRAME_WITH_MARGINS, INSET_FRAME],
  });
  const pyramid = await addEdgeTiles(
    renderer,
    parameters,
    await collectTiles(renderer, parameters),
  );

  await t.test("shows its margin in the page's colour", async () => {
    assert.deepEqual(
      await readColour(pyramid, MARGIN_COORDINATE),
      [1, 0, 0, 1],
    );
  });

  await t.test("is transparent outside the neatline when cropped", async () => {
    assert.deepEqual(
      await readColour(pyramid, MARGIN_COORDINATE, CROPPED),
      [0, 0, 0, 0],
    );
  });

  await t.test("is opaque inside the neatline when cropped", async () => {
    assert.deepEqual(
      await readColour(pyramid, [150.001, -33.95], CROPPED),
      [1, 0, 0, 1],
    );
  });

  await t.test("is transparent under an inset when cropped", async () => {
    assert.deepEqual(
      await readColour(pyramid, INSET_COORDINATE, CROPPED),
      [0, 0, 0, 0],
    );
  });

  await t.test("is transparent beyond the page", async () => {
    assert.deepEqual(
      await readColour(pyramid, [149.949, -33.95]),
      [0, 0, 0, 0],
    );
  });

  await t.test("has tiles at every zoom from 0", () => {
    assert.equal(
      new Set(pyramid.tiles.map(({ z }) => z)).size,
      pyramid.maxZoom + 1,
    );
  });
});

test("a resumed conversion", async (t) => {
  const parameters = await preparePage(
    { content: RED_PAGE, UserUnit: 2, VP: [buildIsoViewport()] },
    "full",
  );
  const uninterrupted = await collectTiles(renderer, parameters);
  const pyramid = await convertWithInterruption(parameters);

  await t.test("has the same tiles as an uninterrupted one", () => {
    assert.deepEqual(
      listAddresses(pyramid.tiles),
      listAddresses(uninterrupted.tiles),
    );
  });

  await t.test("skips the work before its checkpoint", () => {
    assert.ok(pyramid.resumedTileCount < uninterrupted.tiles.length);
  });

  await t.test(
    "includes the area before its checkpoint in lower zooms",
    async () => {
      const lowerZoom = { ...pyramid, maxZoom: pyramid.maxZoom - 5 };

      assert.deepEqual(
        await readColour(lowerZoom, [150.05, -33.91]),
        [1, 0, 0, 1],
      );
    },
  );
});

test("a page image follows the page's rotation", async () => {
  const source = renderer.createSource(
    await buildPdf([{ MediaBox: [0, 0, 400, 200], Rotate: 90 }]),
  );
  const sizes = [];

  await renderer.client.renderPages(
    { source, pageIndexes: [0], longEdgePx: 300 },
    { onPage: ({ widthPx, heightPx }) => sizes.push([widthPx, heightPx]) },
  );

  assert.deepEqual(sizes, [[150, 300]]);
});

test("an encrypted PDF is converted with its password", async () => {
  const bytes = await buildPdf([
    { content: RED_PAGE, VP: [buildIsoViewport()] },
  ]);
  const source = {
    ...renderer.createSource(await encryptPdf(bytes, "crête 7")),
    password: "crête 7",
  };
  const [page] = (await renderer.client.inspect({ source })).pages;

  const pyramid = await collectTiles(renderer, {
    source,
    page,
    viewport: page.mainViewport,
    detail: "overview",
  });

  assert.deepEqual(await readColour(pyramid, [150.05, -33.95]), [1, 0, 0, 1]);
});

test("a PDF sent over the bridge can be inspected", async () => {
  const bytes = Buffer.from(await buildPdf([{}, {}]));
  const chunkUrls = [
    await renderer.client.storeChunk(bytes.toString("base64")),
  ];

  const { pages } = await renderer.client.inspect({
    source: { sizeBytes: bytes.length, chunkUrls },
  });

  assert.equal(pages.length, 2);
});

test("a chunk that cannot be read while rendering is reported as such", async () => {
  const { sizeBytes, chunkUrls } = renderer.createSource(await buildPdf([{}]));
  const source = { sizeBytes, chunkUrls: [`${chunkUrls[0]}-missing`] };

  await assert.rejects(
    renderer.client.renderPages(
      { source, pageIndexes: [0], longEdgePx: 300 },
      {},
    ),
    { code: "source_unreadable" },
  );
});

test("an SVG rasterises to an image that can be transcoded to JPEG", async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><circle r="4"/></svg>';
  const { base64 } = await renderer.client.rasterizeSvg({
    svg,
    widthPx: 16,
    heightPx: 16,
  });

  const jpeg = await renderer.client.transcodeImage({
    base64,
    mimeType: "image/jpeg",
  });

  assert.equal(
    Buffer.from(jpeg.base64, "base64").toString("hex", 0, 2),
    "ffd8",
  );
});

test("a WebView without WebAssembly says so", async (t) => {
  const { client, createSource, close } = await openRenderer({
    initScript: () => delete window.WebAssembly,
  });
  t.after(close);

  await assert.rejects(
    client.inspect({ source: createSource(await buildPdf([{}])) }),
    { code: "webassembly_unavailable" },
  );
});
