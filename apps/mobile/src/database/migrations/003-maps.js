/**
 * Maps, their entities with the pending edits of each, sync notices and unsent position fixes.
 * A map has one row per account that opened it on this phone, so other tables refer to its `key`.
 */
export const MAPS_SQL = `
  CREATE TABLE maps (key INTEGER PRIMARY KEY AUTOINCREMENT, value TEXT NOT NULL);

  CREATE TABLE map_entities (
    map_key INTEGER NOT NULL,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    base TEXT NOT NULL,
    pending_edits TEXT NOT NULL,
    PRIMARY KEY (map_key, id)
  );
  CREATE INDEX map_entities_by_map ON map_entities (map_key);
  CREATE INDEX map_entities_photos ON map_entities (entity) WHERE entity = 'photo';

  CREATE TABLE sync_notices (id TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE pending_fixes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    map_id TEXT NOT NULL,
    fix TEXT NOT NULL
  );
`;
