import { useEffect, useRef } from "react";
import { defineInstance, useInstance } from "../../runtime/index.js";

/** The handlers of each kind of press, newest first. */
export const getPressHandlers = defineInstance(() => ({
  press: [],
  longPress: [],
}));

function usePressHandler(kind, handler) {
  const handlers = useInstance(getPressHandlers)[kind];
  // React 19.2's useEffectEvent keeps its first closure inside a memo component.
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    const listener = (press) => handlerRef.current(press);
    handlers.unshift(listener);
    return () => void handlers.splice(handlers.indexOf(listener), 1);
  }, [handlers]);
}

/**
 * Handles taps on the map. The handler mounted last runs first, and returns true to consume the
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
