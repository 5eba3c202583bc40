const JPEG_QUALITY = 0.85;

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Creates a context that stays in main memory, since its pixels are only written and encoded. */
export function createCanvasContext(widthPx, heightPx) {
  return new OffscreenCanvas(widthPx, heightPx).getContext("2d", {
    willReadFrequently: true,
  });
}

/**
 * @param {OffscreenCanvas} canvas
 * @param {"image/jpeg" | "image/png"} mimeType
 * @returns {Promise<string>} The image file, as base64.
 */
export async function encodeCanvas(canvas, mimeType) {
  const dataUrl = await readDataUrl(
    await canvas.convertToBlob({ type: mimeType, quality: JPEG_QUALITY }),
  );
  return dataUrl.slice(dataUrl.indexOf(",") + 1);
}
