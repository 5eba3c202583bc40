import { describeExportFile } from "@flankline/core/format-catalog";
import {
  buildPhotoReport,
  PHOTO_REPORT_CSS,
  writePhotoZip,
} from "@flankline/core/photo-export";
import { FONT_FILE_URLS } from "../../ui/index.js";

// The server stores only these three types, which differ in their first byte.
const EXTENSIONS_BY_FIRST_BYTE = { 0xff: "jpg", 0x89: "png", 0x52: "webp" };

async function fetchImage({ apiClient, mapId }, photo) {
  if (!photo.isUploaded) return null;

  const bytes = await apiClient.downloadPhoto(mapId, photo.id);
  return { bytes, extension: EXTENSIONS_BY_FIRST_BYTE[bytes[0]] };
}

/** Exports photos as a ZIP archive with an index. */
export async function exportPhotoZip(request, jobOptions) {
  const { title, photos, items, gridSystem } = request;
  const parts = [];
  const { warnings } = await writePhotoZip({
    photos,
    items,
    gridSystem,
    loadImage: (photo) => fetchImage(request, photo),
    writeChunk: (chunk) => parts.push(new Blob([chunk])),
    ...jobOptions,
  });
  return {
    ...describeExportFile("photoZip", title),
    bytes: new Blob(parts),
    warnings,
  };
}

/** The Content-Security-Policy forbids a <style> element, but not a constructed style sheet. */
async function openPrintDialog({ title, bodyHtml, onClose }) {
  const frame = document.body.appendChild(
    Object.assign(document.createElement("iframe"), {
      title,
      className: "visually-hidden",
    }),
  );
  const { contentWindow, contentDocument } = frame;

  contentDocument.title = title;
  contentDocument.adoptedStyleSheets = [
    await new contentWindow.CSSStyleSheet().replace(PHOTO_REPORT_CSS),
  ];
  contentDocument.body.innerHTML = bodyHtml;
  for (const [weight, url] of Object.entries(FONT_FILE_URLS)) {
    contentDocument.fonts.add(
      await new contentWindow.FontFace("Rubik", `url("${url}")`, {
        weight,
      }).load(),
    );
  }
  await Promise.allSettled(
    [...contentDocument.images].map((image) => image.decode()),
  );

  contentWindow.addEventListener("afterprint", () => {
    onClose();
    // Removing the frame during its own event would abort the print job.
    setTimeout(() => frame.remove(), 0);
  });
  contentWindow.print();
}

/** Opens the photo report in the browser's print dialog, from which it is saved as a PDF. */
export async function printPhotoReport(request, jobOptions) {
  const { title, photos, items, gridSystem } = request;
  const imageUrls = [];
  const releaseImages = () =>
    imageUrls.forEach((url) => URL.revokeObjectURL(url));

  async function loadImageUrl(photo) {
    const image = await fetchImage(request, photo);
    if (!image) return null;

    imageUrls.push(URL.createObjectURL(new Blob([image.bytes])));
    return imageUrls.at(-1);
  }

  try {
    const { bodyHtml, warnings } = await buildPhotoReport({
      title,
      photos,
      items,
      gridSystem,
      loadImageUrl,
      timeMs: Date.now(),
      ...jobOptions,
    });
    await openPrintDialog({ title, bodyHtml, onClose: releaseImages });
    return { warnings };
  } catch (error) {
    releaseImages();
    throw error;
  }
}
