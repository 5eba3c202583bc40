import { wrapLongitude } from "@flankline/core/measurement";
import { createStore } from "zustand/vanilla";
import { createMapCamera, readMapView, ZOOM_OFFSET } from "./map-camera.js";
import { buildMapStyle, loadWorldOutline } from "./map-style.js";
import { MapLibreMap } from "./maplibre.js";
import { createSceneCanvas } from "./scene-canvas.js";
import { useStrings } from "./strings.js";

const MAX_ZOOM = 20;

/**
 * Creates a north-up MapLibre map with the parts that layers use.
 *
 * @param {HTMLElement} container
 * @param {{ initialView: { centre: object, zoom?: number, bounds?: number[] }, themeName: string }} options
 *   A view without `zoom` is fitted to its `bounds`.
 */
export function createMapController(container, { initialView, themeName }) {
  const map = new MapLibreMap({
    container,
    style: buildMapStyle(themeName),
    center: initialView.centre,
    zoom: (initialView.zoom ?? MAX_ZOOM) - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    locale: { "Map.Title": useStrings.translate("canvas") },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const camera = createMapCamera(map);
  if (initialView.zoom === undefined)
    camera.fitBounds(initialView.bounds, { isAnimated: false });

  const store = createStore(() => ({
    view: readMapView(map),
    isStyleLoaded: false,
  }));
  map.on("moveend", () => store.setState({ view: readMapView(map) }));
  map.once("style.load", () => {
    store.setState({ isStyleLoaded: true });
    loadWorldOutline(map);
  });
  // A tile that fails leaves the background showing. Only other errors are faults.
  map.on("error", ({ error, tile }) => tile || console.error(error));

  for (const eventName of ["dataloading", "movestart"])
    map.on(eventName, () => container.setAttribute("aria-busy", true));
  map.on("idle", () => container.setAttribute("aria-busy", false));

  const clickListeners = new Set();
  function dispatchClick(point) {
    const { lat, lng } = map.unproject(point);
    const click = { point, position: { lat, lon: wrapLongitude(lng) } };
    [...clickListeners]
      .sort((first, second) => second.zIndex - first.zIndex)
      .some(({ onClick }) => onClick(click));
  }
  map.on("click", ({ point }) => dispatchClick(point));
  map.getCanvas().addEventListener("keydown", ({ key }) => {
    if (key === "Enter") dispatchClick(map.project(map.getCenter()));
  });

  return {
    map,
    camera,
    store,
    clickListeners,
    sceneCanvas: createSceneCanvas(map),
  };
}
