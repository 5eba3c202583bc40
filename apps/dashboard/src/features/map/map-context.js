import { createContext, use, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

/** The order in which layers are painted. Clicks reach them in the reverse order. */
export const Z_INDEX = {
  background: 0,
  grid: 10,
  feeds: 20,
  tracks: 30,
  items: 40,
  photos: 50,
  tools: 60,
};

/** Carries the result of `createMapController` from a MapView to its layers. */
export const MapContext = createContext(null);

/** `{ centre, zoom, bounds }` of the enclosing MapView, updated when it comes to rest. */
export function useMapView() {
  return useStore(use(MapContext).store, (state) => state.view);
}

/** `fitBounds(bounds, { marginPx, maxZoom })` and `moveTo({ centre, zoom })`. */
export function useMapCamera() {
  return use(MapContext).camera;
}

/** Calls `onClick({ position, point })` for a click on the map. Return true to consume it. */
export function useMapClick(onClick, zIndex) {
  const { clickListeners } = use(MapContext);
  const handleClick = useEffectEvent(onClick);

  useEffect(() => {
    const listener = { zIndex, onClick: (click) => handleClick(click) };
    clickListeners.add(listener);
    return () => clickListeners.delete(listener);
  }, [clickListeners, zIndex]);
}

/** While mounted, shows a crosshair and gives every clicked position to `onPick` instead of the layers. */
export function usePositionPicker(onPick) {
  const { map } = use(MapContext);

  useEffect(() => {
    map.getCanvas().style.setProperty("cursor", "crosshair");
    map.doubleClickZoom.disable();
    return () => {
      map.getCanvas().style.removeProperty("cursor");
      map.doubleClickZoom.enable();
    };
  }, [map]);

  useMapClick(({ position }) => {
    onPick(position);
    return true;
  }, Z_INDEX.tools);
}
