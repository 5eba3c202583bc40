import { buildEntityFields, resolveRecord } from "@flankline/core/sync";
import isEqual from "fast-deep-equal";
import { isEmptyRecord } from "./repository.js";

/** Returns what screens get for a record, or null if the entity is deleted. */
export function buildEntityView(record, mapId) {
  const entity = resolveRecord(record);
  if (!entity || entity.deleted) return null;

  const view = buildEntityFields(record.entity, entity);
  view.id = record.id;
  view.mapId = mapId;
  view.authorId = entity.authorId ?? null;
  view.authorName = entity.authorName ?? null;
  view.createdAt = entity.createdAt;
  view.updatedAt = entity.updatedAt;
  if (record.entity === "photo") {
    view.isUploaded = entity.isUploaded ?? false;
    view.isSynced = record.base?.version > 0;
  }
  return view;
}

/**
 * One map's records in memory. A view, and a list of views, keeps its identity until its content
 * changes, so that sync traffic redraws nothing that is already on screen.
 */
export function createReplica(mapId) {
  const records = new Map();
  const pendingRecords = new Map();
  const views = { item: new Map(), photo: new Map(), trackChunk: new Map() };
  const viewLists = {};

  function updateView(record) {
    const viewsById = views[record.entity];
    const view = buildEntityView(record, mapId);
    if (isEqual(view, viewsById.get(record.id) ?? null)) return false;

    if (view) viewsById.set(record.id, view);
    else viewsById.delete(record.id);
    viewLists[record.entity] = null;
    return true;
  }

  /** Returns whether any view changed. */
  function putRecords(changedRecords) {
    let hasChanged = false;
    for (const record of changedRecords) {
      if (isEmptyRecord(record)) records.delete(record.id);
      else records.set(record.id, record);

      if (record.edits.length > 0) pendingRecords.set(record.id, record);
      else pendingRecords.delete(record.id);

      if (updateView(record)) hasChanged = true;
    }
    return hasChanged;
  }

  function listViews(entityType) {
    viewLists[entityType] ??= [...views[entityType].values()];
    return viewLists[entityType];
  }

  return {
    putRecords,
    listViews,
    getView: (entityType, id) => views[entityType].get(id),
    /** Returns an empty record for an unknown `id`. */
    getRecord: (entity, id) =>
      records.get(id) ?? { id, entity, base: null, edits: [] },
    listRecords: () => [...records.values()],
    listPendingRecords: () => [...pendingRecords.values()],
  };
}
