const JPEG_QUALITY = 0.85;

/** Creates a context that stays in main memory, since its pixels are only written and encoded. */
export function createCanvasContext(width, height) {
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  return canvas.getContext("2d", { willReadFrequently: true });
}

/** Replaces the content of a context with RGBA `pixels` of the same size. */
export function putPixels(context, pixels) {
  const imageData = new ImageData(
    new Uint8ClampedArray(pixels.buffer),
    context.canvas.width,
  );
  context.putImageData(imageData, 0, 0);
}

/**
 * Encodes on the page, because a Worker can only encode to a Blob, which is copied through another process.
 *
 * @param {"image/jpeg" | "image/png"} mimeType
 * @returns {string} The image file, as base64.
 */
export function encodeCanvas(canvas, mimeType) {
  const dataUrl = canvas.toDataURL(mimeType, JPEG_QUALITY);
  const prefix = `data:${mimeType};base64,`;
  if (!dataUrl.startsWith(prefix)) {
    throw new Error(
      `a ${canvas.width} by ${canvas.height} canvas could not be encoded as ${mimeType}`,
    );
  }
  return dataUrl.slice(prefix.length);
}

/** Draws one image and encodes it. iOS limits total canvas memory, so the canvas is emptied afterwards. */
export function drawAndEncode({ widthPx, heightPx, mimeType }, draw) {
  const context = createCanvasContext(widthPx, heightPx);
  try {
    draw(context);
    return encodeCanvas(context.canvas, mimeType);
  } finally {
    context.canvas.width = 0;
  }
}
