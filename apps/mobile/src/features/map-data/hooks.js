import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import {
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import { useSession } from "../session/index.js";
import { filterVisiblePhotos } from "./entity-queries.js";
import { getMapData } from "./map-data-instance.js";

const NO_ENTITIES = [];

const findMap = ({ maps, currentMapId }, mapId = currentMapId) =>
  maps.find(({ id }) => id === mapId);

/** Returns the commands and queries of `createMapData`. */
export const useMapData = () => useInstance(getMapData);

/** Returns the visible maps, most recently changed first. */
export const useMaps = () =>
  useInstanceState(getMapData, (state) => state.maps);

/** Returns the map that the home screen shows. There always is one. */
export const useCurrentMap = () =>
  useInstanceState(getMapData, (state) => findMap(state));

/** Returns a visible map, or undefined. */
export const useMap = (mapId) =>
  useInstanceState(getMapData, (state) => findMap(state, mapId));

/** Keeps a map's replica loaded. `selector` gets undefined until it is. */
function useReplica(mapId, selector) {
  const { errorReporter } = useServices();
  const { storage } = useMapData();
  const mapKey = useInstanceState(
    getMapData,
    (state) => findMap(state, mapId)?.key,
  );

  useEffect(() => {
    if (mapKey === undefined) return undefined;

    storage.readReplica(mapKey).catch(errorReporter.reportError);
    return storage.retainReplica(mapKey);
  }, [storage, mapKey, errorReporter]);

  return useSyncExternalStore(storage.store.subscribe, () =>
    selector(storage.getLoadedReplica(mapKey)),
  );
}

/** Returns the items of a map, by default the current one. An unchanged item keeps its identity. */
export function useMapItems(mapId) {
  return useReplica(
    mapId,
    (replica) => replica?.listViews("item") ?? NO_ENTITIES,
  );
}

/** Returns an item of the current map, or undefined once it is deleted. */
export function useMapItem(itemId) {
  return useReplica(undefined, (replica) => replica?.getView("item", itemId));
}

/** Returns whether the entities of a map, by default the current one, have been read from SQLite. */
export function useIsMapLoaded(mapId) {
  return useReplica(mapId, Boolean);
}

/** Returns the photos of a map, by default the current one. */
export function useMapPhotos(mapId) {
  const selectPhotos = (replica) =>
    filterVisiblePhotos(replica?.listViews("photo") ?? NO_ENTITIES, replica);
  return useReplica(mapId, useShallow(selectPhotos));
}

/** Returns the sync notices of the account and of deleted accounts, oldest first. */
export function useNotices() {
  const accountId = useSession().user?.id;
  const notices = useStore(
    useMapData().storage.store,
    (state) => state.notices,
  );
  return useMemo(
    () =>
      notices.filter((notice) => [accountId, null].includes(notice.accountId)),
    [notices, accountId],
  );
}
