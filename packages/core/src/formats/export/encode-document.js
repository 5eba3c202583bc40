import { createChunkEncoder } from "../chunk-encoder.js";
import { concatenateBytes } from "../concatenate-bytes.js";

const CHUNK_LENGTH = 32_768;

/**
 * Encodes a text document as UTF-8 in chunks, so that its whole text is never in memory at once.
 *
 * @template T
 * @param {{ header: string, values: T[], formatValue: (value: T, index: number) => string, footer: string, task: object }} options
 */
export async function encodeDocument({
  header,
  values,
  formatValue,
  footer,
  task,
}) {
  const encodeChunk = createChunkEncoder();
  const chunks = [];
  let pendingText = header;

  await task.forEach(values, (value, index) => {
    pendingText += formatValue(value, index);
    if (pendingText.length < CHUNK_LENGTH) return;

    chunks.push(encodeChunk(pendingText));
    pendingText = "";
  });

  return concatenateBytes([...chunks, encodeChunk(pendingText + footer)]);
}
