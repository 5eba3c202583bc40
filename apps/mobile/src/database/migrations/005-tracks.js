/** `summary` and `thumbnail_paths` hold JSON. At most one track is unsaved at a time. */
export const TRACKS_SQL = `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'saved')),
    started_at INTEGER NOT NULL,
    resumed_at INTEGER,
    duration_ms INTEGER NOT NULL,
    summary TEXT NOT NULL,
    item_id TEXT NOT NULL,
    map_id TEXT,
    name TEXT,
    thumbnail_paths TEXT
  );
  CREATE UNIQUE INDEX tracks_unsaved ON tracks (state <> 'saved') WHERE state <> 'saved';

  CREATE TABLE track_points (
    track_id TEXT NOT NULL,
    point_index INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    is_vertex INTEGER NOT NULL,
    smoothed_lat REAL NOT NULL,
    smoothed_lon REAL NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt REAL,
    t INTEGER NOT NULL,
    acc REAL NOT NULL,
    PRIMARY KEY (track_id, point_index)
  ) WITHOUT ROWID;
`;
