import { eq, ne, sql } from "drizzle-orm";
import { ApiError } from "../http/api-error.js";
import { maps } from "../maps/tables.js";
import { databaseIdentity } from "./tables.js";

// Point-in-time recovery, a disk snapshot and a failover each start another PostgreSQL process.
// Restoring a dump creates the database or its tables again, under new object ids.
const CURRENT_IDENTITY = sql`concat_ws(
  '/',
  extract(epoch from pg_postmaster_start_time()),
  (select oid from pg_database where datname = current_database()),
  'maps'::regclass::oid
)`;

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

/**
 * Marks the database as restored if its identity has changed. A plain restart of PostgreSQL changes
 * it too, which is harmless: no client has a cursor in the range that is then skipped.
 *
 * @returns {Promise<number>} The number of maps that were marked.
 */
export async function detectDatabaseRestore(connection, now) {
  const { id, identity } = databaseIdentity;
  const matchCount = await connection.$count(
    databaseIdentity,
    eq(identity, CURRENT_IDENTITY),
  );
  if (matchCount > 0) return 0;

  // The row lock makes every other new connection wait until the maps are marked.
  return connection.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(databaseIdentity)
      .values({ id: 1, identity: CURRENT_IDENTITY })
      .onConflictDoUpdate({
        target: id,
        set: { identity: CURRENT_IDENTITY },
        setWhere: ne(identity, CURRENT_IDENTITY),
      });
    return rowCount > 0 ? markDatabaseRestored(transaction, now) : 0;
  });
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
