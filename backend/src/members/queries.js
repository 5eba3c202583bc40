import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { teamMembers, teams } from "../teams/tables.js";
import { personColumns, selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { effectiveRoles, teamGrants, userGrants } from "./tables.js";

/** Everyone with access to a map, by name. */
export function listMembers(database, mapId) {
  const teamIds = sql`array(
    select team_id::text from team_grants join team_members using (team_id)
    where team_grants.map_id = ${mapId} and team_members.user_id = ${users.id}
    order by team_grants.role desc
  )`;

  return database
    .select({
      ...personColumns,
      role: effectiveRoles.role,
      directRole: userGrants.role,
      source: userGrants.source,
      teamIds,
    })
    .from(users)
    .innerJoin(effectiveRoles, eq(effectiveRoles.userId, users.id))
    .leftJoin(
      userGrants,
      and(eq(userGrants.mapId, mapId), eq(userGrants.userId, users.id)),
    )
    .where(eq(effectiveRoles.mapId, mapId))
    .orderBy(selectPersonName(), users.id);
}

/** The teams that have a role on a map, by name. */
export function listTeamGrants(database, mapId) {
  return database
    .select({
      teamId: teams.id,
      name: teams.name,
      role: teamGrants.role,
      memberCount: database.$count(
        teamMembers,
        eq(teamMembers.teamId, teams.id),
      ),
      ownerName: selectPersonName(),
    })
    .from(teamGrants)
    .innerJoin(teams, eq(teams.id, teamGrants.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(eq(teamGrants.mapId, mapId))
    .orderBy(teams.name);
}

/** The `users` row of everyone with access to a map. */
export function listMemberUsers(database, mapId) {
  return database
    .select(getTableColumns(users))
    .from(users)
    .innerJoin(effectiveRoles, eq(effectiveRoles.userId, users.id))
    .where(eq(effectiveRoles.mapId, mapId));
}

/** The ids of every map that a user can open. */
export async function listUserMapIds(database, userId) {
  const rows = await database
    .select()
    .from(effectiveRoles)
    .where(eq(effectiveRoles.userId, userId));
  return rows.map((row) => row.mapId);
}

/** The ids of a map's Owners by direct grant, earliest first. */
export async function listDirectOwnerIds(database, mapId) {
  const rows = await database
    .select()
    .from(userGrants)
    .where(and(eq(userGrants.mapId, mapId), eq(userGrants.role, "owner")))
    .orderBy(userGrants.createdAt);
  return rows.map((row) => row.userId);
}

/** Sets a user's direct role. An existing grant keeps its source and date. */
export async function upsertUserGrant(transaction, grant) {
  await transaction
    .insert(userGrants)
    .values({ source: "added", ...grant })
    .onConflictDoUpdate({
      target: [userGrants.mapId, userGrants.userId],
      set: { role: grant.role },
    });
}

/** Gives a user a direct role, unless their direct role is already higher. */
export async function raiseUserGrant(transaction, grant) {
  await transaction
    .insert(userGrants)
    .values(grant)
    .onConflictDoUpdate({
      target: [userGrants.mapId, userGrants.userId],
      set: { role: sql`greatest(${userGrants.role}, excluded.role)` },
    });
}

/** Deletes a user's direct grant, and returns whether there was one. */
export async function deleteUserGrant(transaction, { mapId, userId }) {
  const { rowCount } = await transaction
    .delete(userGrants)
    .where(and(eq(userGrants.mapId, mapId), eq(userGrants.userId, userId)));
  return rowCount === 1;
}

/** Sets a team's role. */
export async function upsertTeamGrant(transaction, grant) {
  await transaction
    .insert(teamGrants)
    .values(grant)
    .onConflictDoUpdate({
      target: [teamGrants.mapId, teamGrants.teamId],
      set: { role: grant.role },
    });
}

/** Removes a team's role. */
export async function deleteTeamGrant(transaction, { mapId, teamId }) {
  await transaction
    .delete(teamGrants)
    .where(and(eq(teamGrants.mapId, mapId), eq(teamGrants.teamId, teamId)));
}
