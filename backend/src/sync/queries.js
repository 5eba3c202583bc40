import { and, count, eq, inArray, sql } from "drizzle-orm";
import { selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { appliedEdits, entities } from "./tables.js";

/**
 * Looks up each id by primary key. `limit 1` keeps that plan: statistics lag behind a bulk import,
 * and the planner would otherwise scan the whole map for every batch.
 */
async function selectByIds(database, table, { mapId, ids }) {
  const { rows } = await database.execute(sql`
    select found.*
    from unnest(${sql.param(ids)}::uuid[]) as requested (id),
      lateral (select * from ${table} where id = requested.id and map_id = ${mapId} limit 1) as found
  `);
  return rows;
}

/** A map's entities among `entityIds`, by id. */
export async function loadEntities(database, mapId, entityIds) {
  const rows = await selectByIds(database, entities, { mapId, ids: entityIds });
  return new Map(rows.map((row) => [row.id, JSON.parse(row.document)]));
}

/** The version that each already applied edit among `editIds` produced, by id. */
export async function loadAppliedVersions(database, mapId, editIds) {
  const rows = await selectByIds(database, appliedEdits, {
    mapId,
    ids: editIds,
  });
  return new Map(rows.map((row) => [row.id, row.version]));
}

/** The number of a map's photos by item id, with null for unattached photos. */
export async function countPhotosByItem(database, mapId) {
  const rows = await database
    .select({ itemId: entities.itemId, photoCount: count() })
    .from(entities)
    .where(
      and(
        eq(entities.mapId, mapId),
        eq(entities.kind, "photo"),
        eq(entities.deleted, false),
      ),
    )
    .groupBy(entities.itemId);
  return new Map(rows.map((row) => [row.itemId, row.photoCount]));
}

/** Deletes a map's entities and its record of applied edits. */
export async function deleteMapEntities(transaction, mapId) {
  await transaction.delete(entities).where(eq(entities.mapId, mapId));
  await transaction.delete(appliedEdits).where(eq(appliedEdits.mapId, mapId));
}

/** Adds to each entity the names that its author and last editor appear by. */
export async function addPersonNames(database, storedEntities) {
  if (storedEntities.length === 0) return [];

  const userIds = new Set(
    storedEntities.flatMap(({ authorId, updatedById }) => [
      authorId,
      updatedById,
    ]),
  );
  const rows = await database
    .select({ id: users.id, name: selectPersonName() })
    .from(users)
    .where(inArray(users.id, [...userIds]));
  const names = new Map(rows.map(({ id, name }) => [id, name]));

  return storedEntities.map((entity) => ({
    authorName: names.get(entity.authorId) ?? null,
    updatedByName: names.get(entity.updatedById) ?? null,
    ...entity,
  }));
}
