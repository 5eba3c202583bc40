import {
  mergeSavedResponses,
  selectSavedResponses,
} from "@flankline/core/layers";
import { intersectsBounds } from "@flankline/core/measurement";

const MAX_RESPONSES_PER_FEED = 24;

/** Stores feed responses in SQLite, so that layers still show, with their age, without a network. */
export function createSavedFeeds({ database, clock }) {
  async function listEntries() {
    const rows = await database.all(
      "SELECT key, feed_id AS feedId, bounds, hours, saved_at AS savedAt FROM saved_feeds ORDER BY saved_at",
    );
    return rows.map((row) => ({ ...row, bounds: JSON.parse(row.bounds) }));
  }

  async function readResponse({ key, bounds }) {
    const row = await database.get(
      "SELECT body FROM saved_feeds WHERE key = ?",
      [key],
    );
    return row && { bounds, body: JSON.parse(row.body) };
  }

  return {
    /** A response in which no provider has data is not saved: it would hide an older one that does. */
    async saveResponse({ key, feedId, bounds, params }, body, packId = null) {
      if (body.statuses.every(({ fetchedAt }) => fetchedAt === null)) return;

      await database.run(
        "INSERT OR REPLACE INTO saved_feeds (key, feed_id, pack_id, bounds, hours, saved_at, body) VALUES (?, ?, ?, ?, ?, ?, ?)",
        [
          packId ? `${packId} ${key}` : key,
          feedId,
          packId,
          JSON.stringify(bounds),
          params.hours ?? null,
          clock.now(),
          JSON.stringify(body),
        ],
      );
      await database.run(
        `DELETE FROM saved_feeds WHERE key IN (
           SELECT key FROM saved_feeds WHERE feed_id = ? AND pack_id IS NULL
           ORDER BY saved_at DESC LIMIT -1 OFFSET ?
         )`,
        [feedId, MAX_RESPONSES_PER_FEED],
      );
    },

    /** Resolves with the `{ body, areas }` that best stands in for a request, or null. */
    async findSavedData(request) {
      const entries = (await listEntries()).filter(
        ({ feedId }) => feedId === request.feedId,
      );
      const responses = await Promise.all(
        selectSavedResponses(entries, request).map(readResponse),
      );
      const remainingResponses = responses.filter(Boolean);
      return remainingResponses.length > 0
        ? mergeSavedResponses(remainingResponses, request)
        : null;
    },

    /** Resolves with when each feed was last saved for any part of `bounds`, by feed id. */
    async listSavedTimes(bounds) {
      const entries = (await listEntries()).filter((entry) =>
        intersectsBounds(entry.bounds, bounds),
      );
      return Object.fromEntries(
        entries.map(({ feedId, savedAt }) => [feedId, savedAt]),
      );
    },

    deletePackResponses: (packId) =>
      database.run("DELETE FROM saved_feeds WHERE pack_id = ?", [packId]),
  };
}
