import { PIXEL_SIZE_BYTES } from "../protocol.js";

/**
 * Creates a buffer that holds consecutive rows of the page's raster and slides down it, so that a
 * sheet of any height is rendered once, in bounded memory.
 *
 * @param {import("../tiling/raster.js").Raster} raster
 * @param {ReturnType<typeof import("../tiling/schedule-tiles.js").scheduleTiles>} steps
 */
export function createRowWindow({ pdfDocument, stripRenderer }, raster, steps) {
  const { widthPx, heightPx } = raster;
  const stepRowCount = Math.max(
    ...steps.map((step) => step.stopRow - step.startRow),
  );
  const capacityRows = Math.min(
    heightPx,
    stepRowCount + stripRenderer.countStripRows(raster),
  );
  const buffer = pdfDocument.allocateWords(widthPx * capacityRows);
  let firstRow = 0;
  let rowCount = 0;

  function slideTo(newFirstRow) {
    // The first strip is short: progress shows sooner, and PDFium is optimised before the long ones.
    const maxRowCount = rowCount === 0 ? stepRowCount : capacityRows;
    const keptRowCount = Math.max(0, firstRow + rowCount - newFirstRow);
    buffer
      .getView()
      .copyWithin(0, (rowCount - keptRowCount) * widthPx, rowCount * widthPx);
    firstRow = newFirstRow;
    rowCount = Math.min(maxRowCount, steps.at(-1).stopRow - firstRow);

    stripRenderer.renderStrip(
      buffer.pointer + keptRowCount * widthPx * PIXEL_SIZE_BYTES,
      raster,
      { top: firstRow + keptRowCount, heightPx: rowCount - keptRowCount },
    );
  }

  return {
    /** Copies the area of a step to `target`. Steps must be read in order. */
    readArea({ area, startRow, stopRow }, target) {
      if (stopRow > firstRow + rowCount) slideTo(startRow);

      const pixels = buffer.getView();
      for (let row = 0; row < area.heightPx; row++) {
        const offset = (area.top + row - firstRow) * widthPx + area.left;
        target.set(
          pixels.subarray(offset, offset + area.widthPx),
          row * area.widthPx,
        );
      }
    },

    close: buffer.free,
  };
}
