import { definePersistedStore } from "../../runtime/index.js";

/** Whether the grid overlay is on. */
export const getGridStore = definePersistedStore("grid", {
  isOverlayOn: false,
});
