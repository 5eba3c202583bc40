import { openPdfDocument } from "./pdf-document.js";

/** A square of this size is the largest canvas that iOS allows. */
const MAX_LONG_EDGE_PX = 4096;

/**
 * Sends an image of each page, as a PDF viewer displays it.
 *
 * @param {import("./serve-jobs.js").JobContext} context
 */
export async function renderPages(
  { source, pageIndexes, longEdgePx },
  context,
) {
  if (!(longEdgePx >= 1 && longEdgePx <= MAX_LONG_EDGE_PX)) {
    throw new RangeError(
      `longEdgePx must be from 1 to ${MAX_LONG_EDGE_PX}, got ${longEdgePx}`,
    );
  }

  const pdfDocument = await openPdfDocument(source, context);
  for (const pageIndex of pageIndexes) {
    const page = await pdfDocument.loadPage(pageIndex);
    const widthPx = Math.ceil(longEdgePx * Math.min(1, page.aspectRatio));
    const heightPx = Math.ceil(longEdgePx / Math.max(1, page.aspectRatio));

    const size = { widthPx, heightPx };
    const buffer = pdfDocument.allocateWords(widthPx * heightPx);
    page.renderArea(buffer.pointer, size, { left: 0, top: 0, ...size });
    page.close();

    await context.sendImage({ pageIndex, ...size }, (pixels) =>
      pixels.set(buffer.getView()),
    );
    buffer.free();
  }
}
