import { PERSISTED_STORES_SQL } from "./001-persisted-stores.js";

/** SQL scripts in order. A released script is never edited: append a new one. */
export const MIGRATIONS = [PERSISTED_STORES_SQL];
