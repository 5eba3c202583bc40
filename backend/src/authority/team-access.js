import { and, eq } from "drizzle-orm";
import { ApiError } from "../http/api-error.js";
import { teamMembers, teams } from "../teams/tables.js";

/**
 * Returns a team if the user may act on it: members read, and only its owner manages.
 *
 * @param {object} database
 * @param {{ teamId: string, userId: string, action: "read" | "manage" }} request
 */
export async function authorizeTeamAction(
  database,
  { teamId, userId, action },
) {
  const [row] = await database
    .select({ team: teams, memberId: teamMembers.userId })
    .from(teams)
    .leftJoin(
      teamMembers,
      and(eq(teamMembers.teamId, teams.id), eq(teamMembers.userId, userId)),
    )
    .where(eq(teams.id, teamId));

  if (!row)
    throw new ApiError(404, "team_not_found", `Team ${teamId} does not exist`);
  if (!row.memberId)
    throw new ApiError(
      403,
      "not_a_member",
      `The user is not a member of team ${teamId}`,
    );
  if (action === "manage" && row.team.ownerId !== userId) {
    throw new ApiError(
      403,
      "insufficient_role",
      `Only the owner of team ${teamId} can change it`,
    );
  }
  return row.team;
}
