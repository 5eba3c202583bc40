import { createStore } from "zustand/vanilla";
import { createMapCamera } from "./map-camera.js";

// One zoom 14 tile high at the equator, and much narrower.
const TALL_BOUNDS = [0, 0, 0.001, 360 / 2 ** 14];

function createCamera() {
  const savedCameraStore = createStore(() => ({
    centre: { lat: 0, lon: 0 },
    zoom: 3,
    headingDeg: 0,
  }));
  const camera = createMapCamera({ savedCameraStore });
  const nativeMap = {
    animateCamera: jest.fn(),
    getCamera: async () => ({
      center: { latitude: -33.6, longitude: 150.3 },
      zoom: 14,
      heading: 0,
    }),
  };
  camera.updateViewport({ widthPt: 390, heightPt: 512 });
  camera.attachMap(nativeMap);
  return { camera, nativeMap, savedCameraStore };
}

test("a fit is repeated for the padding of the panel that asked for it", () => {
  const { camera, nativeMap } = createCamera();
  camera.fitBounds(TALL_BOUNDS, { marginPt: 0 });

  camera.updateViewport({ padding: { top: 56, bottom: 200 } });
  camera.applyRequest();

  expect(nativeMap.animateCamera.mock.lastCall[0].zoom).toBeCloseTo(14);
});

test("a fit is not repeated after the user moves the map", () => {
  const { camera, nativeMap } = createCamera();
  camera.fitBounds(TALL_BOUNDS);

  camera.handleGesture();
  camera.applyRequest();

  expect(nativeMap.animateCamera).toHaveBeenCalledTimes(1);
});

test("a fit across the antimeridian centres between the edges", () => {
  const { camera, nativeMap } = createCamera();

  camera.fitBounds([179, -1, -177, 1]);

  expect(nativeMap.animateCamera.mock.lastCall[0].center.longitude).toBeCloseTo(
    -179,
  );
});

test("a gesture ends following", () => {
  const { camera } = createCamera();
  camera.followTo({ centre: { lat: 1, lon: 1 } });

  camera.handleGesture();

  expect(camera.store.getState().isFollowing).toBe(false);
});

test("the camera is saved when it comes to rest", async () => {
  const { camera, savedCameraStore } = createCamera();

  await camera.handleIdle();

  expect(savedCameraStore.getState()).toMatchObject({
    centre: { lat: -33.6, lon: 150.3 },
    zoom: 14,
  });
});
