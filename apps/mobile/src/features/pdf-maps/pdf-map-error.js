/** Left free by imports and conversions, so that edits, tracks and photos can still be saved. */
const RESERVED_BYTES = 50e6;

/** The codes that have their own explanation in `failure-strings.js`. */
const FAILURE_CODES = new Set([
  "not_georeferenced",
  "not_pdf",
  "truncated",
  "damaged",
  "password_required",
  "unsupported_projection",
  "unknown_datum",
  "invalid_georeferencing",
  "file_too_large",
  "too_many_pages",
  "disk_full",
  "render_timeout",
  "out_of_memory",
  "webassembly_unavailable",
  "file_unreadable",
  "link_invalid",
  "link_offline",
  "link_refused",
  "link_failed",
  "link_not_pdf",
]);

/** A failure of an import or conversion, with a stable `code`. */
export class PdfMapError extends Error {
  constructor(code, message, details) {
    super(message);
    Object.assign(this, { name: "PdfMapError", code }, details);
  }
}

/** @throws {PdfMapError} `disk_full`, with the `missingBytes` to free. */
export async function assertFreeSpace(fileSystem, requiredBytes) {
  const freeBytes = await fileSystem.getFreeBytes();
  const missingBytes = requiredBytes + RESERVED_BYTES - freeBytes;
  if (missingBytes <= 0) return;

  throw new PdfMapError(
    "disk_full",
    `requiredBytes is ${requiredBytes}, but freeBytes is ${freeBytes}`,
    { missingBytes },
  );
}

/**
 * Returns what the failure screens need from an error. An error with no explanation is reported.
 *
 * @returns {{ code: string, crsName?: string, missingBytes?: number }}
 */
export function convertErrorToFailure(error, errorReporter) {
  // The OS ends the WebView's process when it uses too much memory.
  const code =
    error.code === "renderer_terminated" ? "out_of_memory" : error.code;
  if (!FAILURE_CODES.has(code)) {
    errorReporter.reportError(error);
    return { code: "render_failed" };
  }
  return {
    code,
    crsName: error.crsName,
    missingBytes: error.missingBytes ?? RESERVED_BYTES,
  };
}
