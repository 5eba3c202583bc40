import { ApiError } from "../http/api-error.js";
import { selectChangedEntities } from "./queries.js";
import { serializeEntities } from "./serialize-entities.js";

const MAX_PAGE_BYTES = 4 * 1024 * 1024;

/**
 * Reads one page of a map's changes, up to the sequence that `map` was loaded with.
 * An entity that is edited meanwhile moves past that sequence, so the next pull finds it.
 *
 * @param {object} database
 * @param {{ map: object, since: number, limit: number, historyStart: number }} request
 */
export async function readChanges(
  database,
  { map, since, limit, historyStart },
) {
  const { id: mapId, sequence: until } = map;
  if (since > until)
    throw new ApiError(
      409,
      "cursor_ahead",
      `since must be at most ${until}, got ${since}`,
    );
  if (since === until) return { changes: [], cursor: until, hasMore: false };

  const rows = await selectChangedEntities(database, {
    mapId,
    since,
    until,
    limit,
    historyStart,
    maxBytes: MAX_PAGE_BYTES,
  });
  const pageBytes = rows.reduce((total, row) => total + row.sizeBytes, 0);
  const isPageFull = rows.length === limit || pageBytes >= MAX_PAGE_BYTES;
  const cursor = isPageFull ? rows.at(-1).sequence : until;

  return {
    changes: await serializeEntities(database, mapId, rows),
    cursor,
    hasMore: cursor < until,
  };
}
