import { intersectsBounds } from "@flankline/core/measurement";
import { useEffect } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import { useMapView } from "../map/index.js";
import { listVisibleTiles } from "./enlarged-tiles.js";

/** The SDK rounds the camera's zoom when it chooses tiles, so overlays take over before `maxZoom` ends. */
const ZOOM_MARGIN = 0.1;

/** The bounds of the enlarged layers on screen that lie above the basemap. */
const getCoveredAreaStore = defineInstance(() =>
  createStore(() => ({ areas: [] })),
);

function useCoveredArea(bounds) {
  const store = useInstance(getCoveredAreaStore);

  useEffect(() => {
    if (!bounds) return;
    const area = { bounds };
    store.setState(({ areas }) => ({ areas: [...areas, area] }));
    return () =>
      store.setState(({ areas }) => ({
        areas: areas.filter((other) => other !== area),
      }));
  }, [store, bounds]);
}

/**
 * iOS's tile layer draws nothing beyond its last zoom, so there that zoom's tiles are drawn as ground
 * overlays, which scale. Overlays have no zIndex, so a basemap leaves out those that could hide a sheet.
 */
export function EnlargedTiles({ directoryUri, bounds, maxZoom, isBasemap }) {
  const { Overlay } = useServices().mapComponents;
  const view = useMapView();
  const coveredAreas = useInstanceState(
    getCoveredAreaStore,
    (state) => state.areas,
  );
  const isEnlarged = view.zoom > maxZoom - ZOOM_MARGIN;

  useCoveredArea(
    isEnlarged && !isBasemap && intersectsBounds(view.bounds, bounds)
      ? bounds
      : null,
  );
  if (!isEnlarged) return null;

  const isCovered = (tile) =>
    isBasemap &&
    coveredAreas.some((area) => intersectsBounds(area.bounds, tile.bounds));

  return listVisibleTiles({
    viewBounds: view.bounds,
    layerBounds: bounds,
    zoom: maxZoom,
  })
    .filter((tile) => !isCovered(tile))
    .map(({ address, bounds: [west, south, east, north] }) => (
      <Overlay
        key={address}
        image={{ uri: `${directoryUri}/${address}` }}
        bounds={[
          [north, east],
          [south, west],
        ]}
      />
    ));
}
