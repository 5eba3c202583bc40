import { describeExportFile } from "@flankline/core/format-catalog";
import { exportMapItems } from "@flankline/core/formats";
import { writeItemMbtiles } from "@flankline/core/mbtiles";
import initializeSqlJs from "sql.js/dist/sql-wasm.js";
import sqliteWasmUrl from "sql.js/dist/sql-wasm.wasm?url";
import { buildSvgUrl } from "../../ui/index.js";

async function rasterizeSvg({ svg, widthPx, heightPx }) {
  const image = new Image();
  image.src = buildSvgUrl(svg);
  await image.decode();

  // `convertToBlob` reads the pixels back, which is slow from a GPU canvas.
  const context = new OffscreenCanvas(widthPx, heightPx).getContext("2d", {
    willReadFrequently: true,
  });
  context.drawImage(image, 0, 0, widthPx, heightPx);
  const blob = await context.canvas.convertToBlob({ type: "image/png" });
  return new Uint8Array(await blob.arrayBuffer());
}

/** The live map does not keep track chunks, so they are read again when a line needs its times. */
async function fetchTrackChunks({ apiClient, mapId, items }) {
  const trackChunks = [];
  let page = { cursor: 0, hasMore: items.some((item) => item.trackId) };

  while (page.hasMore) {
    page = await apiClient.getChanges(mapId, page.cursor);
    trackChunks.push(
      ...page.changes.filter(
        ({ entity, deleted }) => entity === "trackChunk" && !deleted,
      ),
    );
  }
  return trackChunks;
}

/** Exports items to KML, KMZ, GPX, GeoJSON or Shapefile. */
export async function exportVectorFile(request, jobOptions) {
  const { formatId, title, items } = request;
  const trackChunks = await fetchTrackChunks(request);
  return exportMapItems({
    format: formatId,
    mapName: title,
    items,
    trackChunks,
    rasterizeSvg,
    ...jobOptions,
  });
}

/** Exports items as an MBTiles overlay. */
export async function exportItemTiles({ title, items }, jobOptions) {
  const { Database } = await initializeSqlJs({
    locateFile: () => sqliteWasmUrl,
  });
  const database = new Database();
  try {
    await writeItemMbtiles({
      database,
      name: title,
      items,
      rasterizeSvg,
      ...jobOptions,
    });
    return {
      ...describeExportFile("mbtiles", title),
      bytes: database.export(),
      warnings: [],
    };
  } finally {
    database.close();
  }
}
