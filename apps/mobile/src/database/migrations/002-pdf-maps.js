/** One row per imported sheet. `page`, `viewport` and `conversion` hold JSON. */
export const PDF_MAPS_SQL = `
  CREATE TABLE pdf_maps (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    file_name TEXT NOT NULL,
    file_size_bytes INTEGER NOT NULL,
    page_count INTEGER NOT NULL,
    page TEXT NOT NULL,
    viewport TEXT NOT NULL,
    has_thumbnail INTEGER NOT NULL,
    detail TEXT CHECK (detail IN ('overview', 'full')),
    cropped_detail TEXT,
    max_zoom INTEGER,
    tiles_size_bytes INTEGER NOT NULL,
    conversion TEXT NOT NULL,
    is_visible INTEGER NOT NULL,
    has_margins INTEGER NOT NULL,
    opacity REAL NOT NULL,
    created_at INTEGER NOT NULL,
    opened_at INTEGER NOT NULL
  );
`;
