/** The photos whose files are on this phone. `draft` is JSON, and `null` for a downloaded photo. */
export const PHOTOS_SQL = `
  CREATE TABLE photo_files (
    photo_id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('draft', 'saved', 'pending', 'uploaded', 'downloaded')),
    original_extension TEXT,
    draft TEXT NOT NULL
  );
`;
