import { decodeBase64 } from "./base64.js";
import { drawAndEncode } from "./canvas.js";

/** `image.decode()` waits for a frame, which a covered WebView may never draw. */
async function loadImage(blob) {
  const image = new Image();
  image.src = URL.createObjectURL(blob);
  try {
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

  const base64 = drawAndEncode(
    { widthPx, heightPx, mimeType: "image/png" },
    (context) => context.drawImage(image, 0, 0, widthPx, heightPx),
  );
  return { base64 };
}

/** Re-encodes a PNG, JPEG or WebP image as `mimeType`, optionally cropped and resized. */
export async function transcodeImage({ base64, mimeType, crop, ...size }) {
  const image = await loadImage(new Blob([decodeBase64(base64)]));
  const {
    x = 0,
    y = 0,
    width = image.width,
    height = image.height,
  } = crop ?? {};
  const { widthPx = width, heightPx = height } = size;

  function drawImage(context) {
    if (mimeType === "image/jpeg") {
      // JPEG would turn transparent pixels black.
      context.fillStyle = "white";
      context.fillRect(0, 0, widthPx, heightPx);
    }
    context.drawImage(image, x, y, width, height, 0, 0, widthPx, heightPx);
  }

  return { base64: drawAndEncode({ widthPx, heightPx, mimeType }, drawImage) };
}
