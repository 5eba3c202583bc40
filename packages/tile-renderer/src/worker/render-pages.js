import { createCanvasContext, encodeCanvas } from "../encode-canvas.js";
import { openPdfDocument } from "./pdf-document.js";

/** A square of this size is the largest canvas that iOS allows. */
const MAX_LONG_EDGE_PX = 4096;

async function renderPageImage(pdfDocument, pageIndex, longEdgePx) {
  const page = pdfDocument.loadPage(pageIndex);
  const widthPx = Math.ceil(longEdgePx * Math.min(1, page.aspectRatio));
  const heightPx = Math.ceil(longEdgePx / Math.max(1, page.aspectRatio));

  const buffer = pdfDocument.allocateWords(widthPx * heightPx);
  page.renderRows(buffer.pointer, {
    widthPx,
    heightPx,
    firstRow: 0,
    rowCount: heightPx,
  });
  page.close();

  const context = createCanvasContext(widthPx, heightPx);
  const imageData = context.createImageData(widthPx, heightPx);
  new Int32Array(imageData.data.buffer).set(buffer.getView());
  buffer.free();

  context.putImageData(imageData, 0, 0);
  return {
    pageIndex,
    widthPx,
    heightPx,
    base64: await encodeCanvas(context.canvas, "image/jpeg"),
  };
}

/** Outputs a JPEG of each page, as a PDF viewer displays it. */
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
    await context.sendOutput(
      await renderPageImage(pdfDocument, pageIndex, longEdgePx),
    );
  }
}
