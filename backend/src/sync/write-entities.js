import { sql } from "drizzle-orm";
import { buildEventQuery } from "../realtime/event-bus.js";

/** One array parameter for a whole batch, where Drizzle would bind a parameter per value. */
function bindArray(rows, key) {
  return sql.param(rows.map((row) => row[key]));
}

function measureTimeRange({ points }) {
  const times = points?.map((point) => point.t);
  return times ? { first: Math.min(...times), last: Math.max(...times) } : {};
}

function buildEntityUpsert(mapId, entities) {
  const timeRanges = entities.map(measureTimeRange);
  // JSON has no raw line breaks, and lines need none of the escaping that a text array does.
  const documentLines = entities
    .map((entity) => JSON.stringify(entity))
    .join("\n");

  return sql`
    insert into entities (
      map_id, document, id, kind, deleted, sequence,
      author_id, updated_by_id, item_id, first_point_at, last_point_at
    )
    select ${mapId}::uuid, * from unnest(
      string_to_array(${documentLines}, chr(10)),
      ${bindArray(entities, "id")}::uuid[],
      ${bindArray(entities, "entity")}::entity_kind[],
      ${bindArray(entities, "deleted")}::boolean[],
      ${bindArray(entities, "sequence")}::bigint[],
      ${bindArray(entities, "authorId")}::uuid[],
      ${bindArray(entities, "updatedById")}::uuid[],
      ${bindArray(entities, "itemId")}::uuid[],
      ${bindArray(timeRanges, "first")}::bigint[],
      ${bindArray(timeRanges, "last")}::bigint[]
    )
    on conflict (id, map_id) do update set
      document = excluded.document,
      deleted = excluded.deleted,
      sequence = excluded.sequence,
      updated_by_id = excluded.updated_by_id,
      item_id = excluded.item_id,
      first_point_at = excluded.first_point_at,
      last_point_at = excluded.last_point_at
  `;
}

/**
 * Stores entities, records the edits that made them, advances the map's cursor and prompts its
 * members to pull. It is one statement because the transaction holds the map's row lock meanwhile.
 *
 * @param {object} transaction
 * @param {object} batch
 * @param {{ id: string, sequence: number, itemCount: number, updatedAt: number }} batch.map With its new values.
 * @param {object[]} batch.entities
 * @param {{ id: string, version: number }[]} [batch.edits]
 */
export async function writeEntities(
  transaction,
  { map, entities, edits = [] },
) {
  const { id: mapId, sequence, itemCount, updatedAt } = map;

  await transaction.execute(sql`
    with
      stored_entities as (${buildEntityUpsert(mapId, entities)}),
      recorded_edits as (
        insert into applied_edits (map_id, id, version)
        select ${mapId}::uuid, *
        from unnest(${bindArray(edits, "id")}::uuid[], ${bindArray(edits, "version")}::integer[])
      ),
      updated_map as (
        update maps
        set sequence = ${sequence}, item_count = ${itemCount}, updated_at = ${new Date(updatedAt)}
        where id = ${mapId}
      )
    ${buildEventQuery({ type: "item.changed", mapId, sequence })}
  `);
}
