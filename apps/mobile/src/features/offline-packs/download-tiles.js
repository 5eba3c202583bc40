import { countTiles, getTileAtIndex } from "@flankline/core/layers";
import { getPackPath, listPackRanges, RESERVED_BYTES } from "./pack-plan.js";

const BATCH_SIZE = 6;
const TILE_TIMEOUT_MS = 30_000;
// The first bytes of JPEG, PNG and WebP.
const IMAGE_SIGNATURES = ["255,216", "137,80", "82,73"];

function createDownloadError(code, message, { isRetryable = false } = {}) {
  return Object.assign(new Error(message), { code, isRetryable });
}

/** A size estimate can be too low, and on a full disk no edit or track point can be saved. */
export async function assertFreeSpace(fileSystem) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < RESERVED_BYTES) {
    throw createDownloadError(
      "disk_full",
      `freeBytes must be at least ${RESERVED_BYTES}, got ${freeBytes}`,
    );
  }
}

/** Resolves with the tile's size, which is 0 where the source has no tile. */
async function downloadTile(
  { apiClient, fileSystem },
  packId,
  { range: { source }, z, x, y },
  signal,
) {
  const url = `/tiles/${source.id}/${z}/${x}/${y}`;
  try {
    const bytes = new Uint8Array(
      await apiClient.request({
        method: "get",
        url,
        responseType: "arraybuffer",
        timeout: TILE_TIMEOUT_MS,
        signal,
      }),
    );
    // A captive portal answers every request with its sign-in page and status 200.
    if (!IMAGE_SIGNATURES.includes(bytes.subarray(0, 2).join())) {
      throw createDownloadError(
        "network_error",
        `${url} did not answer with an image`,
        { isRetryable: true },
      );
    }

    await fileSystem.writeBytes(
      `${getPackPath(packId, source.id)}/${z}/${x}/${y}`,
      bytes,
    );
    return bytes.length;
  } catch (error) {
    if (error.code === "tile_not_found") return 0;
    throw error;
  }
}

/**
 * Downloads a pack's remaining tiles. `onProgress` gets `{ nextTileIndex, sizeBytes }` only after a
 * whole batch is stored, so an interrupted batch, and any file that it truncated, is fetched again.
 */
export async function downloadTiles(
  dependencies,
  pack,
  { signal, onProgress },
) {
  const ranges = listPackRanges(pack);
  const tileCount = countTiles(ranges);
  let { nextTileIndex, sizeBytes } = pack;

  while (nextTileIndex < tileCount) {
    await assertFreeSpace(dependencies.fileSystem);

    const tiles = Array.from(
      { length: Math.min(BATCH_SIZE, tileCount - nextTileIndex) },
      (_, index) => getTileAtIndex(ranges, nextTileIndex + index),
    );
    // Waiting for all of them means that no write is still running when a pack is deleted.
    const results = await Promise.allSettled(
      tiles.map((tile) => downloadTile(dependencies, pack.id, tile, signal)),
    );
    const failure = results.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;

    nextTileIndex += tiles.length;
    sizeBytes = results.reduce((sum, { value }) => sum + value, sizeBytes);
    onProgress({ nextTileIndex, sizeBytes });
  }

  if (
    !(await dependencies.fileSystem.hasPath(
      getPackPath(pack.id, pack.sources[0].id),
    ))
  ) {
    throw createDownloadError(
      "no_tiles",
      `source ${pack.sources[0].id} has no tile within ${pack.bounds}`,
    );
  }
}
