import { and, eq, lt, lte, not, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../database/database.js";
import { feedCache } from "./tables.js";

const PAYLOAD_CHUNK_BYTES = 262_144;

// Leases use the database's clock, which all instances share.
const leaseExpiry = sql`now() + interval '30 seconds'`;
const isLeased = sql`coalesce(${feedCache.leaseExpiresAt} > now(), false)`;

const selectState = definePreparedQuery("feed_cache_state", (database) =>
  database
    .select({
      fetchedAt: feedCache.fetchedAt,
      expiresAt: feedCache.expiresAt,
      isFailing: feedCache.isFailing,
      isLeased,
    })
    .from(feedCache)
    .where(eq(feedCache.key, sql.placeholder("key"))),
);

/** Returns an entry without its payload. A key that was never fetched counts as expired. */
export async function findEntryState(database, key) {
  const [state] = await selectState(database, { key });
  return (
    state ?? {
      fetchedAt: null,
      expiresAt: 0,
      isFailing: false,
      isLeased: false,
    }
  );
}

/** Returns an entry's `{ payload, fetchedAt }`. It arrives in chunks, as decoding megabytes at once would stall other requests. */
export async function findEntryPayload(database, key) {
  const chunkBytes = sql`${PAYLOAD_CHUNK_BYTES}::integer`;
  const chunkOffsets = sql`generate_series(1, length(${feedCache.payload}), ${chunkBytes})`;
  const rows = await database
    .select({
      chunk: sql`substr(${feedCache.payload}, ${chunkOffsets}, ${chunkBytes})`,
      fetchedAt: feedCache.fetchedAt,
    })
    .from(feedCache)
    .where(eq(feedCache.key, key));
  return {
    payload: Buffer.concat(rows.map(({ chunk }) => chunk)),
    fetchedAt: rows[0].fetchedAt,
  };
}

/** Takes the right to refresh an expired entry. Of concurrent callers, exactly one gets `true`. */
export async function acquireLease(database, key, nowMs) {
  const rows = await database
    .insert(feedCache)
    .values({ key, expiresAt: nowMs, leaseExpiresAt: leaseExpiry })
    .onConflictDoUpdate({
      target: feedCache.key,
      set: { leaseExpiresAt: leaseExpiry },
      setWhere: and(lte(feedCache.expiresAt, nowMs), not(isLeased)),
    })
    .returning({ key: feedCache.key });
  return rows.length === 1;
}

/** Extends a lease while its refresh is running. */
export async function renewLease(database, key) {
  await database
    .update(feedCache)
    .set({ leaseExpiresAt: leaseExpiry })
    .where(and(eq(feedCache.key, key), isLeased));
}

/** Stores the result of a refresh and ends its lease. */
export async function releaseLease(database, key, changes) {
  await database
    .update(feedCache)
    .set({ ...changes, leaseExpiresAt: null })
    .where(eq(feedCache.key, key));
}

/** Deletes the entries that no client has asked for since `cutoffMs`. */
export async function deleteUnusedEntries(database, cutoffMs) {
  await database
    .delete(feedCache)
    .where(and(lt(feedCache.expiresAt, cutoffMs), not(isLeased)));
}
