import { createStore } from "zustand/vanilla";
import { defineInstance, definePersistedStore } from "../../runtime/index.js";

/** Whether the grid overlay is on. */
export const getGridStore = definePersistedStore("grid", {
  isOverlayOn: false,
});

/** A choice of grid applies before it is saved, so that a slow or failed write cannot leave the old datum. */
export const getUnsavedChoiceStore = defineInstance(() =>
  createStore(() => ({ unsavedChoice: null })),
);
