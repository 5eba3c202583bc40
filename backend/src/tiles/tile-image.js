import sharp from "sharp";

const RASTER_FORMATS = new Set(["jpeg", "png", "webp"]);

/** Returns the media type of JPEG, PNG or WebP bytes, and throws for anything else. */
export async function detectImageType(bytes) {
  const { format } = await sharp(bytes).metadata();
  if (!RASTER_FORMATS.has(format)) {
    throw new TypeError(
      `image format must be jpeg, png or webp, got ${format}`,
    );
  }
  return `image/${format}`;
}

/** Returns the part of an ancestor tile's image that `tile` covers, at full size. */
export async function enlargeAncestorImage(ancestorBytes, ancestorZoom, tile) {
  const image = sharp(ancestorBytes);
  const { width } = await image.metadata();
  const scale = 2 ** (tile.z - ancestorZoom);
  const regionSizePx = width / scale;

  return image
    .extract({
      left: Math.floor((tile.x % scale) * regionSizePx),
      top: Math.floor((tile.y % scale) * regionSizePx),
      width: Math.ceil(regionSizePx),
      height: Math.ceil(regionSizePx),
    })
    .resize(width, width)
    .toBuffer();
}

/** Returns an image as a PNG whose alpha is multiplied by `opacity`. */
export function applyOpacity(bytes, opacity) {
  const background = { r: 0, g: 0, b: 0, alpha: opacity };
  const mask = { create: { width: 1, height: 1, channels: 4, background } };
  return sharp(bytes)
    .ensureAlpha()
    .composite([{ input: mask, tile: true, blend: "dest-in" }])
    .png()
    .toBuffer();
}
