import { and, eq, getTableColumns, inArray, isNull, sql } from "drizzle-orm";
import { runTransaction } from "../database/database.js";
import { maps } from "../maps/tables.js";
import { effectiveRoles, teamGrants } from "../members/tables.js";
import { personColumns, selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { teamMembers, teams } from "./tables.js";

/** The teams that a user belongs to, by name. */
export function listUserTeams(database, userId) {
  const memberCount = sql`(select count(*) from team_members as members where members.team_id = ${teams.id})`;

  return database
    .select({
      ...getTableColumns(teams),
      memberCount: memberCount.mapWith(Number),
    })
    .from(teams)
    .innerJoin(teamMembers, eq(teamMembers.teamId, teams.id))
    .where(eq(teamMembers.userId, userId))
    .orderBy(teams.name);
}

/** The maps on which a team has a role, by name. */
export function listTeamMaps(database, teamId) {
  return database
    .select({
      mapId: maps.id,
      name: maps.name,
      role: teamGrants.role,
      itemCount: maps.itemCount,
    })
    .from(teamGrants)
    .innerJoin(maps, eq(maps.id, teamGrants.mapId))
    .where(eq(teamGrants.teamId, teamId))
    .orderBy(maps.name);
}

/** Everyone with a role on one of a team's active maps, by name. */
export function listTeamMapPeople(database, teamId) {
  const userIds = database
    .select({ userId: effectiveRoles.userId })
    .from(effectiveRoles)
    .innerJoin(maps, eq(maps.id, effectiveRoles.mapId))
    .innerJoin(teamGrants, eq(teamGrants.mapId, maps.id))
    .where(and(eq(teamGrants.teamId, teamId), isNull(maps.archivedAt)));

  return database
    .select(personColumns)
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(selectPersonName(), users.id);
}

/** Adds its members, its maps and the people who can be added by id to a row of `teams`. */
export async function loadTeamDetail(database, team) {
  const members = await database
    .select(personColumns)
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(eq(teamMembers.teamId, team.id))
    .orderBy(selectPersonName(), users.id);
  const memberIds = new Set(members.map(({ userId }) => userId));
  const mapPeople = await listTeamMapPeople(database, team.id);

  return {
    ...team,
    memberCount: members.length,
    members,
    candidates: mapPeople.filter(({ userId }) => !memberIds.has(userId)),
    maps: await listTeamMaps(database, team.id),
  };
}

/** Creates a team whose first member is its owner. */
export function insertTeam(database, { name, ownerId, now }) {
  return runTransaction(database, async (transaction) => {
    const [team] = await transaction
      .insert(teams)
      .values({ name, ownerId })
      .returning();
    await insertTeamMember(transaction, {
      teamId: team.id,
      userId: ownerId,
      createdAt: now,
    });
    return team;
  });
}

/** Locks a team's row until the transaction ends. The lock also delays new grants to the team. */
export async function lockTeam(transaction, teamId) {
  await transaction
    .select()
    .from(teams)
    .where(eq(teams.id, teamId))
    .for("update");
}

/** Applies `changes` and returns the updated row. */
export async function updateTeam(transaction, teamId, changes) {
  const [team] = await transaction
    .update(teams)
    .set(changes)
    .where(eq(teams.id, teamId))
    .returning();
  return team;
}

/** Deletes a team, and by cascade its grants. */
export async function deleteTeam(transaction, teamId) {
  await transaction.delete(teams).where(eq(teams.id, teamId));
}

/** Adds a member, if they are not one already. */
export async function insertTeamMember(transaction, member) {
  await transaction.insert(teamMembers).values(member).onConflictDoNothing();
}

/** Removes a member, if they are one. */
export async function deleteTeamMember(transaction, { teamId, userId }) {
  await transaction
    .delete(teamMembers)
    .where(and(eq(teamMembers.teamId, teamId), eq(teamMembers.userId, userId)));
}
