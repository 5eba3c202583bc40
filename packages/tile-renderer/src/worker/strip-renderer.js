const PIXEL_SIZE_BYTES = 4;

/** PDFium does not cache a larger image: every render call decodes it again from its first row. */
const MAX_CACHED_IMAGE_SIZE_PX = 20_000_000;

const SMALL_STRIP_PX = 2_000_000;
const DEFAULT_STRIP_PX = 6_000_000;
const SCAN_STRIP_PX = 12_000_000;

/** Each nested transparency group takes a copy of the strip, which shows as growth of the heap. */
const MAX_HEAP_GROWTH_BYTES = 3 * SMALL_STRIP_PX * PIXEL_SIZE_BYTES;

/**
 * Renders rows of a page in strips, whose size trades memory for fewer render calls. A scan gets
 * the largest. Any other page starts with a small one, and keeps that size if it proved costly.
 *
 * @param {{ isResumed: boolean }} options A resumed job may follow an out-of-memory kill, so it uses less.
 */
export function createStripRenderer(pdfDocument, pdfPage, { isResumed }) {
  const isScan = pdfPage.measureLargestImagePx() > MAX_CACHED_IMAGE_SIZE_PX;
  const maxStripSizePx =
    (isScan ? SCAN_STRIP_PX : DEFAULT_STRIP_PX) / (isResumed ? 2 : 1);
  let stripSizePx = isScan ? Infinity : null;

  function renderStrip(pointer, strip) {
    const heapSizeBytes = pdfDocument.getHeapSizeBytes();
    pdfPage.renderRows(pointer, strip);

    const isCostly =
      pdfDocument.getHeapSizeBytes() - heapSizeBytes > MAX_HEAP_GROWTH_BYTES;
    stripSizePx ??= isCostly ? SMALL_STRIP_PX : Infinity;
  }

  function renderRows(pointer, { widthPx, heightPx, firstRow, rowCount }) {
    let renderedRowCount = 0;
    while (renderedRowCount < rowCount) {
      const maxRowCount = Math.ceil((stripSizePx ?? SMALL_STRIP_PX) / widthPx);
      const strip = {
        widthPx,
        heightPx,
        firstRow: firstRow + renderedRowCount,
        rowCount: Math.min(maxRowCount, rowCount - renderedRowCount),
      };

      renderStrip(
        pointer + renderedRowCount * widthPx * PIXEL_SIZE_BYTES,
        strip,
      );
      renderedRowCount += strip.rowCount;
    }
  }

  return { maxStripSizePx, renderRows };
}
