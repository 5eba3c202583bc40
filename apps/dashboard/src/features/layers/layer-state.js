import {
  createFeedLoader,
  DEFAULT_LAYER_SETTINGS,
  listFeedRequests,
  listLayerRows,
} from "@flankline/core/layers";
import { useEffect, useMemo } from "react";
import { create } from "zustand";
import { definePersistedStore, useNow } from "../../runtime/index.js";
import { useLayerCatalogue, useMapView } from "../map/index.js";
import { usePreferences } from "../preferences/index.js";
import { useApiClient } from "../session/index.js";
import { useStrings } from "./strings.js";

const AGE_REFRESH_INTERVAL_MS = 30_000;

/** Which layers are on, and their options. The rings are on while they have a `ringCentre`. */
export const useLayerSettings = definePersistedStore("layers", {
  ...DEFAULT_LAYER_SETTINGS,
  showsGrid: false,
  ringCentre: null,
  ringIntervalIndex: 2,
});

/** The state of each loaded feed, by feed id. */
export const useFeeds = create(() => ({}));

/** Keeps the enabled feeds current for the enclosing map's view, while mounted. */
export function useFeedLoader() {
  const apiClient = useApiClient();
  const settings = useLayerSettings();
  const view = useMapView();
  const catalogue = useLayerCatalogue().data;
  const loader = useMemo(
    () => createFeedLoader({ store: useFeeds, apiClient }),
    [apiClient],
  );

  useEffect(
    () => loader.setRequests(listFeedRequests(settings, view, catalogue)),
    [loader, settings, view, catalogue],
  );
  useEffect(() => () => loader.setRequests([]), [loader]);
}

/** Returns `{ t, nowMs, units, catalogue }`, the context of the text functions of `core/layers`. */
export function useFeedContext() {
  const t = useStrings();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const { units } = usePreferences();
  const catalogue = useLayerCatalogue().data;
  return useMemo(
    () => ({ t, nowMs, units, catalogue }),
    [t, nowMs, units, catalogue],
  );
}

/** Returns the catalogue's layer rows for the map's view, with each one's age or lock reason. */
export function useLayerRows() {
  return listLayerRows({
    ...useFeedContext(),
    feeds: useFeeds(),
    settings: useLayerSettings(),
    bounds: useMapView().bounds,
  });
}
