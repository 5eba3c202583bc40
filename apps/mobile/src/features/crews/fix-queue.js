// About 15 kB, which a weak link can carry within the request's timeout.
const FIXES_PER_REQUEST = 100;

// A retry of these would only block the other maps' fixes.
const PERMANENT_ERROR_CODES = [
  "map_archived",
  "map_not_found",
  "not_a_member",
  "invalid_request",
];

/**
 * The user's own fixes until the server confirms them. The newest are sent first, so that after an
 * outage the crew sees the present position before the history.
 */
export function createFixQueue({ database }) {
  /** A null `fix` records that sharing was switched off, and a later fix cancels that. */
  function addFix({ accountId, mapId }, fix) {
    return database.transaction(async (transaction) => {
      await transaction.run(
        "DELETE FROM pending_fixes WHERE account_id = ? AND map_id = ? AND fix = 'null'",
        [accountId, mapId],
      );
      await transaction.run(
        "INSERT INTO pending_fixes (account_id, map_id, fix) VALUES (?, ?, ?)",
        [accountId, mapId, JSON.stringify(fix)],
      );
    });
  }

  /** Resolves with the rows of one map's next request, newest first. */
  function selectNewestRows(accountId) {
    return database.all(
      `SELECT id, map_id, fix FROM pending_fixes
       WHERE account_id = ? AND map_id = (SELECT map_id FROM pending_fixes WHERE account_id = ? ORDER BY id DESC LIMIT 1)
       ORDER BY id DESC LIMIT ?`,
      [accountId, accountId, FIXES_PER_REQUEST],
    );
  }

  async function sendRows(apiClient, rows) {
    const mapId = rows[0].map_id;
    const entries = rows.map((row) => JSON.parse(row.fix)).reverse();
    const fixes = entries.filter((entry) => entry !== null);

    try {
      if (fixes.length > 0) await apiClient.publishPositions(mapId, fixes);
      if (entries.includes(null)) await apiClient.stopSharingPosition(mapId);
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
    }
  }

  /** Sends the account's queue through its own `apiClient`. Rejects if part of it is still queued. */
  async function sendFixes(accountId, apiClient) {
    let rows = await selectNewestRows(accountId);
    while (rows.length > 0) {
      await sendRows(apiClient, rows);
      await database.run(
        "DELETE FROM pending_fixes WHERE account_id = ? AND map_id = ? AND id BETWEEN ? AND ?",
        [accountId, rows[0].map_id, rows.at(-1).id, rows[0].id],
      );
      rows = await selectNewestRows(accountId);
    }
  }

  async function deleteFixes(accountId) {
    await database.run("DELETE FROM pending_fixes WHERE account_id = ?", [
      accountId,
    ]);
  }

  return { addFix, sendFixes, deleteFixes };
}
