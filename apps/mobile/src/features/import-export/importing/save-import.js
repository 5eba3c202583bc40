import { buildBaseName } from "@flankline/core/format-catalog";
import { definePersistedStore } from "../../../runtime/index.js";
import { getMapData } from "../../map-data/index.js";

/** Holds the latest result of `saveImport`, so that it can be undone after a restart too. */
export const getLastImportStore = definePersistedStore("lastImport", {
  lastImport: null,
});

async function importIntoNewMap(mapData, { fileName, items }, jobOptions) {
  const { id: mapId } = await mapData.createMap({
    name: buildBaseName(fileName.replace(/\.\w+$/, "")),
  });
  try {
    return { mapId, ...(await mapData.importItems(mapId, items, jobOptions)) };
  } catch (error) {
    await mapData.deleteMap(mapId);
    throw error;
  }
}

/**
 * Adds every item to a map, or none of them.
 *
 * @param {{ mapId: string | null, fileName: string, items: object[] }} request A null `mapId` creates a private map.
 * @returns {Promise<{ mapId: string, fileName: string, itemIds: string[], importedAt: number }>}
 */
export async function saveImport(services, request, jobOptions) {
  const mapData = getMapData(services);
  const { mapId = request.mapId, itemIds } = request.mapId
    ? await mapData.importItems(request.mapId, request.items, jobOptions)
    : await importIntoNewMap(mapData, request, jobOptions);

  const firstItem = (await mapData.listItems(mapId)).find(
    ({ id }) => id === itemIds[0],
  );
  const lastImport = {
    mapId,
    fileName: request.fileName,
    itemIds,
    importedAt: firstItem.createdAt,
  };
  getLastImportStore(services).setState({ lastImport });
  return lastImport;
}

/**
 * Deletes the items of an import, except those that anyone has since edited or photographed.
 *
 * @returns {Promise<{ keptCount: number }>}
 */
export async function undoImport(services, { mapId, itemIds, importedAt }) {
  const mapData = getMapData(services);
  const importedIds = new Set(itemIds);
  const photographedIds = new Set(
    (await mapData.listPhotos(mapId)).map((photo) => photo.itemId),
  );
  const items = (await mapData.listItems(mapId)).filter((item) =>
    importedIds.has(item.id),
  );
  // Sharing a private map resets `createdAt`, so that comparison alone would miss an earlier edit.
  const isEdited = (item) =>
    item.updatedAt > Math.min(item.createdAt, importedAt);
  const unchangedItems = items.filter(
    (item) => !isEdited(item) && !photographedIds.has(item.id),
  );

  await mapData.changeItems(mapId, {
    remove: unchangedItems.map((item) => item.id),
  });
  getLastImportStore(services).setState({ lastImport: null });
  return { keptCount: items.length - unchangedItems.length };
}
