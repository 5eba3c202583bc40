import { buildFootprint } from "../tiling/footprint.js";
import { planTiles } from "../tiling/plan-tiles.js";
import {
  createPyramidBuilder,
  listBaseTiles,
  listCompleteSubtrees,
} from "../tiling/pyramid.js";
import { createRaster } from "../tiling/raster.js";
import { scheduleTiles } from "../tiling/schedule-tiles.js";
import { createTilePixels } from "../tiling/tile-geometry.js";
import { listTileRegions } from "../tiling/tile-regions.js";
import { warpTile } from "../tiling/warp-tile.js";
import { openPdfDocument } from "./pdf-document.js";
import { createRowWindow } from "./row-window.js";
import { createStripRenderer } from "./strip-renderer.js";

/** Yields each step of a schedule with its pixels, which the next step overwrites. */
function* warpScheduledTiles(sheet, raster, steps) {
  const minRowCount = Math.max(
    ...steps.map((step) => step.stopRow - step.startRow),
  );
  const endRow = steps.at(-1).stopRow;
  const rowWindow = createRowWindow({ ...sheet, raster, minRowCount, endRow });
  const pixels = createTilePixels();

  for (const step of steps) {
    warpTile(
      rowWindow.readBand(step.startRow, step.stopRow),
      step.mesh,
      pixels,
    );
    yield { ...step, pixels };
  }
  rowWindow.close();
}

/** Unfinished lower zooms need the area before the checkpoint, which is cheap to render at their scale. */
function restorePyramid(sheet, addToPyramid, completedTiles) {
  const subtreeRoots = listCompleteSubtrees(completedTiles);

  for (const zoom of new Set(subtreeRoots.map(({ z }) => z))) {
    const raster = createRaster({ ...sheet, zoom });
    const steps = scheduleTiles(
      raster,
      subtreeRoots.filter(({ z }) => z === zoom),
    );
    for (const { tile, pixels } of warpScheduledTiles(sheet, raster, steps))
      addToPyramid(tile, pixels);
  }
}

/**
 * Sends the tile pyramid of a viewport. `checkpoint` is a raster row: every tile that
 * ends above it has been sent.
 *
 * @param {import("./main.js").JobContext} context
 */
export async function renderTiles(
  { source, page, viewport, detail, checkpoint },
  context,
) {
  const { minZoom, maxZoom } = planTiles({ page, viewport, detail });
  const pdfDocument = await openPdfDocument(source, context);
  const pdfPage = pdfDocument.loadPage(page.index);
  pdfPage.clearRotation();

  const stripRenderer = createStripRenderer(pdfDocument, pdfPage, {
    isResumed: Boolean(checkpoint),
  });
  const sheet = {
    pdfDocument,
    stripRenderer,
    pageBox: pdfPage.box,
    viewport,
    detail,
  };
  const footprint = buildFootprint(page, viewport);
  const raster = createRaster({ ...sheet, zoom: maxZoom });
  const steps = scheduleTiles(raster, listBaseTiles(footprint.page, maxZoom));

  let completedCount = Math.max(
    0,
    steps.findIndex((step) => step.stopRow >= checkpoint),
  );
  const addToPyramid = createPyramidBuilder();
  restorePyramid(
    sheet,
    addToPyramid,
    steps.slice(0, completedCount).map((step) => step.tile),
  );

  for (const step of warpScheduledTiles(
    sheet,
    raster,
    steps.slice(completedCount),
  )) {
    const images = [step, ...addToPyramid(step.tile, step.pixels)];
    for (const image of images) {
      if (image === images.at(-1)) completedCount++;
      await context.sendImage({
        pixels: image.pixels,
        regions: listTileRegions(footprint, image.tile),
        checkpoint: step.stopRow,
        progress: completedCount / steps.length,
        totalTileCount: steps.length,
      });
    }
  }
  return { minZoom, maxZoom };
}
