import { buildTileUrl } from "@flankline/core/layers";

const JPEG_OPTIONS = { type: "image/jpeg", quality: 0.88 };

/** pdf-lib embeds JPEG without decoding it, and cannot embed WebP at all. */
async function convertToJpeg(blob) {
  if (blob.type === JPEG_OPTIONS.type) return blob;

  const bitmap = await createImageBitmap(blob);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
    "2d",
  );
  context.fillStyle = "white";
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.canvas.convertToBlob(JPEG_OPTIONS);
}

/** Loads a basemap tile as JPEG, or returns null, which the export reports as a missing tile. */
export async function loadJpegTile(apiClient, { sourceId, tile, signal }) {
  try {
    const blob = await apiClient.request({
      url: buildTileUrl("", sourceId, tile),
      responseType: "blob",
      signal,
    });
    return new Uint8Array(await (await convertToJpeg(blob)).arrayBuffer());
  } catch {
    return null;
  }
}
