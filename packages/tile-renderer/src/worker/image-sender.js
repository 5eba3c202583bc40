/** Enough for the page to keep encoding while the Worker renders a strip. */
const BUFFER_COUNT = 4;

/** Passes images to the page for encoding, in a fixed number of buffers that the page returns. */
export function createImageSender() {
  const freeBuffers = Array.from(
    { length: BUFFER_COUNT },
    () => new Int32Array(),
  );
  let onRelease;

  async function acquireBuffer(length) {
    if (freeBuffers.length === 0) {
      await new Promise((resolve) => {
        onRelease = resolve;
      });
    }
    const buffer = freeBuffers.pop();
    return buffer.length === length ? buffer : new Int32Array(length);
  }

  return {
    /** Sends a copy of `image.pixels` with the other fields. Await it before sending the next. */
    async sendImage(image) {
      const pixels = await acquireBuffer(image.pixels.length);
      pixels.set(image.pixels);
      self.postMessage({ type: "image", image: { ...image, pixels } }, [
        pixels.buffer,
      ]);
    },

    releasePixels(pixels) {
      freeBuffers.push(pixels);
      onRelease?.();
    },
  };
}
