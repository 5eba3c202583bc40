import { sql } from "drizzle-orm";
import { ApiError } from "../http/api-error.js";
import { maps } from "../maps/tables.js";

/**
 * Moves each map's sequence past every number that was issued after the backup, so that none is
 * issued twice. It moves to `now`, because no map averages one edit a millisecond.
 *
 * @returns {Promise<number>} The number of maps.
 */
export async function markDatabaseRestored(database, now) {
  const sequence = sql`greatest(${maps.sequence} + 1, ${now}::bigint)`;
  const lostRange = sql`jsonb_build_array(${maps.sequence}, ${sequence})`;

  const { rowCount } = await database.update(maps).set({
    sequence,
    lostSequenceRanges: sql`${maps.lostSequenceRanges} || jsonb_build_array(${lostRange})`,
  });
  return rowCount;
}

/** @throws {ApiError} 409 if a client at cursor `since` has seen edits that `map` no longer has. */
export function assertKnownCursor({ id, sequence, lostSequenceRanges }, since) {
  const isLost = lostSequenceRanges.some(
    ([start, end]) => start < since && since < end,
  );
  if (since <= sequence && !isLost) return;

  throw new ApiError(
    409,
    "cursor_ahead",
    `since must be a sequence number of map ${id}, got ${since}`,
  );
}
