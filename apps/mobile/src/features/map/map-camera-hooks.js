import {
  defineInstance,
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { createMapCamera } from "./map-camera.js";

const getSavedCameraStore = definePersistedStore("mapCamera", {
  centre: { lat: -27, lon: 134 },
  zoom: 3.5,
  headingDeg: 0,
  isPositioned: false,
});

/** Returns the controller of the home map's camera. */
export const getMapCamera = defineInstance((services) =>
  createMapCamera({ savedCameraStore: getSavedCameraStore(services) }),
);

/** Returns the camera controller: `moveTo`, `fitBounds`, `readCamera` and `getView`. */
export function useMapCamera() {
  return useInstance(getMapCamera);
}

/** Returns `{ centre, zoom, headingDeg, bounds, widthPt, heightPt, padding }` as of the last camera rest. */
export function useMapView() {
  return useInstanceState(getMapCamera, (state) => state.view);
}

/** Returns `{ centre, zoom, headingDeg }`, updated while the map moves. Only for small components. */
export function useLiveCamera() {
  return useInstanceState(getMapCamera, (state) => state.liveCamera);
}
