import { createFakeCamera } from "./camera.js";
import { createFakeMultipart } from "./multipart.js";
import { readPickerExif } from "./picker-exif.js";

/** A JPEG's start and end markers, which is all that the fake image manipulator checks. */
export const EMPTY_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function createFakePhotoLibrary({ simulator, fileSystem }) {
  const queuedPhotos = [];

  function takeQueuedPhotos(readExif) {
    return Promise.all(
      queuedPhotos
        .splice(0)
        .map(
          async ({ name = "photo.jpg", bytes = EMPTY_JPEG_BYTES, exif }) => ({
            uri: await fileSystem.addExternalFile(name, bytes),
            exif: readExif(bytes, exif),
          }),
        ),
    );
  }

  return {
    pickPhotos: () =>
      takeQueuedPhotos(
        (bytes, exif) =>
          exif ?? readPickerExif(bytes, simulator.getState().platform),
      ),
    pickPhotoFiles: () => takeQueuedPhotos(() => null),

    /** @param {{ name?: string, bytes?: Uint8Array, exif?: object }[]} photos The next picker's result. */
    queuePhotos: (photos) => void queuedPhotos.push(...photos),
  };
}

/** Returns the camera and photo services for Jest. */
export function createFakePhotoServices({ simulator, fileSystem }) {
  async function resizeImage(uri, maxEdgePx) {
    const bytes = await fileSystem.readBytes(uri);
    if (bytes[0] !== EMPTY_JPEG_BYTES[0])
      throw new Error(`image at uri ${uri} could not be decoded`);
    return { bytes, width: maxEdgePx, height: maxEdgePx * 0.75 };
  }

  return {
    camera: createFakeCamera({
      simulator,
      capturePhoto: () =>
        fileSystem.addExternalFile("camera.jpg", EMPTY_JPEG_BYTES),
    }),
    imageManipulator: { resizeImage },
    multipart: createFakeMultipart({ fileSystem }),
    photoLibrary: createFakePhotoLibrary({ simulator, fileSystem }),
  };
}
