import { useMemo } from "react";
import { useInstanceState, useIsOnline, useNow } from "../../runtime/index.js";
import { usePreferences } from "../preferences/index.js";
import {
  getFeedLoader,
  getLayerSettingsStore,
  getReachabilityStore,
  getSavedCatalogueStore,
} from "./feed-instances.js";
import { useStrings } from "./strings.js";

const AGE_REFRESH_INTERVAL_MS = 30_000;

/** Returns the state of each loaded feed, by feed id. */
export function useFeeds() {
  return useInstanceState(getFeedLoader);
}

/** Returns which layers are on, and their options. */
export function useLayerSettings() {
  return useInstanceState(getLayerSettingsStore);
}

/** Returns whether the phone has no network, or one over which the server does not answer. */
export function useIsServerOffline() {
  const isOnline = useIsOnline();
  const isReachable = useInstanceState(
    getReachabilityStore,
    (state) => state.isReachable,
  );
  return !isOnline || !isReachable;
}

/** Returns the layer catalogue, or null before the first one. It has agency layers only while online. */
export function useCatalogue() {
  const isOffline = useIsServerOffline();
  const liveCatalogue = useInstanceState(
    getFeedLoader,
    (feeds) => feeds.catalogue?.body,
  );
  const savedCatalogue = useInstanceState(
    getSavedCatalogueStore,
    (state) => state.catalogue,
  );
  return !isOffline && liveCatalogue ? liveCatalogue : savedCatalogue;
}

/** Returns `{ t, nowMs, units, catalogue, hasNetwork }`, the context of the text functions of `core/layers`. */
export function useFeedContext() {
  const t = useStrings();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const { units } = usePreferences();
  const catalogue = useCatalogue();
  const hasNetwork = useIsOnline();
  return useMemo(
    () => ({ t, nowMs, units, catalogue, hasNetwork }),
    [t, nowMs, units, catalogue, hasNetwork],
  );
}
