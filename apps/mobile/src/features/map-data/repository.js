const ROWS_PER_STATEMENT = 200;
const ROWS_PER_PAGE = 1_000;

/** Runs `buildSql(placeholders)` over `rows` in groups, since each statement crosses to native code. */
async function runForRows(queries, buildSql, rows, onProgress) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const group = rows.slice(start, start + ROWS_PER_STATEMENT);
    const rowPlaceholder = `(${group[0].map(() => "?").join(",")})`;
    await queries.run(
      buildSql(group.map(() => rowPlaceholder).join(",")),
      group.flat(),
    );
    await onProgress?.((start + group.length) / rows.length);
  }
}

function parseRecord({ id, entity, base, pending_edits: edits }) {
  return { id, entity, base: JSON.parse(base), edits: JSON.parse(edits) };
}

/** Tests whether a record holds nothing, as after a rejected create. */
export const isEmptyRecord = ({ base, edits }) =>
  base === null && edits.length === 0;

/** Reads the maps of every account. */
export async function selectMaps(queries) {
  const rows = await queries.all("SELECT key, value FROM maps");
  return rows.map(({ key, value }) => ({ ...JSON.parse(value), key }));
}

/** Inserts `map` if it has no `key`, otherwise replaces it. Returns it with its key. */
export async function saveMap(queries, { key = null, ...map }) {
  const { lastInsertRowId } = await queries.run(
    "INSERT OR REPLACE INTO maps (key, value) VALUES (?, ?)",
    [key, JSON.stringify(map)],
  );
  return { ...map, key: key ?? lastInsertRowId };
}

/** Deletes a map and its entities. */
export async function deleteMap(queries, mapKey) {
  await queries.run("DELETE FROM map_entities WHERE map_key = ?", [mapKey]);
  await queries.run("DELETE FROM maps WHERE key = ?", [mapKey]);
}

/** Passes a map's records to `onPage` in pages, oldest first, so that frames are drawn between pages. */
export async function readRecordPages(queries, mapKey, onPage) {
  let rows = [];
  do {
    rows = await queries.all(
      "SELECT rowid AS row_id, * FROM map_entities WHERE map_key = ? AND rowid > ? ORDER BY rowid LIMIT ?",
      [mapKey, rows.at(-1)?.row_id ?? 0, ROWS_PER_PAGE],
    );
    onPage(rows.map(parseRecord));
  } while (rows.length === ROWS_PER_PAGE);
}

/** Reads the records of a map's newest `limit` items. */
export async function selectNewestItemRecords(queries, mapKey, limit) {
  const rows = await queries.all(
    "SELECT * FROM map_entities WHERE map_key = ? AND entity = 'item' ORDER BY rowid DESC LIMIT ?",
    [mapKey, limit],
  );
  return rows.map(parseRecord).reverse();
}

/** Reads the photo records of every map. */
export async function selectPhotoRecords(queries) {
  const rows = await queries.all(
    "SELECT * FROM map_entities WHERE entity = 'photo'",
  );
  return rows.map(parseRecord);
}

/** Writes `records`, and deletes the rows of the empty ones. */
export async function saveRecords(queries, mapKey, records, onProgress) {
  await runForRows(
    queries,
    (
      placeholders,
    ) => `INSERT INTO map_entities (map_key, id, entity, base, pending_edits) VALUES ${placeholders}
      ON CONFLICT (map_key, id) DO UPDATE SET base = excluded.base, pending_edits = excluded.pending_edits`,
    records
      .filter((record) => !isEmptyRecord(record))
      .map(({ id, entity, base, edits }) => [
        mapKey,
        id,
        entity,
        JSON.stringify(base),
        JSON.stringify(edits),
      ]),
    onProgress,
  );
  await runForRows(
    queries,
    (placeholders) =>
      `DELETE FROM map_entities WHERE (map_key, id) IN (VALUES ${placeholders})`,
    records.filter(isEmptyRecord).map(({ id }) => [mapKey, id]),
  );
}

/** Reads the sync notices of every account, oldest first. */
export async function selectNotices(queries) {
  const rows = await queries.all(
    "SELECT value FROM sync_notices ORDER BY rowid",
  );
  return rows.map(({ value }) => JSON.parse(value));
}

/** Inserts or replaces `notices`. */
export function saveNotices(queries, notices) {
  return runForRows(
    queries,
    (
      placeholders,
    ) => `INSERT INTO sync_notices (id, value) VALUES ${placeholders}
      ON CONFLICT (id) DO UPDATE SET value = excluded.value`,
    notices.map((notice) => [notice.id, JSON.stringify(notice)]),
  );
}

/** Deletes the notices with `noticeIds`. */
export function deleteNotices(queries, noticeIds) {
  return runForRows(
    queries,
    (placeholders) =>
      `DELETE FROM sync_notices WHERE id IN (VALUES ${placeholders})`,
    noticeIds.map((id) => [id]),
  );
}
