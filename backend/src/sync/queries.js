import { and, count, eq, inArray, sql } from "drizzle-orm";
import { selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { appliedEdits, entities } from "./tables.js";

/**
 * Looks up each id by primary key. `limit 1` keeps that plan: statistics lag behind a bulk import,
 * and the planner would otherwise scan the whole map for every batch.
 */
function buildIdLookup(table, mapId, ids) {
  return sql`
    unnest(${sql.param(ids)}::uuid[]) as requested (id),
    lateral (select * from ${table} where id = requested.id and map_id = ${mapId} limit 1) as found
  `;
}

/**
 * Loads by id the `entities` that `edits` refer to, and the `appliedVersions` that those
 * of them which were applied before produced.
 */
export async function loadEditTargets(database, mapId, edits) {
  const entityIds = edits.map((edit) => edit.entityId);
  const editIds = edits.map((edit) => edit.id);

  const { rows } = await database.execute(sql`
    select found.id, document, null as version from ${buildIdLookup(entities, mapId, entityIds)}
    union all
    select found.id, null, version from ${buildIdLookup(appliedEdits, mapId, editIds)}
  `);

  const targets = { entities: new Map(), appliedVersions: new Map() };
  for (const { id, document, version } of rows) {
    if (document) targets.entities.set(id, JSON.parse(document));
    else targets.appliedVersions.set(id, version);
  }
  return targets;
}

/** One entity of a map, or undefined. */
export async function findEntity(database, mapId, entityId) {
  const [row] = await database
    .select({ document: entities.document })
    .from(entities)
    .where(and(eq(entities.id, entityId), eq(entities.mapId, mapId)));
  return row && JSON.parse(row.document);
}

function matchUndeletedEntities(mapId, kind) {
  return and(
    eq(entities.mapId, mapId),
    eq(entities.kind, kind),
    eq(entities.deleted, false),
  );
}

/** The number of a map's track chunks. */
export function countTrackChunks(database, mapId) {
  return database.$count(entities, matchUndeletedEntities(mapId, "trackChunk"));
}

/** The number of a map's photos by item id, with null for unattached photos. */
export async function countPhotosByItem(database, mapId) {
  const rows = await database
    .select({ itemId: entities.itemId, photoCount: count() })
    .from(entities)
    .where(matchUndeletedEntities(mapId, "photo"))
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
