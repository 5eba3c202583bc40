import { useInstanceState, useServices } from "../../runtime/index.js";
import { getMapCamera } from "../map/index.js";
import {
  exceedsNativeOverzoom,
  listOverzoomedTiles,
} from "./enlarged-tiles.js";
import { useOpaqueAreas } from "./opaque-areas.js";
import { TileOverlays } from "./TileOverlays.js";
import { useLiveView } from "./use-live-view.js";

/** Android's tile layer enlarges `maxZoom` until one pixel fills a tile. From there, ground overlays take over. */
export function AndroidTileLayer({ directoryUri, opacity = 1, ...layer }) {
  const { UrlTile } = useServices().mapComponents;
  const isOverzoomed = useInstanceState(getMapCamera, ({ liveCamera }) =>
    exceedsNativeOverzoom(layer, liveCamera),
  );

  // An overlay has no opacity on Android, so it would hide what the user chose to see through the layer.
  const hasOverlays = isOverzoomed && opacity === 1;

  // `minimumZ` is not set: with `maximumNativeZ`, Android dereferences a null URL below it.
  return (
    <>
      <UrlTile
        urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
        tileSize={layer.tileSizePx}
        maximumNativeZ={layer.maxZoom}
        zIndex={layer.zIndex}
        opacity={opacity}
      />
      {hasOverlays && (
        <OverzoomedTiles directoryUri={directoryUri} layer={layer} />
      )}
    </>
  );
}

function OverzoomedTiles({ directoryUri, layer }) {
  const opaqueAreas = useOpaqueAreas();
  const addresses = useLiveView((view) =>
    listOverzoomedTiles(layer, opaqueAreas, view),
  );
  return <TileOverlays directoryUri={directoryUri} addresses={addresses} />;
}
