import { planTiles } from "@flankline/tile-renderer";
import { buildConversion } from "../conversion/convert-sheet.js";
import { assertFreeSpace } from "../pdf-map-error.js";
import { getDocumentPath, getThumbnailPath } from "../storage-paths.js";

/** Returns the sheet that was already imported from this frame of this file, if any. */
export function findImportedSheet(pdfMaps, { fingerprint, page, viewport }) {
  return pdfMaps.find(
    (pdfMap) =>
      pdfMap.fingerprint === fingerprint &&
      pdfMap.page.index === page.index &&
      pdfMap.viewport.index === viewport.index,
  );
}

function getPageGeometry({
  index,
  cropBox,
  rotation,
  userUnit,
  widthPt,
  heightPt,
  mainViewport,
}) {
  return {
    index,
    cropBox,
    rotation,
    userUnit,
    widthPt,
    heightPt,
    mainViewportIndex: mainViewport.index,
  };
}

/**
 * Adds frames of a reviewed PDF to the library, each queued for its overview.
 *
 * @param {object} dependencies
 * @param {object} review The state of a `createPdfImport` store, and the PDF's `password` if it has one.
 * @param {{ name: string, page: object, viewport: object }[]} frames
 * @returns {Promise<import("../library/repository.js").PdfMap[]>}
 */
export async function addSheets(
  { pdfLibrary, fileSystem, idGenerator, clock },
  review,
  frames,
) {
  const { pdfPath, fingerprint, fileSizeBytes, pages, thumbnailPaths } = review;
  const overviewBytes = frames.reduce(
    (total, frame) =>
      total + planTiles({ ...frame, detail: "overview" }).estimatedBytes,
    0,
  );
  await assertFreeSpace(fileSystem, overviewBytes + fileSizeBytes);

  const [sibling] = pdfLibrary.listDocumentSheets(review);
  const nowMs = clock.now();
  const pdfMaps = frames.map(({ name, page, viewport }) => ({
    id: idGenerator.createId(),
    name,
    fingerprint,
    fileName: sibling?.fileName ?? review.fileName,
    fileSizeBytes,
    pageCount: pages.length,
    page: getPageGeometry(page),
    viewport,
    hasThumbnail: page.index in thumbnailPaths,
    detail: null,
    croppedDetail: null,
    maxZoom: null,
    tilesSizeBytes: 0,
    conversion: buildConversion("overview", nowMs),
    isVisible: true,
    // Margins would hide neighbouring pages, and around an inset they are another map, misplaced.
    hasMargins:
      frames.length === 1 && viewport.index === page.mainViewport.index,
    opacity: 1,
    createdAt: nowMs,
    openedAt: nowMs,
  }));

  try {
    for (const pdfMap of pdfMaps.filter(({ hasThumbnail }) => hasThumbnail)) {
      await fileSystem.copyFile(
        thumbnailPaths[pdfMap.page.index],
        getThumbnailPath(pdfMap),
      );
    }
    if (!sibling)
      await fileSystem.copyFile(pdfPath, getDocumentPath(pdfMaps[0]));
    if (review.password) await pdfLibrary.savePassword(review, review.password);

    await pdfLibrary.addPdfMaps(pdfMaps);
  } catch (error) {
    await pdfLibrary.deleteOrphanedFiles();
    throw error;
  }
  return pdfMaps;
}
