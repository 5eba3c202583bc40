import { MAX_MAP_NAME_LENGTH } from "@flankline/core/sync";
import { assertWithinLimit, MapDataError } from "./map-data-error.js";
import { buildPrivateMap } from "./stored-map.js";

function parseMapName(text) {
  const mapName = text.trim();
  if (mapName.length === 0 || mapName.length > MAX_MAP_NAME_LENGTH) {
    throw new MapDataError(
      "invalid_map_name",
      `name must have 1 to ${MAX_MAP_NAME_LENGTH} characters, got ${mapName.length}`,
    );
  }
  return mapName;
}

/** The user's changes to whole maps. A shared map changes on the server first. */
export function createMapCommands({
  storage,
  catalog,
  serverMaps,
  session,
  selectionStore,
  idGenerator,
}) {
  const { apiClient } = session;

  function getSignedInUser() {
    const { status, user } = session.store.getState();
    if (status !== "signedIn")
      throw new MapDataError(
        "sign_in_required",
        `status must be signedIn, got ${status}`,
      );
    return user;
  }

  async function requestMap(sendRequest) {
    const user = getSignedInUser();
    const serverMap = await sendRequest();
    await serverMaps.saveServerMap(serverMap, user);
    return catalog.getMap(serverMap.id);
  }

  /** Joined maps count against their Owner's plan only. */
  function assertCanAddMap() {
    const ownedMaps = catalog
      .listStoredMaps()
      .filter((map) => map.ownerId === map.accountId);
    assertWithinLimit(
      "map_limit",
      ownedMaps.length + 1,
      session.getPlan().limits.maps,
    );
  }

  /** Repeating the call with the same `id` after a lost response creates one shared map. */
  async function createMap({
    name,
    kind = "private",
    id = idGenerator.createId(),
  }) {
    const fields = { id, name: parseMapName(name) };
    if (kind === "shared") {
      if (!catalog.findStoredMap(id)) assertCanAddMap();
      return requestMap(() => apiClient.createMap(fields));
    }

    await storage.insertMap(() => {
      if (catalog.findStoredMap(id)) return null;
      assertCanAddMap();
      return buildPrivateMap({ ...fields, nowMs: session.getServerTimeMs() });
    });
    return catalog.getMap(id);
  }

  async function switchMap(mapId) {
    await storage.readReplica(catalog.getStoredMap(mapId).key);
    selectionStore.setState({ mapId });
  }

  async function updateMap(mapId, privateFields, sendRequest) {
    const { key, accountId } = catalog.getStoredMap(mapId);
    if (accountId !== null) return requestMap(sendRequest);

    await storage.updateMapFields(key, () => privateFields);
    return catalog.getMap(mapId);
  }

  async function renameMap(mapId, newName) {
    const fields = { name: parseMapName(newName) };
    return updateMap(mapId, fields, () => apiClient.updateMap(mapId, fields));
  }

  function archiveMap(mapId) {
    const fields = { state: "archived", archivedAt: session.getServerTimeMs() };
    return updateMap(mapId, fields, () => apiClient.archiveMap(mapId));
  }

  function restoreMap(mapId) {
    return updateMap(mapId, { state: "active", archivedAt: null }, () =>
      apiClient.restoreMap(mapId),
    );
  }

  async function deleteMap(mapId) {
    const { key, accountId } = catalog.getStoredMap(mapId);
    if (accountId === null)
      await storage.changeMap(key, () => ({ isMapDeleted: true }));
    else await serverMaps.departFromMap(key, () => apiClient.deleteMap(mapId));
  }

  async function leaveMap(mapId) {
    await serverMaps.departFromMap(catalog.getStoredMap(mapId).key, () =>
      apiClient.leaveMap(mapId),
    );
  }

  async function shareMap(mapId) {
    const map = catalog.getStoredMap(mapId);
    assertWithinLimit(
      "item_limit",
      map.itemCount,
      getSignedInUser().limits.itemsPerMap,
    );
    return requestMap(() =>
      apiClient.createMap({
        id: mapId,
        name: map.name,
        symbolSet: map.settings.symbolSet,
      }),
    );
  }

  async function updateMapSettings(mapId, changes) {
    await storage.updateMapFields(
      catalog.getStoredMap(mapId).key,
      ({ settings }) => ({
        settings: { ...settings, ...changes },
      }),
    );
  }

  async function refreshMaps() {
    await serverMaps.pullMapList(
      session.createAccountClient(),
      getSignedInUser(),
    );
  }

  return {
    createMap,
    switchMap,
    renameMap,
    archiveMap,
    restoreMap,
    deleteMap,
    shareMap,
    joinMap: (code) => requestMap(() => apiClient.joinMap(code)),
    leaveMap,
    refreshMaps,
    updateMapSettings,
  };
}
