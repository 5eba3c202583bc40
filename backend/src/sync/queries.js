import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  gte,
  isNull,
  lt,
  lte,
  or,
  sql,
} from "drizzle-orm";
import { definePreparedQuery } from "../database/database.js";
import { selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { appliedEdits, entities } from "./tables.js";

const { placeholder } = sql;

/** One array parameter, where `inArray` would bind a parameter per id. */
function matchAnyId(column, ids) {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** A map's entities among `entityIds`, by id. */
export async function loadEntities(database, mapId, entityIds) {
  const rows = await database
    .select()
    .from(entities)
    .where(and(eq(entities.mapId, mapId), matchAnyId(entities.id, entityIds)));
  return new Map(rows.map((row) => [row.id, row]));
}

/** The version that each already applied edit among `editIds` produced, by id. */
export async function loadAppliedVersions(database, mapId, editIds) {
  const rows = await database
    .select()
    .from(appliedEdits)
    .where(
      and(eq(appliedEdits.mapId, mapId), matchAnyId(appliedEdits.id, editIds)),
    );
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

function addDerivedColumns(entity) {
  if (entity.kind === "item") return entity;
  if (entity.kind === "photo")
    return { ...entity, itemId: entity.fields.itemId };

  const times = entity.fields.points.map((point) => point.t);
  return {
    ...entity,
    firstPointAt: Math.min(...times),
    lastPointAt: Math.max(...times),
  };
}

/** Inserts or replaces any number of entities in one statement. */
export async function upsertEntities(transaction, mapId, changedEntities) {
  await transaction.execute(sql`
    insert into entities (
      map_id, id, kind, version, deleted, sequence, author_id, updated_by_id, created_at,
      updated_at, fields, field_updated_at, item_id, first_point_at, last_point_at, size_bytes
    )
    select ${mapId}::uuid, changed.*, octet_length(changed.fields::text)
    from json_to_recordset(${JSON.stringify(changedEntities.map(addDerivedColumns))}) as changed (
      id uuid, kind entity_kind, version integer, deleted boolean, sequence bigint,
      "authorId" uuid, "updatedById" uuid, "createdAt" bigint, "updatedAt" bigint, fields json,
      "fieldUpdatedAt" json, "itemId" uuid, "firstPointAt" bigint, "lastPointAt" bigint
    )
    on conflict (id, map_id) do update set
      version = excluded.version,
      deleted = excluded.deleted,
      sequence = excluded.sequence,
      updated_by_id = excluded.updated_by_id,
      updated_at = excluded.updated_at,
      fields = excluded.fields,
      field_updated_at = excluded.field_updated_at,
      item_id = excluded.item_id,
      first_point_at = excluded.first_point_at,
      last_point_at = excluded.last_point_at,
      size_bytes = excluded.size_bytes
  `);
}

/** Records applied edits, each `{ id, version }`, in one statement. */
export async function insertAppliedEdits(transaction, mapId, edits) {
  await transaction.execute(sql`
    insert into applied_edits (map_id, id, version)
    select ${mapId}::uuid, id, version
    from json_to_recordset(${JSON.stringify(edits)}) as edits (id uuid, version integer)
  `);
}

/**
 * Selects entities with `since < sequence <= until` in order, up to `limit` rows and up to the
 * row that reaches `maxBytes`. Track chunks that end before `historyStart` are left out.
 */
export const selectChangedEntities = definePreparedQuery(
  "changed_entities",
  (database) => {
    const { mapId, sequence, sizeBytes, lastPointAt } = entities;
    const precedingBytes =
      sql`sum(${sizeBytes}) over (order by ${sequence}) - ${sizeBytes}`.as(
        "preceding_bytes",
      );

    const page = database
      .select({ ...getTableColumns(entities), precedingBytes })
      .from(entities)
      .where(
        and(
          eq(mapId, placeholder("mapId")),
          gt(sequence, placeholder("since")),
          lte(sequence, placeholder("until")),
          or(
            isNull(lastPointAt),
            gte(lastPointAt, placeholder("historyStart")),
          ),
        ),
      )
      .orderBy(sequence)
      .limit(placeholder("limit"))
      .as("page");

    return database
      .select()
      .from(page)
      .where(lt(page.precedingBytes, placeholder("maxBytes")))
      .orderBy(page.sequence);
  },
);

const selectNames = definePreparedQuery("person_names", (database) =>
  database
    .select({ id: users.id, name: selectPersonName() })
    .from(users)
    .where(sql`${users.id} = any(${placeholder("userIds")}::uuid[])`),
);

/** The name that each existing user among `userIds` appears by. */
export async function loadPersonNames(database, userIds) {
  const rows = await selectNames(database, { userIds });
  return new Map(rows.map((row) => [row.id, row.name]));
}
