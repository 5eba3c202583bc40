import { definePersistedStore } from "../../runtime/index.js";

/** Whether the overlay is on, and each map's `{ gridSystem, sheetName }` choice. */
export const getGridStore = definePersistedStore("grid", {
  isOverlayOn: false,
  choicesByMapId: {},
});
