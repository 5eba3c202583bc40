import { listEnabledOverlays } from "@flankline/core/layers";
import { useIsServerOffline, useLayerSettings } from "../feeds/index.js";
import { LocalTileLayer } from "../local-tiles/index.js";
import { Z_INDEX } from "../map/index.js";
import { useShownPacks } from "./pack-display.js";
import { getPackPath } from "./pack-plan.js";

/** Draws the downloaded basemaps and, while offline, their enabled overlays. */
export function PackTileLayers() {
  const settings = useLayerSettings();
  const isOffline = useIsServerOffline();

  return useShownPacks().flatMap(
    (
      { id, bounds, sources: [basemap, ...overlays], downloadedAt },
      packIndex,
    ) =>
      [
        basemap,
        ...(isOffline ? listEnabledOverlays(overlays, settings) : []),
      ].map((source) => (
        <LocalTileLayer
          // The map remembers a missing tile, so the layer is replaced when its download completes.
          key={`${id}/${source.id}/${downloadedAt}`}
          directoryPath={getPackPath(id, source.id)}
          bounds={bounds}
          maxZoom={source.maxZoom}
          tileSizePx={source.tileSizePx}
          zIndex={
            (source === basemap ? Z_INDEX.offlinePack : Z_INDEX.overlay) +
            packIndex
          }
        />
      )),
  );
}
