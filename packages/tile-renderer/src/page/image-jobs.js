import { createCanvasContext, encodeCanvas } from "../encode-canvas.js";
import { decodeBase64 } from "./base64.js";

async function loadImage(blob) {
  const image = new Image();
  image.src = URL.createObjectURL(blob);
  try {
    // `image.decode()` waits for a frame, which a covered WebView may never draw.
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () =>
        reject(new Error(`image of ${blob.size} bytes could not be decoded`));
    });
    return image;
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

/** Draws SVG text as a PNG. An SVG loaded as an image runs no script and makes no request. */
export async function rasterizeSvg({ svg, widthPx, heightPx }) {
  const image = await loadImage(new Blob([svg], { type: "image/svg+xml" }));

  const context = createCanvasContext(widthPx, heightPx);
  context.drawImage(image, 0, 0, widthPx, heightPx);
  return { base64: await encodeCanvas(context.canvas, "image/png") };
}

/** Re-encodes a PNG, JPEG or WebP image as `mimeType`, optionally cropped and resized. */
export async function transcodeImage({
  base64,
  mimeType,
  crop,
  widthPx,
  heightPx,
}) {
  const image = await loadImage(new Blob([decodeBase64(base64)]));
  const { x, y, width, height } = crop ?? {
    x: 0,
    y: 0,
    width: image.width,
    height: image.height,
  };

  const context = createCanvasContext(widthPx ?? width, heightPx ?? height);
  const { canvas } = context;
  if (mimeType === "image/jpeg") {
    // JPEG would turn transparent pixels black.
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  context.drawImage(
    image,
    x,
    y,
    width,
    height,
    0,
    0,
    canvas.width,
    canvas.height,
  );
  return { base64: await encodeCanvas(canvas, mimeType) };
}
