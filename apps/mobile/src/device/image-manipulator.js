import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(image) {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, width, height };
}

/** Decodes any image that the platform can, HEIC included. */
export const imageManipulator = {
  /**
   * Makes an upright JPEG with no EXIF. An image is never enlarged.
   *
   * @returns {Promise<{ bytes: Uint8Array, width: number, height: number }>}
   */
  async resizeImage(uri, maxEdgePx) {
    // A decoded photo holds about 50 MB that the garbage collector cannot see, so it is released.
    const original = await renderImage(uri);
    let resized;
    try {
      const scale = Math.min(
        1,
        maxEdgePx / Math.max(original.width, original.height),
      );
      resized = await renderImage(original, {
        width: Math.ceil(original.width * scale),
      });
      return await encodeImage(resized);
    } finally {
      resized?.release();
      original.release();
    }
  },
};
