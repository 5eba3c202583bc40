import { useEffect, useEffectEvent } from "react";
import { useMapCamera } from "./map-context.js";

/** Pans to `bounds` when the calling panel opens, unless they can already be seen beside it. */
export function useRevealBounds(bounds) {
  const camera = useMapCamera();
  const revealBounds = useEffectEvent(() => camera.revealBounds(bounds));

  useEffect(() => revealBounds(), []);
}
