import { authorizeTeamAction, loadMapAccess } from "../authority/index.js";
import { ApiError } from "../http/api-error.js";
import { updateMap } from "../maps/queries.js";
import {
  deleteUserGrant,
  listDirectOwnerIds,
  listTeamGrants,
  upsertTeamGrant,
  upsertUserGrant,
} from "./queries.js";

/**
 * Keeps a direct Owner on the map, since a team can be emptied or deleted at any time.
 * If the Owner whose plan applies is gone, the earliest remaining Owner's plan applies.
 */
async function ensureOwner(transaction, map) {
  const ownerIds = await listDirectOwnerIds(transaction, map.id);
  if (ownerIds.length === 0)
    throw new ApiError(409, "last_owner", `Map ${map.id} must keep an Owner`);
  if (!ownerIds.includes(map.ownerId))
    await updateMap(transaction, map.id, { ownerId: ownerIds[0] });
}

async function hasAccess(transaction, map, userId) {
  const { role } = await loadMapAccess(transaction, { mapId: map.id, userId });
  return role !== null;
}

async function assertNoTeamAccess(transaction, map, userId) {
  if (!(await hasAccess(transaction, map, userId))) return;
  throw new ApiError(
    409,
    "access_through_team",
    `User ${userId} has access to map ${map.id} through a team`,
  );
}

/** Sets a member's direct role. Like every function here, it needs the map's row lock. */
export async function setMemberRole(transaction, map, { userId, role, now }) {
  if (!(await hasAccess(transaction, map, userId))) {
    throw new ApiError(
      404,
      "member_not_found",
      `User ${userId} is not a member of map ${map.id}`,
    );
  }
  await upsertUserGrant(transaction, {
    mapId: map.id,
    userId,
    role,
    createdAt: now,
  });
  await ensureOwner(transaction, map);
}

/** Removes a member's direct role. It is refused if their only access is through a team. */
export async function removeMember(transaction, map, userId) {
  const hadDirectGrant = await deleteUserGrant(transaction, {
    mapId: map.id,
    userId,
  });
  if (!hadDirectGrant) await assertNoTeamAccess(transaction, map, userId);
  await ensureOwner(transaction, map);
}

/** Ends the user's own access. It is refused if a team would keep them on the map. */
export async function leaveMap(transaction, map, userId) {
  await removeMember(transaction, map, userId);
  await assertNoTeamAccess(transaction, map, userId);
}

/** Sets a team's role. Adding a team reveals its members, so `userId` must be one of them. */
export async function grantTeam(transaction, map, { teamId, role, userId }) {
  const grantedTeams = await listTeamGrants(transaction, map.id);
  const isGranted = grantedTeams.some((team) => team.teamId === teamId);
  if (!isGranted)
    await authorizeTeamAction(transaction, { teamId, userId, action: "read" });

  await upsertTeamGrant(transaction, { mapId: map.id, teamId, role });
}
