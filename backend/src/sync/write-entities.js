import { sql } from "drizzle-orm";
import { definePreparedQuery } from "../database/database.js";
import { buildEventCall } from "../realtime/event-bus.js";

const { placeholder } = sql;

// Each column is one array parameter, so the statement is the same for a batch of any length.
const entityUpsert = sql`
  insert into entities (
    map_id, document, id, kind, deleted, sequence,
    author_id, updated_by_id, item_id, first_point_at, last_point_at
  )
  select ${placeholder("mapId")}::uuid, * from unnest(
    string_to_array(${placeholder("documentLines")}, chr(10)),
    ${placeholder("entityIds")}::uuid[],
    ${placeholder("kinds")}::entity_kind[],
    ${placeholder("deletedFlags")}::boolean[],
    ${placeholder("sequences")}::bigint[],
    ${placeholder("authorIds")}::uuid[],
    ${placeholder("editorIds")}::uuid[],
    ${placeholder("itemIds")}::uuid[],
    ${placeholder("firstPointTimes")}::bigint[],
    ${placeholder("lastPointTimes")}::bigint[]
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

const editInsert = sql`
  insert into applied_edits (map_id, id, version)
  select ${placeholder("mapId")}::uuid, *
  from unnest(${placeholder("editIds")}::uuid[], ${placeholder("editVersions")}::integer[])
`;

const mapUpdate = sql`
  update maps set
    sequence = ${placeholder("sequence")},
    item_count = ${placeholder("itemCount")},
    updated_at = ${placeholder("updatedAt")}
  where id = ${placeholder("mapId")}
  returning id
`;

const writeBatch = definePreparedQuery("write_batch", (database) =>
  database
    .with(
      database.$with("stored_entities", {}).as(entityUpsert),
      database.$with("recorded_edits", {}).as(editInsert),
      database.$with("updated_map", {}).as(mapUpdate),
    )
    .select({ notification: buildEventCall(placeholder("eventJson")) })
    .from(sql`updated_map`),
);

function listValues(rows, key) {
  return rows.map((row) => row[key]);
}

function measureTimeRange({ points }) {
  const times = points?.map((point) => point.t);
  return times ? { first: Math.min(...times), last: Math.max(...times) } : {};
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
  const timeRanges = entities.map(measureTimeRange);

  await writeBatch(transaction, {
    mapId,
    sequence,
    itemCount,
    updatedAt: new Date(updatedAt),
    // JSON has no raw line breaks, and lines need none of the escaping that a text array does.
    documentLines: entities.map((entity) => JSON.stringify(entity)).join("\n"),
    entityIds: listValues(entities, "id"),
    kinds: listValues(entities, "entity"),
    deletedFlags: listValues(entities, "deleted"),
    sequences: listValues(entities, "sequence"),
    authorIds: listValues(entities, "authorId"),
    editorIds: listValues(entities, "updatedById"),
    itemIds: listValues(entities, "itemId"),
    firstPointTimes: listValues(timeRanges, "first"),
    lastPointTimes: listValues(timeRanges, "last"),
    editIds: listValues(edits, "id"),
    editVersions: listValues(edits, "version"),
    eventJson: JSON.stringify({ type: "item.changed", mapId, sequence }),
  });
}
