import { concatenateBytes } from "./concatenate-bytes.js";

/**
 * Collects the bytes of a JSZip stream. JSZip schedules its blocks with `setImmediate`, which in
 * React Native does not let the interface draw, so the stream is paused whenever `task` must yield.
 *
 * @param {import("jszip").JSZipStreamHelper<Uint8Array>} stream
 * @param {{ task: import("../tasks/create-task.js").Task, onChunk?: (chunk: Uint8Array) => void }} options
 *   `onChunk` may throw to stop the stream.
 */
export function collectZipStream(stream, { task, onChunk }) {
  const chunks = [];
  let isPaused = false;

  async function receiveChunk(chunk, { percent }) {
    onChunk?.(chunk);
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
