import { createStore } from "zustand/vanilla";
import { migrateDatabase } from "../database/index.js";
import { defineInstance } from "./define-instance.js";

const getSavedStates = defineInstance(() => new Map());

/** Migrates the database and reads the persisted stores. Await it before any feature runs. */
export async function openStorage(services) {
  await migrateDatabase(services.database);

  const rows = await services.database.all(
    "SELECT key, value FROM persisted_stores",
  );
  for (const { key, value } of rows)
    getSavedStates(services).set(key, JSON.parse(value));
}

/**
 * Returns the getter of a zustand store whose state is written to SQLite on every change.
 *
 * @template T
 * @param {string} key Unique among persisted stores, and never changed after a release.
 * @param {T} defaults JSON values, used for each field that was not saved.
 * @returns {(services: object) => import("zustand").StoreApi<T>}
 */
export function definePersistedStore(key, defaults) {
  return defineInstance((services) => {
    const { database, errorReporter } = services;
    const store = createStore(() => ({
      ...defaults,
      ...getSavedStates(services).get(key),
    }));

    store.subscribe((state) => {
      database
        .run(
          "INSERT OR REPLACE INTO persisted_stores (key, value) VALUES (?, ?)",
          [key, JSON.stringify(state)],
        )
        .catch(errorReporter.reportError);
    });
    return store;
  });
}
