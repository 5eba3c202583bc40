const PIXEL_SIZE_BYTES = 4;

/**
 * Creates a buffer that holds consecutive rows of the page's raster and slides down it, so that a
 * sheet of any height is rendered once, in bounded memory.
 *
 * @param {object} options
 * @param {import("../tiling/raster.js").Raster} options.raster
 * @param {number} options.minRowCount The most rows that are needed at once.
 * @param {number} options.endRow No row from this one onwards is needed.
 */
export function createRowWindow({
  pdfDocument,
  stripRenderer,
  raster,
  minRowCount,
  endRow,
}) {
  const { widthPx, heightPx } = raster;
  const capacityRows = Math.min(
    heightPx,
    minRowCount + Math.ceil(stripRenderer.maxStripSizePx / widthPx),
  );
  const buffer = pdfDocument.allocateWords(widthPx * capacityRows);
  let firstRow = 0;
  let rowCount = 0;

  function slideTo(newFirstRow) {
    const keptRowCount = Math.max(0, firstRow + rowCount - newFirstRow);
    buffer
      .getView()
      .copyWithin(0, (rowCount - keptRowCount) * widthPx, rowCount * widthPx);
    firstRow = newFirstRow;
    rowCount = Math.min(capacityRows, endRow - firstRow);

    stripRenderer.renderRows(
      buffer.pointer + keptRowCount * widthPx * PIXEL_SIZE_BYTES,
      {
        widthPx,
        heightPx,
        firstRow: firstRow + keptRowCount,
        rowCount: rowCount - keptRowCount,
      },
    );
  }

  return {
    /**
     * Returns a band that includes the rows from `startRow` up to `stopRow`. Neither may decrease.
     *
     * @returns {import("../tiling/warp-tile.js").Band}
     */
    readBand(startRow, stopRow) {
      if (stopRow > firstRow + rowCount) slideTo(startRow);
      return { pixels: buffer.getView(), widthPx, firstRow, rowCount };
    },

    close: buffer.free,
  };
}
