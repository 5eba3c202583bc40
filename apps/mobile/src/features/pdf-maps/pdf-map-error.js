import { FAILURE_STRINGS } from "./failure-strings.js";

/** Left free by imports and conversions, so that edits, tracks and photos can still be saved. */
const RESERVED_BYTES = 50e6;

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
  if (code === "render_failed" || !(code in FAILURE_STRINGS)) {
    errorReporter.reportError(error);
    return { code: "render_failed" };
  }
  return {
    code,
    crsName: error.crsName,
    missingBytes: error.missingBytes ?? RESERVED_BYTES,
  };
}
