import { getSourceTone, selectBasemapSource } from "@flankline/core/layers";
import { useQuery } from "@tanstack/react-query";
import { definePersistedStore } from "../../runtime/index.js";
import { useThemeName } from "../preferences/index.js";
import { useApiClient } from "../session/index.js";
import { useMapView } from "./map-context.js";

const CATALOGUE_STALE_TIME_MS = 5 * 60_000;

/** The user's basemap choice, `{ style, sourceId }`. */
export const useBasemapChoice = definePersistedStore("basemap", {
  style: "terrain",
  sourceId: null,
});

/** The query for the server's `{ tileSources, providers }`. */
export function useLayerCatalogue() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ["layers"],
    queryFn: () => apiClient.request({ url: "/layers" }),
    staleTime: CATALOGUE_STALE_TIME_MS,
  });
}

/** The tile source that the enclosing MapView draws, or null where none covers its centre. */
export function useBasemapSource() {
  const tileSources = useLayerCatalogue().data?.tileSources ?? [];
  return selectBasemapSource(tileSources, {
    ...useBasemapChoice(),
    centre: useMapView().centre,
    tone: useThemeName(),
  });
}

/** Whether symbols are drawn over a "light" or a "dark" basemap. */
export function useMapTone() {
  const themeName = useThemeName();
  const source = useBasemapSource();
  const { zoom } = useMapView();

  if (!source || zoom < source.minZoom) return themeName;
  return getSourceTone(source);
}
