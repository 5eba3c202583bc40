import { listEnabledOverlays } from "@flankline/core/layers";
import {
  containsPosition,
  intersectsBounds,
} from "@flankline/core/measurement";
import { useInstanceState } from "../../runtime/index.js";
import {
  useCatalogue,
  useIsServerOffline,
  useLayerSettings,
} from "../feeds/index.js";
import { getMapCamera, useBasemap, useMapView } from "../map/index.js";

/** Returns the chosen server basemap where it has tiles. Elsewhere Google's shows in its place. */
function useServerBasemap() {
  const { sourceId } = useBasemap();
  const source = useCatalogue()?.tileSources.find(({ id }) => id === sourceId);
  const hasTiles = useInstanceState(
    getMapCamera,
    ({ view }) =>
      Boolean(source) &&
      containsPosition(source.bounds, view.centre) &&
      view.zoom >= source.minZoom,
  );
  return hasTiles ? source : null;
}

/** Returns whether a server basemap replaces Google's. During a server outage Google's shows beneath it. */
export function useHidesGoogleTiles() {
  const isOffline = useIsServerOffline();
  return useServerBasemap() !== null && !isOffline;
}

/** Returns the tile sources to load from the server for the map's view, bottom first. */
export function useServerSources() {
  const basemap = useServerBasemap();
  const catalogue = useCatalogue();
  const settings = useLayerSettings();
  const isOffline = useIsServerOffline();
  const { bounds } = useMapView();

  const overlays =
    catalogue && !isOffline
      ? listEnabledOverlays(catalogue.tileSources, settings)
      : [];
  return [basemap, ...overlays].filter(
    (source) => source && intersectsBounds(source.bounds, bounds),
  );
}
