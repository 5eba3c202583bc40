import { PIXEL_SIZE_BYTES } from "../protocol.js";

// PDFium reuses a decoded image only while the area being rendered is no larger than the image.
// It never holds all of an image over this size: a wider area decodes it again from its first row.
const MAX_CACHED_IMAGE_SIZE_PX = 20_000_000;

const SMALL_STRIP_SIZE_PX = 1_000_000;
const DEFAULT_STRIP_SIZE_PX = 6_000_000;
const LARGE_STRIP_SIZE_PX = 12_000_000;

/** PDFium strokes a whole path again for each strip that it crosses, so a page with more objects gets large strips. */
const MAX_SPARSE_OBJECT_COUNT = 5000;

/** Each level of transparency group takes a copy of the area being rendered, so a page with more is rendered in columns. */
const MAX_FULL_WIDTH_GROUP_DEPTH = 1;
const COLUMN_WIDTH_PX = 1600;

/**
 * Renders full-width strips of a page, in calls whose size trades memory for time.
 *
 * @param {{ isResumed: boolean }} options A resumed job may follow an out-of-memory kill, so it uses less.
 */
export function createStripRenderer(pdfPage, { isResumed }) {
  const { images, objectCount, groupDepth, isSingleImage } =
    pdfPage.readContent();
  const largeImage = images.find(
    ({ widthPx, heightPx }) => widthPx * heightPx > MAX_CACHED_IMAGE_SIZE_PX,
  );
  const isScan = Boolean(largeImage) && isSingleImage;
  const [pageLeft, , pageRight] = pdfPage.box;

  function chooseStripSizePx(raster) {
    if (objectCount > MAX_SPARSE_OBJECT_COUNT && groupDepth === 0)
      return LARGE_STRIP_SIZE_PX;
    if (raster.widthPx > largeImage?.widthPx) return LARGE_STRIP_SIZE_PX;
    return isScan ? SMALL_STRIP_SIZE_PX : DEFAULT_STRIP_SIZE_PX;
  }

  const countStripRows = (raster) =>
    Math.ceil(chooseStripSizePx(raster) / raster.widthPx / (isResumed ? 2 : 1));

  function renderStrip(pointer, raster, rows) {
    const columnWidthPx =
      groupDepth > MAX_FULL_WIDTH_GROUP_DEPTH
        ? COLUMN_WIDTH_PX
        : raster.widthPx;

    for (let left = 0; left < raster.widthPx; left += columnWidthPx) {
      const widthPx = Math.min(columnWidthPx, raster.widthPx - left);
      pdfPage.renderArea(pointer + left * PIXEL_SIZE_BYTES, raster, {
        ...rows,
        left,
        widthPx,
      });
    }
  }

  return {
    /** A scan has no detail beyond its own resolution, so its raster need not be wider than this. */
    maxWidthPx: isScan
      ? (pageRight - pageLeft) * largeImage.pixelsPerUnit
      : Infinity,
    countStripRows,
    renderStrip,
  };
}
