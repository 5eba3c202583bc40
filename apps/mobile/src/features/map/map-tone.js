import { useEffect } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { useTheme } from "../../ui/index.js";
import { useBasemap } from "./basemap-store.js";

const getToneOverrideStore = defineInstance(() =>
  createStore(() => ({ basemap: null, sheet: null })),
);

/** Returns whether the ground under map children is `"light"` or `"dark"`. */
export function useMapTone() {
  const { isDark } = useTheme();
  const { style } = useBasemap();
  const { basemap, sheet } = useInstanceState(getToneOverrideStore);
  return (
    sheet ?? basemap ?? (isDark || style === "satellite" ? "dark" : "light")
  );
}

/** Returns the tone of map items. By day the standards keep their colours on any ground, with a white halo. */
export function useSymbolTone() {
  const mapTone = useMapTone();
  return useTheme().isDark ? mapTone : "light";
}

/**
 * States the `tone` of tiles that cover Google's and do not follow the theme, or null for none.
 *
 * @param {"basemap" | "sheet"} [layerName]
 */
export function useMapToneOverride(tone, layerName = "basemap") {
  const store = useInstance(getToneOverrideStore);

  useEffect(() => {
    store.setState({ [layerName]: tone });
    return () => store.setState({ [layerName]: null });
  }, [store, layerName, tone]);
}
