// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_BYTES_PER_CHARACTER = 3;
const EDIT_ENVELOPE_BYTES = 1_000;

/**
 * Returns the longest prefix of the queue that fits one request. It ends before an entity's second
 * edit, whose base version is not confirmed yet, and always holds the first edit.
 *
 * @param {import("./apply-edit.js").Edit[]} edits In any order.
 * @param {{ maxEditCount: number, maxBytes: number }} limits
 */
export function selectEditBatch(edits, { maxEditCount, maxBytes }) {
  const queue = [...edits].sort(
    (first, second) => first.queueIndex - second.queueIndex,
  );
  const batchByEntityId = new Map();
  let sizeBytes = 0;

  for (const edit of queue.slice(0, maxEditCount)) {
    sizeBytes +=
      EDIT_ENVELOPE_BYTES +
      MAX_BYTES_PER_CHARACTER * JSON.stringify(edit.payload).length;
    const isFull = sizeBytes > maxBytes && batchByEntityId.size > 0;
    if (isFull || batchByEntityId.has(edit.entityId)) break;
    batchByEntityId.set(edit.entityId, edit);
  }
  return [...batchByEntityId.values()];
}
