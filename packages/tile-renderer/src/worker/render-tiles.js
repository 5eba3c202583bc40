import { buildFootprint } from "../tiling/footprint.js";
import { listMeshCells } from "../tiling/mesh.js";
import { planTiles } from "../tiling/plan-tiles.js";
import {
  completeTile,
  listBaseTiles,
  listCompleteSubtrees,
} from "../tiling/pyramid.js";
import { createRaster } from "../tiling/raster.js";
import { scheduleTiles } from "../tiling/schedule-tiles.js";
import { getPageRegion } from "../tiling/tile-regions.js";
import { openPdfDocument } from "./pdf-document.js";
import { createRowWindow } from "./row-window.js";
import { createStripRenderer } from "./strip-renderer.js";

/** Sends the patch of each step, with the fields that `describeStep` returns for the tiles that it completes. */
async function sendPatches(sheet, raster, steps, describeStep) {
  const rowWindow = createRowWindow(sheet, raster, steps);

  for (const step of steps) {
    const tiles = completeTile(step.tile).map(({ z, x, y }) => ({ z, x, y }));
    const patch = { ...step.area, cells: listMeshCells(step.mesh), tiles };
    await sheet.sendImage(
      { ...patch, ...describeStep(step, tiles) },
      (pixels) => rowWindow.readArea(step, pixels),
    );
  }
  rowWindow.close();
}

/** Unfinished lower zooms need the area before the checkpoint, which is cheap to render at their scale. */
async function restorePyramid(sheet, completedSteps) {
  const subtreeRoots = listCompleteSubtrees(
    completedSteps.map(({ tile }) => tile),
  );

  for (const zoom of new Set(subtreeRoots.map(({ z }) => z))) {
    const raster = createRaster({ ...sheet, zoom });
    const steps = scheduleTiles(
      raster,
      subtreeRoots.filter(({ z }) => z === zoom),
    );
    await sendPatches(sheet, raster, steps, () => ({ regions: [] }));
  }
}

/**
 * Sends the patches from which the page draws the tile pyramid of a viewport. `checkpoint` is a
 * raster row: every tile that ends above it has been sent.
 *
 * @param {import("./serve-jobs.js").JobContext} context
 */
export async function renderTiles(
  { source, page, viewport, detail, checkpoint },
  context,
) {
  const { minZoom, maxZoom } = planTiles({ page, viewport, detail });
  const pdfDocument = await openPdfDocument(source, context);
  const pdfPage = await pdfDocument.loadPage(page.index);
  pdfPage.clearRotation();

  const stripRenderer = createStripRenderer(pdfPage, {
    isResumed: Boolean(checkpoint),
  });
  const sheet = {
    pdfDocument,
    stripRenderer,
    sendImage: context.sendImage,
    pageBox: pdfPage.box,
    maxWidthPx: stripRenderer.maxWidthPx,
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
  await restorePyramid(sheet, steps.slice(0, completedCount));

  await sendPatches(
    sheet,
    raster,
    steps.slice(completedCount),
    (step, tiles) => ({
      regions: tiles.map((tile) => getPageRegion(footprint, tile)),
      status: {
        checkpoint: step.stopRow,
        progress: ++completedCount / steps.length,
        totalTileCount: steps.length,
      },
    }),
  );
  return { minZoom, maxZoom };
}
