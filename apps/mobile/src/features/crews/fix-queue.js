import { PROTOCOL_LIMITS } from "@flankline/api-client";

/**
 * The user's own fixes until the server confirms them, so that those taken offline become history.
 * A null fix records, in order, that sharing was switched off.
 */
export function createFixQueue({ database }) {
  async function addFix({ accountId, mapId }, fix) {
    await database.run(
      "INSERT INTO pending_fixes (account_id, map_id, fix) VALUES (?, ?, ?)",
      [accountId, mapId, JSON.stringify(fix)],
    );
  }

  /** Resolves with the oldest request's `{ mapId, fixes, lastRowId }`, or null. No fixes means stop. */
  async function readNextRequest(accountId) {
    const rows = await database.all(
      `SELECT id, map_id, fix FROM pending_fixes
       WHERE account_id = ? AND map_id = (SELECT map_id FROM pending_fixes WHERE account_id = ? ORDER BY id LIMIT 1)
       ORDER BY id LIMIT ?`,
      [accountId, accountId, PROTOCOL_LIMITS.positionsPerRequest],
    );
    if (rows.length === 0) return null;

    const entries = rows.map((row) => JSON.parse(row.fix));
    const fixes = entries.includes(null)
      ? entries.slice(0, entries.indexOf(null))
      : entries;
    return {
      mapId: rows[0].map_id,
      fixes,
      lastRowId: rows[Math.max(0, fixes.length - 1)].id,
    };
  }

  async function sendRequest(apiClient, { mapId, fixes }) {
    try {
      await (fixes.length > 0
        ? apiClient.publishPositions(mapId, fixes)
        : apiClient.stopSharingPosition(mapId));
    } catch (error) {
      // The map is archived or gone, so a retry would only block the other maps' fixes.
      const isFinal = [
        "map_archived",
        "map_not_found",
        "not_a_member",
        "invalid_request",
      ].includes(error.code);
      if (!isFinal) throw error;
    }
  }

  /** Sends the account's queue through its own `apiClient`. Rejects if part of it is still queued. */
  async function sendFixes(accountId, apiClient) {
    let request = await readNextRequest(accountId);
    while (request) {
      await sendRequest(apiClient, request);
      await database.run(
        "DELETE FROM pending_fixes WHERE account_id = ? AND map_id = ? AND id <= ?",
        [accountId, request.mapId, request.lastRowId],
      );
      request = await readNextRequest(accountId);
    }
  }

  async function deleteFixes(accountId) {
    await database.run("DELETE FROM pending_fixes WHERE account_id = ?", [
      accountId,
    ]);
  }

  return { addFix, sendFixes, deleteFixes };
}
