/** Feed responses for offline use. Those with a `pack_id` are kept for as long as that pack. */
export const LAYERS_SQL = `
  CREATE TABLE saved_feeds (
    key TEXT PRIMARY KEY,
    feed_id TEXT NOT NULL,
    pack_id TEXT,
    bounds TEXT NOT NULL,
    hours INTEGER,
    saved_at INTEGER NOT NULL,
    body TEXT NOT NULL
  );
`;
