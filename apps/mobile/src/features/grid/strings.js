import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("grid", {
  title: "Grid lines",
  gridSystem: "Grid system",
  interval: "{{gridName}} · every {{interval}}",
  zoomIn: "{{gridName}} · zoom in to see them",
});
