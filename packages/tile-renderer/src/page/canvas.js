import { PIXEL_SIZE_BYTES } from "../protocol.js";

const JPEG_QUALITY = 0.85;

/** Creates a context that stays in main memory, since its pixels are encoded and never displayed. */
export function createCanvasContext(width, height, { isOpaque = false } = {}) {
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  return canvas.getContext("2d", {
    alpha: !isOpaque,
    willReadFrequently: true,
  });
}

/** Fills a whole canvas with white, the colour of paper. */
export function fillWhite(context) {
  context.fillStyle = "white";
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

/** Copies an image from the Worker to the top left of a canvas. */
export function putImage(context, { buffer, widthPx, heightPx }) {
  const bytes = new Uint8ClampedArray(
    buffer,
    0,
    widthPx * heightPx * PIXEL_SIZE_BYTES,
  );
  context.putImageData(new ImageData(bytes, widthPx), 0, 0);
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
