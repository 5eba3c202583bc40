import { createContext, useContext, useEffect, useRef } from "react";
import { defineInstance, useInstance } from "../../runtime/index.js";

/** True inside the map, and false in a panel over it. */
export const MapLayerContext = createContext(false);

/** The handlers of each kind of press: a panel's before the layers', and newest first. */
export const getPressHandlers = defineInstance(() => ({
  press: [],
  longPress: [],
}));

function usePressHandler(kind, handler) {
  const handlers = useInstance(getPressHandlers)[kind];
  const isLayer = useContext(MapLayerContext);
  // React 19.2's useEffectEvent keeps its first closure inside a memo component.
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    const listener = {
      isLayer,
      handlePress: (press) => handlerRef.current(press),
    };
    handlers.unshift(listener);
    handlers.sort((first, second) => first.isLayer - second.isLayer);
    return () => void handlers.splice(handlers.indexOf(listener), 1);
  }, [handlers, isLayer]);
}

/**
 * Handles taps on the map. A handler returns true to consume the
 * tap. The SDK gives a tap on a marker to that marker, so `position` is then the marker's.
 *
 * @param {(press: { position: { lat: number, lon: number }, markerId?: string }) => boolean | void} handler
 */
export function useMapPress(handler) {
  usePressHandler("press", handler);
}

/** As `useMapPress`, for long presses. */
export function useMapLongPress(handler) {
  usePressHandler("longPress", handler);
}
