import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("measure", {
  title: "Measure",
  subtitle: "Measurements are not saved",
  clear: "Clear",
  modes: { line: "Distance", polygon: "Area", circle: "Radius" },
});
