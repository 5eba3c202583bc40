import { definePersistedStore, useInstanceState } from "../../runtime/index.js";

/** The basemap: a `style` (`terrain`, `street` or `satellite`), and the server's `sourceId`, or null for Google. */
export const getBasemapStore = definePersistedStore("basemap", {
  style: "terrain",
  sourceId: null,
});

/** Returns the chosen basemap. */
export function useBasemap() {
  return useInstanceState(getBasemapStore);
}
