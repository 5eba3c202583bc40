import { EDITED_FIELDS } from "./fault-oracle.js";

// Editing only the oldest items makes the phones collide often.
const CONTENDED_ITEM_COUNT = 3;

/** Returns the function that makes a random edit on a phone and resolves with its `Action`s. */
export function createRandomEditor({ mapId, pickElement }) {
  const lastDeletedIds = new Map();
  let valueCount = 0;

  function buildUniqueValue(field) {
    valueCount += 1;
    return field === "geometry"
      ? { type: "Point", coordinates: [150 + valueCount / 1024, -33.5] }
      : `${field} ${valueCount}`;
  }

  async function createItem({ mapData }) {
    const fields = Object.fromEntries(
      EDITED_FIELDS.map((field) => [field, buildUniqueValue(field)]),
    );
    const { id } = await mapData.createItem(mapId, {
      type: "point",
      ...fields,
    });
    return EDITED_FIELDS.map((field) => ({
      itemId: id,
      field,
      value: fields[field],
    }));
  }

  async function updateItem({ mapData }, original) {
    const field = pickElement(EDITED_FIELDS);
    const value = buildUniqueValue(field);
    await mapData.updateItem(
      mapId,
      original.id,
      { [field]: value },
      { original },
    );
    return [{ itemId: original.id, field, value, seenValue: original[field] }];
  }

  async function deleteItem(phone, { id: itemId }) {
    await phone.mapData.deleteItem(mapId, itemId);
    lastDeletedIds.set(phone, itemId);
    return [{ itemId, op: "delete" }];
  }

  async function undoDeletion(phone) {
    const itemId = lastDeletedIds.get(phone);
    if (!lastDeletedIds.delete(phone)) return [];

    await phone.mapData.restoreItem(mapId, itemId);
    return [{ itemId, op: "restore" }];
  }

  const weightedEdits = [
    createItem,
    createItem,
    ...Array(8).fill(updateItem),
    deleteItem,
    undoDeletion,
  ];

  return async function editRandomly(phone) {
    const items = await phone.mapData.listItems(mapId);
    if (items.length === 0) return createItem(phone);
    return pickElement(weightedEdits)(
      phone,
      pickElement(items.slice(0, CONTENDED_ITEM_COUNT)),
    );
  };
}
