import { buildBaseName } from "@flankline/core/format-catalog";
import { definePersistedStore } from "../../../runtime/index.js";
import { getMapData } from "../../map-data/index.js";

/** Holds `lastImport`, `{ mapId, fileName, itemIds }`, so that it can be undone after a restart too. */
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
 * @returns {Promise<{ mapId: string, fileName: string, itemIds: string[] }>}
 */
export async function saveImport(services, request, jobOptions) {
  const mapData = getMapData(services);
  const { mapId = request.mapId, itemIds } = request.mapId
    ? await mapData.importItems(request.mapId, request.items, jobOptions)
    : await importIntoNewMap(mapData, request, jobOptions);

  const lastImport = { mapId, fileName: request.fileName, itemIds };
  getLastImportStore(services).setState({ lastImport });
  return lastImport;
}

/** Deletes those items of an import that are still on its map. */
export async function undoImport(services, { mapId, itemIds }) {
  const mapData = getMapData(services);
  const presentIds = new Set(
    (await mapData.listItems(mapId)).map((item) => item.id),
  );

  await mapData.changeItems(mapId, {
    remove: itemIds.filter((id) => presentIds.has(id)),
  });
  getLastImportStore(services).setState({ lastImport: null });
}
