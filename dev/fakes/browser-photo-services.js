import { showPhotoDialog } from "./browser-photo-dialog.js";
import { createFakeCamera } from "./camera.js";
import { createFakeMultipart } from "./multipart.js";
import { readPickerExif } from "./picker-exif.js";

const SAMPLE_FILE_NAMES = [
  "photo-smoke-column.jpg",
  "photo-south-flank.jpg",
  "photo-ridge-road.jpg",
  "photo-no-gps.jpg",
];

/** Unlike a phone, Chromium cannot decode HEIC. */
async function resizeImageBytes(bytes, maxEdgePx) {
  const image = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((length) =>
    Math.ceil(length * scale),
  );

  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  canvas
    .getContext("2d", { willReadFrequently: true })
    .drawImage(image, 0, 0, width, height);
  const response = await fetch(canvas.toDataURL("image/jpeg", 0.8));
  return { bytes: new Uint8Array(await response.arrayBuffer()), width, height };
}

/**
 * Returns the preview's camera and photo services.
 *
 * @param {{ describeSample: (name: string) => { name: string, url: string } }} options
 */
export function createBrowserPhotoServices({
  simulator,
  fileSystem,
  describeSample,
}) {
  const samples = SAMPLE_FILE_NAMES.map(describeSample);
  const sceneUri = samples[0].url;

  async function describePhoto(uri) {
    return {
      uri,
      exif: readPickerExif(
        await fileSystem.readBytes(uri),
        simulator.getState().platform,
      ),
    };
  }

  return {
    camera: createFakeCamera({
      simulator,
      sceneUri,
      capturePhoto: async () => sceneUri,
    }),
    imageManipulator: {
      resizeImage: async (uri, maxEdgePx) =>
        resizeImageBytes(await fileSystem.readBytes(uri), maxEdgePx),
    },
    multipart: createFakeMultipart({ fileSystem }),
    photoLibrary: {
      pickPhotos: async () =>
        Promise.all((await showPhotoDialog(samples)).map(describePhoto)),
      pickPhotoFiles: async () =>
        (await showPhotoDialog(samples)).map((uri) => ({ uri, exif: null })),
    },
  };
}
