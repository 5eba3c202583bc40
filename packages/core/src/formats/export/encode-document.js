import { concatenateBytes } from "../concatenate-bytes.js";

const CHUNK_LENGTH = 32_768;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** `encode` reads its text twice, first to measure it. Encoding into a reused buffer reads it once. */
function createChunkEncoder() {
  const encoder = new TextEncoder();
  let buffer = new Uint8Array();

  return function encodeChunk(text) {
    const maxBytes = text.length * MAX_BYTES_PER_CODE_UNIT;
    if (buffer.length < maxBytes) buffer = new Uint8Array(maxBytes);
    return buffer.slice(0, encoder.encodeInto(text, buffer).written);
  };
}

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
