import { planTiles } from "@flankline/tile-renderer";
import { assertFreeSpace } from "../pdf-map-error.js";
import {
  getDocumentPath,
  getThumbnailPath,
  getTileDirectory,
  getTilePath,
} from "../storage-paths.js";

/** The long edge of a page's thumbnail. */
export const THUMBNAIL_SIZE_PX = 560;

/** Returns the `conversion` field that queues a sheet for `"overview"` or `"full"` tiles. */
export function buildConversion(detail, queuedAt) {
  return { detail, queuedAt, progress: 0 };
}

/**
 * Renders the tiles that `pdfMap.conversion` asks for, from its checkpoint. They go to their own
 * directory, and the sheet switches to it only when the last one is written.
 *
 * @param {object} dependencies
 * @param {object} options
 * @param {(step: "drawing" | "saving", progress: number) => void} options.onProgress
 */
export async function convertSheet(
  { pdfLibrary, tileRenderer, fileSystem, switchTiles },
  { pdfMap, signal, onProgress },
) {
  const { id, page, viewport } = pdfMap;
  const { detail, queuedAt } = pdfMap.conversion;
  const tileDirectory = getTileDirectory(pdfMap, detail);

  // On a full disk, partial tiles can be deleted while their checkpoint cannot be cleared.
  const canResume = await fileSystem.hasPath(tileDirectory);
  const conversion = canResume
    ? pdfMap.conversion
    : buildConversion(detail, queuedAt);

  async function saveThumbnail({ base64 }) {
    await fileSystem.writeBase64(getThumbnailPath(pdfMap), base64);
    await pdfLibrary.updatePdfMap(id, { hasThumbnail: true });
  }

  async function saveTiles({ tiles, checkpoint, progress, totalTileCount }) {
    await Promise.all(
      tiles.map((tile) =>
        fileSystem.writeBase64(getTilePath(tileDirectory, tile), tile.base64),
      ),
    );
    await pdfLibrary.updatePdfMap(id, {
      conversion: { ...conversion, checkpoint, progress, totalTileCount },
    });
    onProgress("drawing", progress);
  }

  // The renderer reads a second copy of the PDF, in chunks.
  const { estimatedBytes } = planTiles({ page, viewport, detail });
  await assertFreeSpace(
    fileSystem,
    estimatedBytes * (1 - conversion.progress) + pdfMap.fileSizeBytes,
  );

  const password = await pdfLibrary.readPassword(pdfMap);
  const { maxZoom } = await tileRenderer.runPdfJob(
    { pdfPath: getDocumentPath(pdfMap), password, signal },
    async (client, source) => {
      if (!pdfMap.hasThumbnail) {
        await client.renderPages(
          { source, pageIndexes: [page.index], longEdgePx: THUMBNAIL_SIZE_PX },
          { signal, onPage: saveThumbnail },
        );
      }
      return client.renderTiles(
        { source, page, viewport, detail, checkpoint: conversion.checkpoint },
        { signal, onTiles: saveTiles },
      );
    },
  );

  onProgress("saving", 1);
  await switchTiles(id, { detail, maxZoom, conversion: null }, signal);
  if (detail === "full")
    await fileSystem.deletePath(getTileDirectory(pdfMap, "overview"));
}
