/**
 * Messages between the app and the renderer page are JSON text.
 *
 * App to page:
 * - `{ type: "start", jobId, jobName, parameters }`
 * - `{ type: "acknowledge", jobId }`: the job's last output has been handled.
 * - `{ type: "cancel", jobId }`
 *
 * Page to app:
 * - `{ type: "ready" }`
 * - `{ type: "heartbeat", jobId }`: a render call has finished.
 * - `{ type: "output", jobId, output }`: no other output or result follows until it is acknowledged.
 * - `{ type: "result", jobId, result }`
 * - `{ type: "error", jobId, error: { code, message, crsName } }`
 */

/** @typedef {{ sizeBytes: number, chunkUrls: string[], password?: string }} PdfSource */

/** WebKit ignores `Range` on file URLs, so a PDF is read as separate files of this size. */
export const PDF_CHUNK_SIZE_BYTES = 1024 * 1024;

/** The width and height of every tile image. */
export const TILE_SIZE_PX = 512;

/** Images pass from the Worker to the page as RGBA. */
export const PIXEL_SIZE_BYTES = 4;

/** A job failure with a stable `code`. docs/GEOPDF.md lists the codes. */
export class RendererError extends Error {
  constructor(code, message, { crsName } = {}) {
    super(message);
    this.name = "RendererError";
    this.code = code;
    this.crsName = crsName;
  }
}

const ALLOCATION_FAILURE_PATTERN = /out of memory|allocation failed|\bOOM\b/i;

/** Converts anything that a job throws to the `error` field of a message. */
export function serializeError(error) {
  const message = String(error?.message ?? error);
  if (typeof error?.code === "string") {
    return { code: error.code, message, crsName: error.crsName };
  }

  const isAllocationFailure = ALLOCATION_FAILURE_PATTERN.test(message);
  return {
    code: isAllocationFailure ? "out_of_memory" : "render_failed",
    message,
  };
}
