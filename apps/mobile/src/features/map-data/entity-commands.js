import { buildTrackChunks } from "@flankline/core/sync";
import { createTask } from "@flankline/core/tasks";
import { createChangeBuilder } from "./change-builder.js";
import { assertWithinLimit, MapDataError } from "./map-data-error.js";

/** Returns the author fields that the server will give an entity created by `user`. */
export function buildAuthor(user) {
  return {
    authorId: user?.id ?? null,
    authorName: user?.callsign ?? user?.displayName ?? null,
  };
}

/** The user's changes to items, photos and tracks. Each command is one transaction. */
export function createEntityCommands({
  storage,
  catalog,
  noticeLog,
  session,
  idGenerator,
}) {
  /** Commits the edits that `addEdits` makes on a change builder, and resolves with the replica. */
  async function editMap(mapId, addEdits, changeOptions) {
    return storage.changeMap(
      catalog.getStoredMap(mapId).key,
      async (map, replica) => {
        const builder = createChangeBuilder({
          map,
          replica,
          limits: map.limits ?? session.getPlan().limits,
          author: buildAuthor(session.store.getState().user),
          nowMs: session.getServerTimeMs(),
          createId: idGenerator.createId,
          noticeLog,
        });
        await addEdits(builder);
        return { ...builder.buildChange(), ...changeOptions };
      },
    );
  }

  function addItem(builder, fields) {
    const { trackSegments } = fields;
    if (!trackSegments || builder.getEntity("item", fields.id))
      return builder.createEntity("item", fields);

    const trackId = fields.trackId ?? idGenerator.createId();
    const itemId = builder.createEntity("item", { ...fields, trackId });
    for (const chunk of buildTrackChunks({
      trackId,
      itemId,
      segments: trackSegments,
    })) {
      builder.createEntity("trackChunk", chunk);
    }
    return itemId;
  }

  async function changeItems(mapId, { create = [], update = [], remove = [] }) {
    let createdIds;
    const replica = await editMap(mapId, (builder) => {
      for (const id of remove) builder.deleteEntity("item", id);
      for (const { id, original, ...changes } of update)
        builder.updateEntity("item", id, changes, { original });
      createdIds = create.map((fields) => addItem(builder, fields));
    });
    return createdIds.map((id) => replica.getView("item", id));
  }

  async function createItem(mapId, fields) {
    const [item] = await changeItems(mapId, { create: [fields] });
    return item;
  }

  function assertCanAddItems(mapId, addedCount) {
    const { canEdit, itemCount, limits } = catalog.getMap(
      catalog.getStoredMap(mapId).id,
    );
    if (!canEdit)
      throw new MapDataError("read_only", `map ${mapId} is read-only`);
    assertWithinLimit("item_limit", itemCount + addedCount, limits.itemsPerMap);
  }

  async function importItems(mapId, fieldsList, { onProgress, signal } = {}) {
    assertCanAddItems(mapId, fieldsList.length);

    const task = createTask({ onProgress, signal });
    const itemIds = [];
    const addItems = (builder) =>
      task.createSubtask(0, 0.5).forEach(fieldsList, (fields) => {
        // An imported file can carry the ids of the map that it was exported from.
        itemIds.push(addItem(builder, { ...fields, id: null, trackId: null }));
      });
    await editMap(mapId, addItems, {
      onProgress: task.createSubtask(0.5, 1).reportProgress,
    });
    return { itemIds, undo: () => changeItems(mapId, { remove: itemIds }) };
  }

  async function createPhoto(mapId, fields) {
    const id = fields.id ?? idGenerator.createId();
    const replica = await editMap(mapId, (builder) =>
      builder.createEntity("photo", { ...fields, id }),
    );
    return replica.getView("photo", id);
  }

  /**
   * Returns a command `(mapId, id)` that resolves with the entity's view, if it has one. An update
   * also takes `changes` and `{ original }`, the entity on which the user's form was opened.
   */
  function defineCommand(entityType, builderMethod) {
    return async (mapId, id, changes, options) => {
      const replica = await editMap(mapId, (builder) =>
        builder[builderMethod](entityType, id, changes, options),
      );
      return replica.getView(entityType, id);
    };
  }

  return {
    editMap,
    changeItems,
    importItems,
    createItem,
    updateItem: defineCommand("item", "updateEntity"),
    deleteItem: defineCommand("item", "deleteEntity"),
    restoreItem: defineCommand("item", "restoreEntity"),
    createPhoto,
    updatePhoto: defineCommand("photo", "updateEntity"),
    deletePhoto: defineCommand("photo", "deleteEntity"),
    restorePhoto: defineCommand("photo", "restoreEntity"),
    saveTrack: (mapId, { trackId, item, segments }) =>
      createItem(mapId, { ...item, trackId, trackSegments: segments }),
  };
}
