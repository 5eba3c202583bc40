import JSZip from "jszip";
import { collectZipStream } from "../collect-zip-stream.js";

// The fastest level. Higher ones save little on this data and take twice as long on a phone.
const COMPRESSION_OPTIONS = { level: 1 };

/**
 * Writes a ZIP archive.
 *
 * @param {{ path: string, content: Uint8Array | string }[]} entries
 * @param {{ isCompressed?: boolean, task: import("../../tasks/create-task.js").Task }} options
 */
export function writeZip(entries, { isCompressed = true, task }) {
  const zip = new JSZip();
  for (const { path, content } of entries)
    zip.file(path, content, { createFolders: false });

  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: isCompressed ? "DEFLATE" : "STORE",
    compressionOptions: COMPRESSION_OPTIONS,
    // Streaming lets a large entry be paused, but Java's ZIP reader refuses a stored entry that is streamed.
    streamFiles: isCompressed,
  });
  return collectZipStream(stream, { task });
}
