// The server's answers to deleting an item that was never created, and one that has changed since.
const IGNORED_DELETION_CODES = ["entity_not_found", "conflict"];

/**
 * Deletes the items of an import.
 *
 * @returns {Promise<{ error: { code: string } | null, keptCount: number }>} Items edited since are kept.
 */
export async function removeItems(itemEditor, itemIds) {
  const { error, failures } = await itemEditor.deleteCreatedItems(itemIds);
  const refusal = failures.find(
    ({ code }) => !IGNORED_DELETION_CODES.includes(code),
  );
  return {
    error: error ?? refusal ?? null,
    keptCount: failures.filter(({ code }) => code === "conflict").length,
  };
}

/**
 * Adds every item or none. The server takes them in batches, so after a failure or a cancellation
 * those already sent are deleted. If that fails too, the status is "interrupted".
 *
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<{ status: "saved" | "reverted" | "interrupted", itemIds: string[], error: { code: string } | null }>}
 */
export async function saveItems(itemEditor, items, options) {
  const newItems = items.map((item) => ({ ...item, id: crypto.randomUUID() }));
  const itemIds = newItems.map((item) => item.id);

  const creation = await itemEditor.createItems(newItems, options);
  const error = creation.error ?? creation.failures[0] ?? null;
  if (!error && !options.signal.aborted)
    return { status: "saved", itemIds, error };

  // A batch whose response was lost may have been applied.
  const sentIds = creation.error ? itemIds : creation.itemIds;
  const removal = await removeItems(itemEditor, sentIds);
  return {
    status: removal.error ? "interrupted" : "reverted",
    itemIds: sentIds,
    error,
  };
}
