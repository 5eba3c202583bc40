import isEqual from "fast-deep-equal";

const sortParentsFirst = (notices) => [
  ...notices.filter((notice) => notice.entity === "item"),
  ...notices.filter((notice) => notice.entity !== "item"),
];

/** Returns `fields` without its link to an item that the target map lacks. */
function linkToParent(builder, fields, itemId = fields.itemId) {
  const hasParent =
    itemId && builder.getEntity("item", itemId)?.deleted === false;
  return { ...fields, itemId: hasParent ? itemId : null };
}

function repeatEdit(builder, { entity, entityId, fields, unsentEdit }) {
  if (unsentEdit.op === "delete") {
    builder.deleteEntity(entity, entityId);
  } else if (builder.getEntity(entity, entityId)) {
    builder.restoreEntity(entity, entityId);
    builder.updateEntity(entity, entityId, unsentEdit.payload);
  } else {
    builder.createEntity(entity, {
      ...linkToParent(builder, fields),
      id: entityId,
    });
  }
}

/** Returns each different version that `notices` keep of an entity. A photo has one file, so its versions are combined. */
function listVersions(notices) {
  const versionsById = new Map();

  for (const { entity, entityId, fields, unsentEdit } of notices) {
    const versions = versionsById.get(entityId) ?? [];
    const previousPhoto = entity === "photo" ? versions.pop() : undefined;
    const version = {
      entity,
      entityId,
      fields: { ...fields, ...previousPhoto?.fields, ...unsentEdit.payload },
    };
    if (!versions.some((other) => isEqual(other, version)))
      versions.push(version);
    versionsById.set(entityId, versions);
  }
  return [...versionsById.values()].flat();
}

/** The ways out of "Not sent". The notices go in the transaction that saves their content. */
export function createUnsentCommands({ editMap, idGenerator }) {
  const buildRemoval = (notices) => ({
    deletedNoticeIds: notices.map(({ id }) => id),
  });

  /** Makes the edits of `notices` again, as new edits. A deleted entity is restored. */
  async function sendAgain(notices) {
    for (const mapId of new Set(notices.map((notice) => notice.mapId))) {
      const mapNotices = sortParentsFirst(
        notices.filter((notice) => notice.mapId === mapId),
      );
      const repeatEdits = (builder) =>
        mapNotices.forEach((notice) => repeatEdit(builder, notice));
      await editMap(mapId, repeatEdits, buildRemoval(mapNotices));
    }
  }

  /** Saves the entities of `notices`, as the losing side last saw them, on the map `mapId`. */
  async function copyUnsentToMap(notices, mapId) {
    const copyIds = new Map();

    function copyEntities(builder) {
      for (const { entity, entityId, fields } of sortParentsFirst(
        listVersions(notices),
      )) {
        // A photo's file is found by the photo's id.
        const id = entity === "photo" ? entityId : idGenerator.createId();
        const copiedFields = linkToParent(
          builder,
          fields,
          copyIds.get(fields.itemId),
        );
        repeatEdit(builder, {
          entity,
          entityId: id,
          fields: copiedFields,
          unsentEdit: { op: "create", payload: copiedFields },
        });
        copyIds.set(entityId, id);
      }
    }
    await editMap(mapId, copyEntities, buildRemoval(notices));
  }

  return { sendAgain, copyUnsentToMap };
}
