import { authorizeTeamAction } from "../authority/index.js";
import { runTransaction } from "../database/database.js";
import { publishMemberChanges } from "../members/events.js";
import { listTeamMaps, lockTeam } from "./queries.js";

/** Describes the signed-in user's `action` on the team that the path names. */
export function getTeamRequest(c, action) {
  return {
    teamId: c.req.valid("param").teamId,
    userId: c.get("user").id,
    action,
  };
}

/**
 * Changes a team under its row lock, and notifies every map that it can open on commit.
 *
 * @param {object} database
 * @param {{ teamId: string, userId: string, action: string }} request
 * @param {(transaction: object, team: object) => Promise<unknown>} applyChange
 */
export function changeTeam(database, request, applyChange) {
  return runTransaction(database, async (transaction) => {
    await lockTeam(transaction, request.teamId);
    const team = await authorizeTeamAction(transaction, request);

    const teamMaps = await listTeamMaps(transaction, team.id);
    await publishMemberChanges(
      transaction,
      teamMaps.map(({ mapId }) => mapId),
    );
    return applyChange(transaction, team);
  });
}
