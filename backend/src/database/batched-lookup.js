import DataLoader from "dataloader";

/**
 * Defines a lookup whose calls in one tick share one query. Nothing is cached: that query starts
 * after every call that it answers, so a result is never older than its request.
 *
 * @param {(database: object, keys: unknown[]) => Promise<unknown[]>} loadBatch Returns a value per key, in order.
 * @returns {(database: object, key: unknown) => Promise<unknown>}
 */
export function defineBatchedLookup(loadBatch) {
  const loaders = new WeakMap();

  return (database, key) => {
    if (!loaders.has(database)) {
      loaders.set(
        database,
        new DataLoader((keys) => loadBatch(database, keys), {
          cache: false,
        }),
      );
    }
    return loaders.get(database).load(key);
  };
}
