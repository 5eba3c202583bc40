import { getItemBounds, getItemCentre } from "@flankline/core/scene";
import { useEffect, useEffectEvent } from "react";
import { useMapCamera } from "../map/index.js";

const MIN_ITEM_ZOOM = 14;

/** Brings an item into view when the calling panel opens. It zooms in only from a distant view. */
export function useItemCamera(item) {
  const camera = useMapCamera();

  const showItem = useEffectEvent(() => {
    const zoom = Math.max(camera.getView().zoom, MIN_ITEM_ZOOM);
    if (item.type === "point" || item.type === "label")
      camera.moveTo({ centre: getItemCentre(item), zoom });
    else camera.fitBounds(getItemBounds(item), { maxZoom: zoom });
  });
  useEffect(() => showItem(), []);
}
