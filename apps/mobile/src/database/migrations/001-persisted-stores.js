/** One JSON value per persisted store. */
export const PERSISTED_STORES_SQL = `
  CREATE TABLE persisted_stores (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
