import { useEffect } from "react";
import { useMapCamera } from "../../map/index.js";

const MIN_PHOTO_ZOOM = 14;

/** Centres the map on `position`, if there is one. It zooms in only from a distant view. */
export function useCentredMap(position) {
  const camera = useMapCamera();
  const { lat, lon } = position ?? {};

  useEffect(() => {
    if (lat === undefined) return;
    camera.moveTo({
      centre: { lat, lon },
      zoom: Math.max(camera.getView().zoom, MIN_PHOTO_ZOOM),
    });
  }, [camera, lat, lon]);
}
