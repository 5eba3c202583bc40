import { getCombinedBounds } from "@flankline/core/scene";
import { useEffect, useRef } from "react";
import {
  useCurrentMap,
  useIsMapLoaded,
  useMapItems,
} from "../map-data/index.js";
import { useActivePanel, useMapCamera } from "../map/index.js";

// The margin leaves room for the names of the outermost items.
const FIT_OPTIONS = { maxZoom: 15, marginPt: 56 };

/** Fits the camera to a map's items once, after the user switches to it and it has downloaded. */
export function CurrentMapFitter() {
  const camera = useMapCamera();
  const { id: mapId, isDownloaded } = useCurrentMap();
  const isReady = useIsMapLoaded() && isDownloaded;
  const isPanelOpen = useActivePanel() !== null;
  const items = useMapItems();
  const fittedMapIdRef = useRef(camera.isPositioned() ? mapId : null);

  useEffect(() => {
    if (!isReady || fittedMapIdRef.current === mapId) return;

    fittedMapIdRef.current = mapId;
    // An open panel owns the camera: a fit would move a crosshair or leave a search result.
    if (items.length > 0 && !isPanelOpen)
      camera.fitBounds(getCombinedBounds(items), FIT_OPTIONS);
  }, [camera, isPanelOpen, isReady, items, mapId]);

  return null;
}
