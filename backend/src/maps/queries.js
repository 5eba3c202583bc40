import { and, count, desc, eq, sql } from "drizzle-orm";
import { mapAccessColumns } from "../authority/index.js";
import { effectiveRoles } from "../members/tables.js";
import { deleteMapEntities } from "../sync/queries.js";
import { users } from "../users/tables.js";
import { serializeMap } from "./schemas.js";
import { maps } from "./tables.js";

/** The user's maps in the API's shape, most recently changed first. `mapId` selects one. */
export async function listUserMaps({ database, clock }, { userId, mapId }) {
  const memberCount = sql`(select count(*) from effective_roles as members where members.map_id = ${maps.id})`;

  const rows = await database
    .select({ ...mapAccessColumns, memberCount: memberCount.mapWith(Number) })
    .from(maps)
    .innerJoin(users, eq(users.id, maps.ownerId))
    .innerJoin(effectiveRoles, eq(effectiveRoles.mapId, maps.id))
    .where(and(eq(effectiveRoles.userId, userId), mapId && eq(maps.id, mapId)))
    .orderBy(desc(maps.updatedAt), maps.id);
  return rows.map((row) => serializeMap(row, clock.now()));
}

/** One map in the API's shape, or undefined unless the user is a member. */
export async function findUserMap(dependencies, { userId, mapId }) {
  const [map] = await listUserMaps(dependencies, { userId, mapId });
  return map;
}

/** Locks the Owner's row, so that concurrent requests count one at a time, and counts their maps. */
export async function lockOwnerUsage(transaction, ownerId) {
  const [owner] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, ownerId))
    .for("no key update");
  const [{ mapCount, archivedMapCount }] = await transaction
    .select({ mapCount: count(), archivedMapCount: count(maps.archivedAt) })
    .from(maps)
    .where(eq(maps.ownerId, ownerId));

  return { owner, mapCount, activeMapCount: mapCount - archivedMapCount };
}

/** Inserts a map and returns true, or returns false if its id exists. */
export async function insertMap(transaction, map) {
  const { rowCount } = await transaction
    .insert(maps)
    .values(map)
    .onConflictDoNothing({ target: maps.id });
  return rowCount === 1;
}

/** Applies `changes` and returns the updated row. */
export async function updateMap(transaction, mapId, changes) {
  const [map] = await transaction
    .update(maps)
    .set(changes)
    .where(eq(maps.id, mapId))
    .returning();
  return map;
}

/** Deletes a map with its entities, and by cascade its grants and positions. */
export async function deleteMapRows(transaction, mapId) {
  await deleteMapEntities(transaction, mapId);
  await transaction.delete(maps).where(eq(maps.id, mapId));
}
