import { fromBase64 } from "@exodus/bytes/base64.js";
import { exportMapItems } from "@flankline/core/formats";
import { writeItemMbtiles } from "@flankline/core/mbtiles";
import { getMapData } from "../../map-data/index.js";
import { getTileRenderer } from "../../tile-renderer/index.js";

/** Calls `job(rasterizeSvg)`, keeping the renderer's WebView mounted until it settles. */
function runWithRasterizer(services, signal, job) {
  return getTileRenderer(services).runJob((client) =>
    job(async (image) => {
      const { base64 } = await client.rasterizeSvg(image, { signal });
      return fromBase64(base64);
    }),
  );
}

/** @type {import("./write-export.js").Writer} */
export async function writeVectorFile(
  services,
  { formatId, mapId, title, items },
  path,
  options,
) {
  const trackChunks = await getMapData(services).listTrackChunks(mapId);
  const { bytes, warnings } = await exportMapItems({
    format: formatId,
    mapName: title,
    items,
    trackChunks,
    ...options,
  });

  await services.fileSystem.writeBytes(path, bytes);
  return warnings;
}

/** @type {import("./write-export.js").Writer} */
export function writeKmz(services, request, path, jobOptions) {
  return runWithRasterizer(services, jobOptions.signal, (rasterizeSvg) =>
    writeVectorFile(services, request, path, { ...jobOptions, rasterizeSvg }),
  );
}

/** @type {import("./write-export.js").Writer} */
export async function writeItemTiles(
  services,
  { title, items },
  path,
  jobOptions,
) {
  const database = await services.databaseFiles.createDatabaseFile(path);
  try {
    await runWithRasterizer(services, jobOptions.signal, (rasterizeSvg) =>
      writeItemMbtiles({
        database,
        name: title,
        items,
        rasterizeSvg,
        ...jobOptions,
      }),
    );
    return [];
  } finally {
    await database.close();
  }
}
