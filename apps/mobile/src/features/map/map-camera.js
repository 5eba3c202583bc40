import { durations } from "@flankline/core/design";
import { createStore } from "zustand/vanilla";
import { convertLatLngToPosition, convertPositionToLatLng } from "./lat-lng.js";
import { computeFitCamera, computeViewBounds } from "./viewport-geometry.js";

/** Converts a whole or partial camera to react-native-maps' Camera. */
export function convertToNativeCamera({ centre, zoom, headingDeg }) {
  return {
    center: centre && convertPositionToLatLng(centre),
    zoom,
    heading: headingDeg,
    pitch: 0,
  };
}

/**
 * Controls the home map's camera and publishes what it shows.
 *
 * A request is repeated when the map becomes ready or its padding changes: a panel asks for a fit
 * before its own height is known, and on Android a padding change cancels a running animation.
 * It lasts until the user moves the map or another panel opens.
 *
 * @param {{ savedCameraStore: import("zustand").StoreApi<object> }} dependencies
 */
export function createMapCamera({ savedCameraStore }) {
  const { centre, zoom, headingDeg } = savedCameraStore.getState();
  let viewport = { widthPt: 0, heightPt: 0, padding: { top: 0, bottom: 0 } };
  let nativeMap = null;
  let isMotionReduced = false;
  let request = null;

  const buildView = (camera) => ({
    ...camera,
    ...viewport,
    bounds: computeViewBounds(camera, viewport),
  });
  const store = createStore(() => ({
    view: buildView({ centre, zoom, headingDeg }),
    liveCamera: { centre, zoom, headingDeg },
    padding: viewport.padding,
    isFollowing: false,
  }));

  function applyRequest() {
    if (!request || !nativeMap || viewport.widthPt === 0) return;

    const nativeCamera = convertToNativeCamera(request.computeCamera());
    if (isMotionReduced) nativeMap.setCamera(nativeCamera);
    else nativeMap.animateCamera(nativeCamera, { duration: durations.slow });
  }

  function requestCamera(computeCamera, isFollowing = false) {
    request = { computeCamera, hasSettled: false };
    store.setState({ isFollowing });
    markPositioned();
    applyRequest();
  }

  function markPositioned() {
    if (!savedCameraStore.getState().isPositioned)
      savedCameraStore.setState({ isPositioned: true });
  }

  async function readCamera() {
    // Android rejects while the native view is detached; the last known camera then still holds.
    const nativeCamera = await nativeMap?.getCamera().catch(() => null);
    if (nativeCamera) {
      store.setState({
        liveCamera: {
          centre: convertLatLngToPosition(nativeCamera.center),
          zoom: nativeCamera.zoom,
          headingDeg: nativeCamera.heading,
        },
      });
    }
    return store.getState().liveCamera;
  }

  return {
    store,
    applyRequest,
    /** Reads the camera from the native map. Its centre is exactly under the crosshair. */
    readCamera,
    getView: () => store.getState().view,
    /** Whether the user or the app has ever moved the camera. */
    isPositioned: () => savedCameraStore.getState().isPositioned,
    /** Moves to any of `{ centre, zoom, headingDeg }`. */
    moveTo: (camera) => requestCamera(() => camera),
    /** As `moveTo`, and sets `isFollowing` until the camera is moved in another way. */
    followTo(camera) {
      // A fix that arrives during a zoom must not stop it halfway.
      const unsettledCamera =
        request && !request.hasSettled ? request.computeCamera() : {};
      requestCamera(() => ({ ...unsettledCamera, ...camera }), true);
    },
    /** Fits bounds between the header and the dock. Options: `marginPt`, `maxZoom`. */
    fitBounds: (bounds, options) =>
      requestCamera(() => computeFitCamera(bounds, viewport, options)),

    attachMap(map, options) {
      nativeMap = map;
      isMotionReduced = options?.isMotionReduced ?? false;
      applyRequest();
    },

    updateViewport(changes) {
      viewport = { ...viewport, ...changes };
      store.setState({
        padding: viewport.padding,
        view: buildView(store.getState().liveCamera),
      });
    },

    handleGesture() {
      request = null;
      store.setState({ isFollowing: false });
      markPositioned();
    },

    handlePanelChange() {
      if (request?.hasSettled || store.getState().isFollowing) request = null;
      // In a moving vehicle, following would drag a tool's crosshair.
      store.setState({ isFollowing: false });
    },

    async handleIdle() {
      if (request) request.hasSettled = true;
      const camera = await readCamera();
      store.setState({ view: buildView(camera) });
      savedCameraStore.setState(camera);
    },
  };
}
