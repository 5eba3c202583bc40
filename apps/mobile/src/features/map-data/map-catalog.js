import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { MapDataError } from "./map-data-error.js";
import { buildMapView, buildPrivateMap } from "./stored-map.js";
import { useStrings } from "./strings.js";

/**
 * The maps that the person holding the phone may see, which are the private maps and their own
 * account's shared maps, and which of them is current.
 */
export function createMapCatalog({
  storage,
  session,
  selectionStore,
  idGenerator,
}) {
  const store = createStore(() => ({ maps: [], currentMapId: null }));
  let defaultMap = null;

  const getAccountId = () => session.store.getState().user?.id ?? null;

  function listStoredMaps() {
    const visibleAccountIds = [null, getAccountId()];
    return storage.store
      .getState()
      .maps.filter((map) => visibleAccountIds.includes(map.accountId));
  }

  const findStoredMap = (mapId) =>
    listStoredMaps().find(({ id }) => id === mapId);

  function getStoredMap(mapId) {
    const map = findStoredMap(mapId);
    if (!map) throw new MapDataError("not_found", `no map has the id ${mapId}`);
    return map;
  }

  /** The map that is shown, and then saved, when there is no other: screens always have one. */
  function getDefaultMap() {
    defaultMap ??= buildPrivateMap({
      id: idGenerator.createId(),
      name: useStrings.translate("defaultMapName"),
      nowMs: session.getServerTimeMs(),
    });
    return defaultMap;
  }

  function saveDefaultMap() {
    return storage.insertMap(() =>
      listStoredMaps().length === 0 ? getDefaultMap() : null,
    );
  }

  function buildStableView(storedMap) {
    const view = buildMapView(storedMap, session.getPlan().limits);
    const previousView = store.getState().maps.find(({ id }) => id === view.id);
    return isEqual(view, previousView) ? previousView : view;
  }

  /** Publishes the visible maps, most recently changed first. Resolves once there is a saved one. */
  async function updateViews() {
    const storedMaps = listStoredMaps();
    const isEmpty = storedMaps.length === 0;
    if (!isEmpty) defaultMap = null;

    const maps = (isEmpty ? [getDefaultMap()] : storedMaps)
      .map(buildStableView)
      .sort(
        (first, second) =>
          second.updatedAt - first.updatedAt || first.key - second.key,
      );
    const preferredIds = [
      selectionStore.getState().mapId,
      store.getState().currentMapId,
    ];
    const currentMapId =
      preferredIds.find((id) => maps.some((map) => map.id === id)) ??
      maps[0].id;
    if (!isEqual({ maps, currentMapId }, store.getState()))
      store.setState({ maps, currentMapId });

    if (isEmpty) await saveDefaultMap();
  }

  const getMap = (mapId) =>
    store.getState().maps.find(({ id }) => id === mapId);

  return {
    store,
    updateViews,
    getAccountId,
    listStoredMaps,
    findStoredMap,
    getStoredMap,
    getMap,
    getCurrentMap: () => getMap(store.getState().currentMapId),
  };
}
