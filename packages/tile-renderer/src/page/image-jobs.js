import { decodeBase64 } from "./base64.js";
import { drawAndEncode, fillWhite } from "./canvas.js";
import { encodeMaskedTile } from "./masked-tile.js";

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
    // JPEG would turn transparent pixels black.
    if (mimeType === "image/jpeg") fillWhite(context);
    context.drawImage(image, x, y, width, height, 0, 0, widthPx, heightPx);
  }

  return { base64: drawAndEncode({ widthPx, heightPx, mimeType }, drawImage) };
}

/** Crops a stored tile to `region`. */
export async function cropTile({ base64, region }) {
  const image = await loadImage(new Blob([decodeBase64(base64)]));
  return { base64: encodeMaskedTile(image, region) };
}
