import { useShallow } from "zustand/react/shallow";
import { useInstanceState, useServices } from "../../runtime/index.js";
import { computeViewBounds, getMapCamera } from "../map/index.js";
import {
  getTileBounds,
  getTileLayerZIndex,
  listEnlargedTiles,
} from "./enlarged-tiles.js";
import { useOpaqueAreas } from "./opaque-areas.js";
import { useTileZIndex } from "./use-tile-z-index.js";

/** Selects from the view while the map moves. The caller renders only when the selection changes. */
function useLiveView(selector) {
  return useInstanceState(
    getMapCamera,
    useShallow(({ liveCamera, view }) =>
      selector({
        zoom: liveCamera.zoom,
        bounds: computeViewBounds(liveCamera, view),
      }),
    ),
  );
}

/** iOS's tile layer draws nothing beyond `maxZoom`, so there that zoom's tiles are ground overlays, which scale. */
export function IosTileLayer({ directoryUri, ...layer }) {
  const { Overlay, UrlTile } = useServices().mapComponents;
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
      {addresses.map((address) => {
        const [west, south, east, north] = getTileBounds(address);
        return (
          <Overlay
            key={address}
            image={{ uri: `${directoryUri}/${address}` }}
            bounds={[
              [north, east],
              [south, west],
            ]}
          />
        );
      })}
    </>
  );
}
