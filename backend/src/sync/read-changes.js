import { sql } from "drizzle-orm";
import { definePreparedQuery } from "../database/database.js";
import { assertKnownCursor } from "./database-restore.js";

const MAX_PAGE_BYTES = 4 * 1024 * 1024;

const { placeholder } = sql;

// The page ends at `limit` rows or with the row that reaches MAX_PAGE_BYTES.
// Each document is sent as stored, with the current names inserted after its opening brace.
const selectPage = definePreparedQuery("changes_page", (database) =>
  database
    .select({
      documents: sql`string_agg(
        format('{"authorName":%s,"updatedByName":%s,', author_name, editor_name) || ltrim(document, '{'),
        ',' order by sequence
      )`,
      isFull: sql`count(*) = ${placeholder("limit")} or max(total_bytes) >= ${MAX_PAGE_BYTES}`,
      lastSequence: sql`max(sequence)`.mapWith(Number),
    })
    .from(
      sql`(
        select
          page.*,
          coalesce(to_json(coalesce(author.callsign, author.display_name)), 'null') as author_name,
          coalesce(to_json(coalesce(editor.callsign, editor.display_name)), 'null') as editor_name
        from (
          select *, sum(octet_length(document)) over (order by sequence) as total_bytes
          from entities
          where map_id = ${placeholder("mapId")}
            and sequence > ${placeholder("since")} and sequence <= ${placeholder("until")}
            and coalesce(last_point_at >= ${placeholder("historyStart")}, true)
          order by sequence
          limit ${placeholder("limit")}
        ) as page
        left join users as author on author.id = author_id
        left join users as editor on editor.id = updated_by_id
        where total_bytes - octet_length(document) < ${MAX_PAGE_BYTES}
      ) as named_page`,
    ),
);

/**
 * Creates the reader of a map's changes. A page ends at the sequence that `map` was loaded with;
 * an entity that is edited meanwhile moves past that sequence, so the next pull finds it.
 * Track chunks that end before `historyStart` are left out.
 *
 * @returns {(request: { map: object, since: number, limit: number, historyStart: number }) =>
 *   Promise<{ changesJson: string, cursor: number, hasMore: boolean }>}
 */
export function createChangesReader(database) {
  // One event makes every member of a map ask for the same page at once, so they share one query.
  const pendingPages = new Map();

  async function readPage(parameters) {
    const [{ documents, isFull, lastSequence }] = await selectPage(
      database,
      parameters,
    );
    const cursor = isFull ? lastSequence : parameters.until;
    return {
      changesJson: `[${documents ?? ""}]`,
      cursor,
      hasMore: cursor < parameters.until,
    };
  }

  return async function readChanges({ map, since, limit, historyStart }) {
    assertKnownCursor(map, since);

    const { id: mapId, sequence: until } = map;
    if (since === until)
      return { changesJson: "[]", cursor: until, hasMore: false };

    const key = [mapId, since, until, limit, historyStart > 0].join();
    if (!pendingPages.has(key)) {
      const page = readPage({
        mapId,
        since,
        until,
        limit,
        historyStart,
      }).finally(() => pendingPages.delete(key));
      pendingPages.set(key, page);
    }
    return pendingPages.get(key);
  };
}
