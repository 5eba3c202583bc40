import { assertPermitted, lockMapAccess } from "../authority/index.js";
import { runTransaction } from "../database/database.js";
import { publishMemberChanges } from "../members/events.js";

/** Describes the signed-in user's `action` on the map that the path names. */
export function getMapRequest(c, action) {
  return {
    mapId: c.req.valid("param").mapId,
    userId: c.get("user").id,
    action,
  };
}

/**
 * Changes a map's settings or access under its row lock, and notifies its members on commit.
 *
 * @param {object} database
 * @param {{ mapId: string, userId: string, action: string }} request
 * @param {(transaction: object, map: object) => Promise<unknown>} applyChange
 */
export function changeMap(database, request, applyChange) {
  return runTransaction(database, async (transaction) => {
    const access = await lockMapAccess(transaction, request);
    assertPermitted(access, request.action);

    await publishMemberChanges(transaction, [request.mapId]);
    return applyChange(transaction, access.map);
  });
}
