import { defineStrings } from "../runtime/index.js";

export const useStrings = defineStrings("ui", {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  loading: "Loading",
  openSettings: "Open Settings",
  increase: "Increase {{label}}",
  decrease: "Decrease {{label}}",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  required: "This cannot be empty.",
  saveFailed: "That could not be saved. Try again.",
  actionFailed: "That did not work. Try again.",
});
