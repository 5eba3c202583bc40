import { toBase64 } from "@exodus/bytes/base64.js";
import {
  buildPhotoReport,
  PHOTO_REPORT_CSS,
  writePhotoZip,
} from "@flankline/core/photo-export";
import { FONT_ASSETS } from "../../../ui/index.js";
import { readPhotoImage } from "../../photos/index.js";

const A4_PAGE = { widthPt: 595, heightPt: 842 };
const LETTER_PAGE = { widthPt: 612, heightPt: 792 };
const FONT_WEIGHTS = [400, 500, 600];
// The report is one string, with its images in base64. Android cannot print one above 15.5 MB.
const MAX_TOTAL_IMAGE_BYTES = { android: 9_500_000, ios: 19_000_000 };
const MAX_IMAGE_EDGE_PX = 1000;
const MIN_IMAGE_EDGE_PX = 100;
// A JPEG's size falls more slowly than its pixel count.
const EDGE_REDUCTION_FACTOR = 0.93;
const HTML_PROGRESS_FRACTION = 0.9;
// An export must leave room for the database, or the user's next edit could not be saved.
const RESERVED_BYTES = 50_000_000;

/** On iOS, appending to a full disk raises an exception that cannot be caught. */
async function appendChunk(fileSystem, path, chunk) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < chunk.length + RESERVED_BYTES) {
    throw Object.assign(
      new Error(`cannot append ${chunk.length} bytes with ${freeBytes} free`),
      { code: "disk_full" },
    );
  }
  await fileSystem.appendBytes(path, chunk);
}

/** @type {import("./write-export.js").Writer} */
export async function writePhotoArchive(
  services,
  { photos, items, gridSystem },
  path,
  jobOptions,
) {
  const { warnings } = await writePhotoZip({
    photos,
    items,
    gridSystem,
    loadImage: (photo) => readPhotoImage(services, photo, "original"),
    writeChunk: (chunk) => appendChunk(services.fileSystem, path, chunk),
    ...jobOptions,
  });
  return warnings;
}

async function formatFontFace({ assets, fileSystem }, weight) {
  const base64 = await fileSystem.readBase64(
    await assets.resolveUri(FONT_ASSETS[`Rubik${weight}`]),
  );
  return `@font-face { font-family: Rubik; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Returns a JPEG of the image at `uri`, made smaller until it is within `maxSizeBytes`. */
async function compressImage(imageManipulator, uri, maxSizeBytes) {
  let edgePx = MAX_IMAGE_EDGE_PX;
  let { bytes } = await imageManipulator.resizeImage(uri, edgePx);

  while (bytes.length > maxSizeBytes && edgePx > MIN_IMAGE_EDGE_PX) {
    const scale =
      EDGE_REDUCTION_FACTOR * Math.sqrt(maxSizeBytes / bytes.length);
    edgePx = Math.max(MIN_IMAGE_EDGE_PX, Math.floor(edgePx * scale));
    ({ bytes } = await imageManipulator.resizeImage(uri, edgePx));
  }
  return bytes;
}

/** @type {import("./write-export.js").Writer} */
export async function writePhotoReport(
  services,
  { title, photos, items, gridSystem, units },
  path,
  { signal, onProgress },
) {
  const { fileSystem, imageManipulator, printer, clock, platform } = services;
  const maxImageBytes = MAX_TOTAL_IMAGE_BYTES[platform] / photos.length;

  async function loadImageUrl(photo) {
    const image = await readPhotoImage(services, photo, "display");
    if (!image) return null;

    // Native image loaders cache by URI, so each photo needs a path of its own.
    const imagePath = `temporary/report-images/${photo.id}.jpg`;
    await fileSystem.writeBytes(imagePath, image.bytes);
    const bytes = await compressImage(
      imageManipulator,
      fileSystem.getUri(imagePath),
      maxImageBytes,
    );
    await fileSystem.deletePath(imagePath);
    return `data:image/jpeg;base64,${toBase64(bytes)}`;
  }

  const { bodyHtml, warnings } = await buildPhotoReport({
    title,
    photos,
    items,
    gridSystem,
    loadImageUrl,
    timeMs: clock.now(),
    signal,
    onProgress: (fraction) => onProgress(fraction * HTML_PROGRESS_FRACTION),
  });
  const fontFaces = await Promise.all(
    FONT_WEIGHTS.map((weight) => formatFontFace(services, weight)),
  );
  const html = `<!DOCTYPE html><html lang="en"><meta charset="utf-8"><style>${fontFaces.join("")}${PHOTO_REPORT_CSS}</style>${bodyHtml}</html>`;

  await fileSystem.copyFile(
    await printer.printToFile(html, units === "metric" ? A4_PAGE : LETTER_PAGE),
    path,
  );
  return warnings;
}
