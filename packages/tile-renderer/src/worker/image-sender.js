import { PIXEL_SIZE_BYTES } from "../protocol.js";

/** Enough for the page to keep encoding while the Worker renders a strip. */
const BUFFER_COUNT = 4;

/** Passes images to the page, in a fixed number of buffers that the page returns. */
export function createImageSender() {
  const freeBuffers = Array.from(
    { length: BUFFER_COUNT },
    () => new ArrayBuffer(0),
  );
  let onRelease;

  async function acquireBuffer(sizeBytes) {
    if (freeBuffers.length === 0) {
      await new Promise((resolve) => {
        onRelease = resolve;
      });
    }
    const buffer = freeBuffers.pop();
    return buffer.byteLength >= sizeBytes ? buffer : new ArrayBuffer(sizeBytes);
  }

  return {
    /**
     * Sends the fields of `image` with a `buffer` of its pixels. Await it before sending the next.
     *
     * @param {{ widthPx: number, heightPx: number }} image
     * @param {(pixels: Int32Array) => void} writePixels
     */
    async sendImage(image, writePixels) {
      const buffer = await acquireBuffer(
        image.widthPx * image.heightPx * PIXEL_SIZE_BYTES,
      );
      writePixels(new Int32Array(buffer));
      self.postMessage({ type: "image", image: { ...image, buffer } }, [
        buffer,
      ]);
    },

    releaseBuffer(buffer) {
      freeBuffers.push(buffer);
      onRelease?.();
    },
  };
}
