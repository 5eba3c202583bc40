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
// The report is one string, so the images of a long one are made smaller to keep it near 25 MB.
const MAX_IMAGE_EDGE_PX = 1000;
const MAX_FULL_SIZE_PHOTO_COUNT = 120;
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

/** @type {import("./write-export.js").Writer} */
export async function writePhotoReport(
  services,
  { title, photos, items, gridSystem, units },
  path,
  { signal, onProgress },
) {
  const { fileSystem, imageManipulator, printer, clock } = services;
  const edgePx = Math.round(
    MAX_IMAGE_EDGE_PX *
      Math.min(1, Math.sqrt(MAX_FULL_SIZE_PHOTO_COUNT / photos.length)),
  );

  async function loadImageUrl(photo) {
    const image = await readPhotoImage(services, photo, "display");
    if (!image) return null;

    // Native image loaders cache by URI, so each photo needs a path of its own.
    const imagePath = `temporary/report-images/${photo.id}.jpg`;
    await fileSystem.writeBytes(imagePath, image.bytes);
    const { bytes } = await imageManipulator.resizeImage(
      fileSystem.getUri(imagePath),
      edgePx,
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
