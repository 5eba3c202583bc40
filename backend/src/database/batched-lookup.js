import DataLoader from "dataloader";

/**
 * Defines a lookup whose concurrent calls share one query. Nothing is cached: that query starts
 * after every call that it answers, so a result is never older than its request.
 *
 * @param {(database: object, keys: unknown[]) => Promise<unknown[]>} loadBatch Returns a value per key, in order.
 * @param {{ delayMs?: number }} [options] How long to collect calls; by default, the current tick.
 * @returns {(database: object, key: unknown) => Promise<unknown>}
 */
export function defineBatchedLookup(loadBatch, { delayMs } = {}) {
  const loaders = new WeakMap();
  const batchScheduleFn = delayMs
    ? (dispatch) => setTimeout(dispatch, delayMs)
    : undefined;

  return (database, key) => {
    if (!loaders.has(database)) {
      loaders.set(
        database,
        new DataLoader((keys) => loadBatch(database, keys), {
          cache: false,
          batchScheduleFn,
        }),
      );
    }
    return loaders.get(database).load(key);
  };
}
