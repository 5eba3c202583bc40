import { use, useLayoutEffect } from "react";
import { MapContext, useMapClick } from "./map-context.js";

/**
 * Draws `{ polygons, polylines, markers, labels }`, each optional. A marker has a symbol's
 * `markerId` or its own `svg`. `onSelect` gets the clicked marker or label, unless it `isDecoration`.
 */
export function SceneLayer({ scene, zIndex, onSelect }) {
  const { sceneCanvas } = use(MapContext);

  useLayoutEffect(
    () => sceneCanvas.addLayer({ scene, zIndex }),
    [sceneCanvas, scene, zIndex],
  );

  useMapClick(({ point }) => {
    const primitive = onSelect && sceneCanvas.findPrimitive(scene, point);
    if (primitive) onSelect(primitive);
    return Boolean(primitive);
  }, zIndex);

  return null;
}
