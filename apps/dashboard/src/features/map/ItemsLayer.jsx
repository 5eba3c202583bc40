import {
  buildScene,
  createSceneIndex,
  findItemsAt,
} from "@flankline/core/scene";
import { useMemo } from "react";
import { useMapTone } from "./basemap.js";
import {
  useMapCamera,
  useMapClick,
  useMapView,
  Z_INDEX,
} from "./map-context.js";
import { SceneLayer } from "./SceneLayer.jsx";

const MAX_PRIMITIVE_COUNT = 1500;
const MAX_CLUSTER_ZOOM = 19;

/** Draws items in their symbols. A click calls `onSelect(itemId)`, or zooms into a cluster. */
export function ItemsLayer({
  items,
  selectedItemId,
  zIndex = Z_INDEX.items,
  onSelect,
}) {
  const { bounds, zoom } = useMapView();
  const camera = useMapCamera();
  const tone = useMapTone();

  const index = useMemo(() => createSceneIndex(items), [items]);
  const scene = useMemo(
    () =>
      buildScene(index, {
        bounds,
        zoom,
        tone,
        selectedItemId,
        maxPrimitiveCount: MAX_PRIMITIVE_COUNT,
      }),
    [index, bounds, zoom, tone, selectedItemId],
  );

  // Lines and areas get a click only if no marker or label did.
  useMapClick(({ position }) => {
    const item = onSelect && findItemsAt(index, { position, zoom })[0];
    if (item) onSelect(item.id);
    return Boolean(item);
  }, Z_INDEX.grid);

  function handleSelect({ cluster, itemId }) {
    if (cluster && zoom < MAX_CLUSTER_ZOOM)
      camera.fitBounds(cluster.bounds, { maxZoom: MAX_CLUSTER_ZOOM });
    else onSelect?.(itemId ?? cluster.itemIds[0]);
  }

  return <SceneLayer scene={scene} zIndex={zIndex} onSelect={handleSelect} />;
}
