import { readMapView } from "./map-camera.js";
import styles from "./MapView.module.css";
import { createMarkerImageCache } from "./marker-images.js";
import { paintScene } from "./paint-scene.js";
import {
  createScreenProjection,
  findPrimitiveAt,
} from "./screen-projection.js";

/**
 * Paints scenes on a canvas above MapLibre's tiles, in the same frame as each camera move.
 * Scenes are already culled and simplified, so a GeoJSON source would only add a worker round trip.
 */
export function createSceneCanvas(map) {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d");
  const getMarkerImage = createMarkerImageCache(requestPaint);
  const layers = new Set();
  let frameId = null;

  function readProjection() {
    const { clientWidth: widthPx, clientHeight: heightPx } = map.getContainer();
    return createScreenProjection({ ...readMapView(map), widthPx, heightPx });
  }

  function paintLayers() {
    cancelAnimationFrame(frameId);
    frameId = null;

    const { width, height } = map.getCanvas();
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    const pixelRatio = width / map.getContainer().clientWidth;
    context.reset();
    context.scale(pixelRatio, pixelRatio);

    const surface = { context, projection: readProjection(), getMarkerImage };
    for (const { scene } of [...layers].sort(
      (first, second) => first.zIndex - second.zIndex,
    ))
      paintScene(surface, scene);
  }

  function requestPaint() {
    frameId ??= requestAnimationFrame(paintLayers);
  }

  canvas.className = styles.sceneCanvas;
  map.getCanvas().after(canvas);
  map.on("move", paintLayers);
  document.fonts.addEventListener("loadingdone", requestPaint);
  map.once("remove", () =>
    document.fonts.removeEventListener("loadingdone", requestPaint),
  );

  return {
    /** Shows `{ scene, zIndex }` until the returned function is called. */
    addLayer(layer) {
      layers.add(layer);
      requestPaint();
      return () => {
        layers.delete(layer);
        requestPaint();
      };
    },

    findPrimitive: (scene, point) =>
      findPrimitiveAt(scene, readProjection(), point),
  };
}
