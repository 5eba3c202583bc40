import { listEnabledOverlays } from "@flankline/core/layers";
import { useIsServerOffline, useLayerSettings } from "../feeds/index.js";
import { LocalTileLayer } from "../local-tiles/index.js";
import { Z_INDEX } from "../map/index.js";
import { MapChildren } from "../scene/index.js";
import { useShownPacks } from "./pack-display.js";
import { getPackPath } from "./pack-plan.js";

function renderTileLayer({ id, bounds, downloadedAt }, source, zIndex) {
  // The map remembers a missing tile, and Android restores a moved layer's first options. So the
  // layer is replaced when its download completes or its zIndex changes.
  return (
    <LocalTileLayer
      key={`${zIndex}/${id}/${source.id}/${downloadedAt}`}
      directoryPath={getPackPath(id, source.id)}
      bounds={bounds}
      maxZoom={source.maxZoom}
      tileSizePx={source.tileSizePx}
      zIndex={zIndex}
    />
  );
}

/** Draws the downloaded basemaps and, while offline, their enabled overlays. */
export function PackTileLayers() {
  const settings = useLayerSettings();
  const isOffline = useIsServerOffline();

  function renderPack(pack, packIndex) {
    const [basemap, ...overlays] = pack.sources;
    const shownOverlays = isOffline
      ? listEnabledOverlays(overlays, settings)
      : [];
    return [
      renderTileLayer(pack, basemap, Z_INDEX.offlinePack + packIndex),
      ...shownOverlays.map((overlay) =>
        renderTileLayer(pack, overlay, Z_INDEX.overlay + packIndex),
      ),
    ];
  }

  return <MapChildren>{useShownPacks().flatMap(renderPack)}</MapChildren>;
}
