import JSZip from "jszip";
import { concatenateBytes } from "../concatenate-bytes.js";

// The fastest level. Higher ones save little on this data and take twice as long on a phone.
const COMPRESSION_OPTIONS = { level: 1 };

/**
 * JSZip schedules its blocks with `setImmediate`, which in React Native does not let the interface
 * draw, so the stream is paused whenever `task` must yield.
 */
function collectStream(stream, task) {
  const chunks = [];
  let isPaused = false;

  async function receiveChunk(chunk, { percent }) {
    chunks.push(chunk);
    if (isPaused || !task.isYieldDue()) return;

    isPaused = true;
    stream.pause();
    await task.reportProgress(percent / 100);
    isPaused = false;
    stream.resume();
  }

  return new Promise((resolve, reject) => {
    function stopWithError(error) {
      stream.pause();
      reject(error);
    }
    stream.on("data", (chunk, metadata) =>
      receiveChunk(chunk, metadata).catch(stopWithError),
    );
    stream.on("error", stopWithError);
    stream.on("end", () => resolve(concatenateBytes(chunks)));
    stream.resume();
  });
}

/**
 * Writes a compressed ZIP archive to memory.
 *
 * @param {import("./write-zip.js").ZipFile[]} entries
 * @param {import("../../tasks/create-task.js").Task} task
 */
export function writeCompressedZip(entries, task) {
  const zip = new JSZip();
  for (const { path, content } of entries)
    zip.file(path, content, { createFolders: false });

  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: COMPRESSION_OPTIONS,
    // Streaming lets a large entry be paused.
    streamFiles: true,
  });
  return collectStream(stream, task);
}
