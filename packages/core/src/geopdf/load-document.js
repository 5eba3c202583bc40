import { ParseSpeeds, PDFDocument } from "@cantoo/pdf-lib";
import { GeoPdfError } from "./geopdf-error.js";

export const MAX_PDF_SIZE_BYTES = 250 * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 200;

const MARKER_SEARCH_LENGTH_BYTES = 1024;

function findLastMarker(bytes, marker) {
  const codes = [...marker].map((character) => character.charCodeAt(0));
  for (let offset = bytes.length - codes.length; offset >= 0; offset--) {
    if (bytes[offset] !== codes[0]) continue;
    if (codes.every((code, index) => bytes[offset + index] === code))
      return offset;
  }
  return -1;
}

function hasMarkerNear(bytes, offset, marker) {
  return (
    findLastMarker(
      bytes.subarray(offset, offset + MARKER_SEARCH_LENGTH_BYTES),
      marker,
    ) >= 0
  );
}

/** A linearised or updated PDF has an earlier `%%EOF`, so no object may follow the last one. */
function isTruncated(bytes) {
  const endOffset = findLastMarker(bytes, "%%EOF");
  return endOffset < 0 || hasMarkerNear(bytes, endOffset, " obj");
}

/** @throws {GeoPdfError} If `sizeBytes` is over the limit. */
export function assertPdfSize(sizeBytes) {
  if (sizeBytes <= MAX_PDF_SIZE_BYTES) return;
  throw new GeoPdfError(
    "file_too_large",
    `sizeBytes must be at most ${MAX_PDF_SIZE_BYTES}, got ${sizeBytes}`,
  );
}

async function parseDocument(bytes, password) {
  try {
    const pdfDocument = await PDFDocument.load(bytes, {
      password,
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Fastest,
    });
    return { pdfDocument, pdfPages: pdfDocument.getPages() };
  } catch (cause) {
    const code = /password/i.test(cause.message)
      ? "password_required"
      : "damaged";
    throw new GeoPdfError(
      code,
      `the PDF could not be parsed: ${cause.message}`,
      { cause },
    );
  }
}

/**
 * Parses a PDF with pdf-lib, after the checks that need no parsing.
 *
 * @param {Uint8Array} bytes
 * @param {string} [password] The default opens files that have only an owner password.
 * @throws {GeoPdfError}
 */
export async function loadDocument(bytes, password = "") {
  assertPdfSize(bytes.length);
  if (!hasMarkerNear(bytes, 0, "%PDF-"))
    throw new GeoPdfError("not_pdf", "bytes has no %PDF- header");
  if (isTruncated(bytes))
    throw new GeoPdfError("truncated", "bytes does not end with %%EOF");

  const { pdfDocument, pdfPages } = await parseDocument(bytes, password);
  if (pdfPages.length === 0)
    throw new GeoPdfError("damaged", "the PDF has no pages");
  if (pdfPages.length > MAX_PDF_PAGE_COUNT) {
    throw new GeoPdfError(
      "too_many_pages",
      `page count must be at most ${MAX_PDF_PAGE_COUNT}, got ${pdfPages.length}`,
    );
  }
  return { pdfDocument, pdfPages };
}
