import { useEffect } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";

const getOpaqueAreaStore = defineInstance(() =>
  createStore(() => ({ areas: [] })),
);

/** Declares that the tile layers at `zIndex` hide those below them. iOS needs this to order enlarged tiles. */
export function useOpaqueArea({ bounds, maxZoom, zIndex }) {
  const store = useInstance(getOpaqueAreaStore);

  useEffect(() => {
    const area = { bounds, maxZoom, zIndex };
    store.setState(({ areas }) => ({ areas: [...areas, area] }));
    return () =>
      store.setState(({ areas }) => ({
        areas: areas.filter((other) => other !== area),
      }));
  }, [store, bounds, maxZoom, zIndex]);
}

/** Returns every area that `useOpaqueArea` has declared. */
export function useOpaqueAreas() {
  return useInstanceState(getOpaqueAreaStore, (state) => state.areas);
}
