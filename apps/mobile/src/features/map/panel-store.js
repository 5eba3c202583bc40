import { useRouter } from "expo-router";
import { useMemo } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { getMapCamera } from "./map-camera-hooks.js";

/** Holds the `panel` that replaces the home header and dock: `{ name, params, key }`, or null. */
export const getPanelStore = defineInstance((services) => {
  const store = createStore(() => ({ panel: null }));
  store.subscribe(getMapCamera(services).handlePanelChange);
  return store;
});

/** Returns the open panel, or null. */
export function useActivePanel() {
  return useInstanceState(getPanelStore, (state) => state.panel);
}

/** Returns `openPanel(name, params)`, which also returns to the map from any screen, and `closePanel()`. */
export function usePanels() {
  const store = useInstance(getPanelStore);
  const router = useRouter();

  return useMemo(
    () => ({
      openPanel(name, params = {}) {
        store.setState(({ panel }) => ({
          panel: { name, params, key: (panel?.key ?? 0) + 1 },
        }));
        if (router.canDismiss()) router.dismissAll();
      },
      closePanel: () => store.setState({ panel: null }),
    }),
    [store, router],
  );
}
