import { containsBounds } from "@flankline/core/measurement";
import { getItemBounds, getItemCentre } from "@flankline/core/scene";
import { useEffect, useEffectEvent } from "react";
import { useMapCamera } from "../map/index.js";

const MIN_ITEM_ZOOM = 14;

/**
 * Brings an item into view when the calling panel opens. It zooms in only from a distant view, and
 * a tap at `pressPosition` on a fire that is larger than the screen does not zoom out.
 */
export function useItemCamera(item, pressPosition) {
  const camera = useMapCamera();

  const showItem = useEffectEvent(() => {
    const view = camera.getView();
    const zoom = Math.max(view.zoom, MIN_ITEM_ZOOM);
    const bounds = getItemBounds(item);

    if (item.type === "point" || item.type === "label")
      camera.moveTo({ centre: getItemCentre(item), zoom });
    else if (pressPosition && !containsBounds(view.bounds, bounds))
      camera.moveTo({ centre: pressPosition });
    else camera.fitBounds(bounds, { maxZoom: zoom });
  });
  useEffect(() => showItem(), []);
}
