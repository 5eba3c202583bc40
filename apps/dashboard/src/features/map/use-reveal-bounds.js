import {
  getBoundsCentre,
  getLongitudeSpan,
  intersectsBounds,
  wrapLongitude,
} from "@flankline/core/measurement";
import { useEffect, useEffectEvent } from "react";
import { useMapCamera, useMapView } from "./map-context.js";

// The parts of the view that the right panel and the toolbar leave clear.
const CLEAR_WIDTH_SHARE = 0.62;
const CLEAR_HEIGHT_SHARE = 0.85;

/** Pans to `bounds` when the calling panel opens, unless they can already be seen beside it. */
export function useRevealBounds(bounds) {
  const camera = useMapCamera();
  const view = useMapView();

  const revealBounds = useEffectEvent(() => {
    const [west, south, east, north] = view.bounds;
    const clearEast = wrapLongitude(
      west + getLongitudeSpan(west, east) * CLEAR_WIDTH_SHARE,
    );
    const clearNorth = south + (north - south) * CLEAR_HEIGHT_SHARE;
    if (!intersectsBounds([west, south, clearEast, clearNorth], bounds))
      camera.moveTo({ centre: getBoundsCentre(bounds) });
  });

  useEffect(() => revealBounds(), []);
}
