import {
  applyEdit,
  buildReplacementNotice,
  diffEntityFields,
  findEntityViolation,
  listReplacedFields,
  omitDefaultFields,
  pickSeenFields,
  queueEdit,
  resolveRecord,
} from "@flankline/core/sync";
import { assertWithinLimit, MapDataError } from "./map-data-error.js";
import { getReadOnlyReason } from "./stored-map.js";

function assertValidEntity(entityType, fields) {
  const violation = findEntityViolation(entityType, fields);
  if (violation)
    throw new MapDataError(
      "invalid_entity",
      `${entityType} is invalid: ${violation}`,
      { violation },
    );
}

/**
 * Collects the user's edits to one map as a `MapChange`, enforcing the map's role, state and
 * limits. On a shared map each edit is queued; on a private map it is applied to the base.
 *
 * @param {{ map: import("./stored-map.js").StoredMap, replica: object, limits: object, author: object, nowMs: number, createId: () => string, noticeLog: object }} options
 */
export function createChangeBuilder({
  map,
  replica,
  limits,
  author,
  nowMs,
  createId,
  noticeLog,
}) {
  const readOnlyReason = getReadOnlyReason(map);
  if (readOnlyReason)
    throw new MapDataError(
      "read_only",
      `map ${map.id} is read-only: ${readOnlyReason}`,
    );

  const records = new Map();
  const notices = [];
  let { itemCount, nextQueueIndex } = map;

  const getRecord = (entityType, id) =>
    records.get(id) ?? replica.getRecord(entityType, id);
  const getEntity = (entityType, id) =>
    resolveRecord(getRecord(entityType, id));

  function addEdit(entity, entityId, editFields) {
    const record = getRecord(entity, entityId);
    // An edit is newer than everything that its author saw, even if this phone's clock is behind.
    const seenTimes = [record.base, ...record.edits].map(
      (seen) => seen?.updatedAt ?? 0,
    );
    const updatedAt = Math.max(nowMs, Math.max(...seenTimes) + 1);
    const edit = { entity, entityId, payload: {}, updatedAt, ...editFields };

    if (map.accountId === null) {
      records.set(entityId, { ...record, base: applyEdit(record.base, edit) });
      return;
    }
    // A pending edit can hide a pulled change from the user, so the next one must conflict with it too.
    const baseVersion =
      record.edits[0]?.baseVersion ?? record.base?.version ?? 0;
    const queueFields = {
      id: createId(),
      baseVersion,
      queueIndex: nextQueueIndex++,
      attempts: 0,
    };
    records.set(entityId, queueEdit(record, Object.assign(edit, queueFields)));
  }

  function reserveItem() {
    itemCount += 1;
    assertWithinLimit("item_limit", itemCount, limits.itemsPerMap);
  }

  function reservePhoto(itemId) {
    const photoIds = new Set(
      [...replica.listViews("photo"), ...records.values()].map(({ id }) => id),
    );
    const itemPhotos = [...photoIds]
      .map((id) => getRecord("photo", id))
      .filter((record) => record.entity === "photo")
      .map(resolveRecord)
      .filter((photo) => photo.itemId === itemId && !photo.deleted);
    assertWithinLimit(
      "photo_limit",
      itemPhotos.length + 1,
      limits.photosPerItem,
    );
  }

  function reserveCapacity(entityType, { itemId }) {
    if (entityType === "item") reserveItem();
    if (entityType === "photo" && itemId) reservePhoto(itemId);
  }

  /** Keeps what another member changed while the user's form, opened on `original`, was open. Returns the edit's `replacedFields`. */
  function keepReplacedWork(record, payload, original) {
    const seenFields = pickSeenFields(original, payload);
    const notice = buildReplacementNotice(
      { entity: record.entity, payload, seenFields },
      resolveRecord(record),
    );
    if (notice) notices.push(...noticeLog.buildNotices(map, record, [notice]));
    return listReplacedFields(notice);
  }

  function updateEntity(entityType, id, changes, { original } = {}) {
    const entity = getEntity(entityType, id);
    if (!entity || entity.deleted)
      throw new MapDataError("not_found", `no ${entityType} has the id ${id}`);

    const payload = diffEntityFields(entityType, entity, changes);
    if (Object.keys(payload).length === 0) return;

    assertValidEntity(entityType, { ...entity, ...payload });
    if (entityType === "photo") reserveCapacity(entityType, payload);

    const replacedFields =
      original && map.accountId !== null
        ? keepReplacedWork(getRecord(entityType, id), payload, original)
        : [];
    const seenFields = pickSeenFields(entity, payload);
    addEdit(entityType, id, {
      op: "update",
      payload,
      seenFields,
      replacedFields,
    });
  }

  function deleteEntity(entityType, id) {
    const entity = getEntity(entityType, id);
    if (!entity || entity.deleted) return;

    if (entityType === "item") itemCount -= 1;
    addEdit(entityType, id, { op: "delete" });
  }

  function restoreEntity(entityType, id) {
    const entity = getEntity(entityType, id);
    if (!entity)
      throw new MapDataError("not_found", `no ${entityType} has the id ${id}`);
    if (!entity.deleted) return;

    reserveCapacity(entityType, entity);
    addEdit(entityType, id, { op: "restore" });
  }

  /** Returns the entity's id. Creating an id that exists changes nothing, so a retry is harmless. */
  function createEntity(entityType, fields) {
    const id = fields.id ?? createId();
    if (getEntity(entityType, id)) return id;

    assertValidEntity(entityType, fields);
    reserveCapacity(entityType, fields);
    addEdit(entityType, id, {
      op: "create",
      payload: omitDefaultFields(entityType, fields),
      author,
    });
    return id;
  }

  return {
    getEntity,
    createEntity,
    updateEntity,
    deleteEntity,
    restoreEntity,
    buildChange: () => ({
      records: [...records.values()],
      notices,
      mapFields: { nextQueueIndex, updatedAt: nowMs },
    }),
  };
}
