import { omitDefaultFields, resolveRecord } from "@flankline/core/sync";

/**
 * Returns the `MapChange` that makes the server's copy of a map start again from this phone's: each
 * entity that passes `shouldSend` becomes a pending create, and the others are dropped.
 *
 * @param {{ map: object, replica: object, author: object, createId: () => string, shouldSend: (record: object) => boolean }} options
 */
export function requeueRecords({ map, replica, author, createId, shouldSend }) {
  let { nextQueueIndex } = map;

  function requeueRecord(record) {
    const entity = resolveRecord(record);
    if (entity.deleted || !shouldSend(record))
      return { ...record, base: null, edits: [] };

    const edit = {
      id: createId(),
      entity: record.entity,
      entityId: record.id,
      op: "create",
      payload: omitDefaultFields(record.entity, entity),
      author,
      baseVersion: 0,
      updatedAt: entity.updatedAt,
      queueIndex: nextQueueIndex++,
      attempts: 0,
    };
    return { ...record, base: null, edits: [edit] };
  }

  const allRecords = replica.listRecords();
  const parentsFirst = [
    ...allRecords.filter((record) => record.entity === "item"),
    ...allRecords.filter((record) => record.entity !== "item"),
  ];
  const records = parentsFirst.map(requeueRecord);
  return { records, mapFields: { nextQueueIndex, cursor: 0 } };
}
