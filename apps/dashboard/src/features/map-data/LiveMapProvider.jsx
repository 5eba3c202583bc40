import { createContext, use, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useNow } from "../../runtime/index.js";
import { useApiClient } from "../session/index.js";
import { createItemEditor } from "./item-edits.js";
import { createLiveMap } from "./live-map.js";

const CLOCK_INTERVAL_MS = 5000;

const LiveMapContext = createContext(null);

/** Keeps one map live for its descendants. Give it `key={mapId}`. */
export function LiveMapProvider({ mapId, children }) {
  const apiClient = useApiClient();
  const [liveMap] = useState(() =>
    createLiveMap({ apiClient, WebSocket, mapId }),
  );

  useEffect(() => liveMap.startUpdates(), [liveMap]);
  useEffect(() => {
    window.addEventListener("online", liveMap.reconnect);
    window.addEventListener("offline", liveMap.refresh);
    return () => {
      window.removeEventListener("online", liveMap.reconnect);
      window.removeEventListener("offline", liveMap.refresh);
    };
  }, [liveMap]);

  return <LiveMapContext value={liveMap}>{children}</LiveMapContext>;
}

/** The open map's `refresh` and `reconnect`. */
export function useLiveMap() {
  return use(LiveMapContext);
}

/** Selects from the open map's state. */
export function useLiveMapState(selector) {
  return useStore(useLiveMap().store, selector);
}

/** The open map, with the user's `role` and its `limits`. */
export function useCurrentMap() {
  return useLiveMapState((state) => state.map);
}

/** The open map's items, most recently edited first. */
export function useMapItems() {
  return useLiveMapState((state) => state.items);
}

/** The open map's photos, newest first. */
export function useMapPhotos() {
  return useLiveMapState((state) => state.photos);
}

/** Whether the server would accept the user's edits. */
export function useCanEdit() {
  return useLiveMapState(
    ({ map }) => map.state === "active" && map.role !== "viewer",
  );
}

/** The server's time, updated every few seconds. Ages use it, since this computer's clock may be wrong. */
export function useServerNow() {
  return (
    useNow(CLOCK_INTERVAL_MS) + useLiveMapState((state) => state.clockOffsetMs)
  );
}

/** `updateItem`, `createItems` and `deleteCreatedItems` for the open map. */
export function useItemEditor() {
  const apiClient = useApiClient();
  const { mapId, getServerTime } = useLiveMap();

  return useMemo(
    () =>
      createItemEditor({
        apiClient,
        mapId,
        getServerTime,
      }),
    [apiClient, mapId, getServerTime],
  );
}
