import { useServices } from "../../runtime/index.js";
import { getTileLayerZIndex, listEnlargedTiles } from "./enlarged-tiles.js";
import { useOpaqueAreas } from "./opaque-areas.js";
import { TileOverlays } from "./TileOverlays.js";
import { useLiveView } from "./use-live-view.js";
import { useTileZIndex } from "./use-tile-z-index.js";

/** iOS's tile layer draws nothing beyond `maxZoom`, so there that zoom's tiles are ground overlays, which scale. */
export function IosTileLayer({ directoryUri, ...layer }) {
  const { UrlTile } = useServices().mapComponents;
  const opaqueAreas = useOpaqueAreas();
  const zIndex = useTileZIndex(
    useLiveView((view) => getTileLayerZIndex(layer, opaqueAreas, view)),
  );
  const addresses = useLiveView((view) =>
    listEnlargedTiles(layer, opaqueAreas, view),
  );

  return (
    <>
      <UrlTile
        urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
        maximumZ={layer.maxZoom}
        zIndex={zIndex}
      />
      <TileOverlays directoryUri={directoryUri} addresses={addresses} />
    </>
  );
}
