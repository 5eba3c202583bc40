import pLimit from "p-limit";
import { getTileDirectory, getTilePath } from "../storage-paths.js";

/**
 * Returns `switchTiles(pdfMapId, changes, signal)`, which changes a sheet's `detail`, `maxZoom` or
 * `hasMargins`. A cropped sheet needs edge tiles, which it first cuts from the margin tiles. Calls
 * run one at a time, so a conversion cannot end between that and the change.
 */
export function createTileSwitcher({ pdfLibrary, tileRenderer, fileSystem }) {
  const runExclusively = pLimit(1);

  function writeEdgeTiles({ page, viewport, maxZoom }, tileDirectory, signal) {
    return tileRenderer.runJob((client) =>
      client.cropTiles(
        { page, viewport, maxZoom },
        {
          signal,
          readTile: (tile) =>
            fileSystem.readBase64(getTilePath(tileDirectory, tile)),
          writeTile: (tile) =>
            fileSystem.writeBase64(
              getTilePath(tileDirectory, tile),
              tile.base64,
            ),
        },
      ),
    );
  }

  async function switchTiles(pdfMapId, changes, signal) {
    const current = pdfLibrary.getPdfMap(pdfMapId);
    if (!current) return;

    const next = { ...current, ...changes };
    const tileDirectory = getTileDirectory(next, next.detail);
    const needsEdgeTiles =
      !next.hasMargins && next.croppedDetail !== next.detail;
    if (needsEdgeTiles) await writeEdgeTiles(next, tileDirectory, signal);

    await pdfLibrary.updatePdfMap(pdfMapId, {
      ...changes,
      croppedDetail: needsEdgeTiles ? next.detail : next.croppedDetail,
      tilesSizeBytes: await fileSystem.getSizeBytes(tileDirectory),
    });
  }

  return (...parameters) => runExclusively(switchTiles, ...parameters);
}
