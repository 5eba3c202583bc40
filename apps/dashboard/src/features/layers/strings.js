import { LAYER_STRINGS } from "@flankline/core/layers";
import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("layers", {
  ...LAYER_STRINGS,
  grid: {
    title: "Grid",
    description: "Lines of the grid system in your preferences",
  },
  rings: {
    title: "Distance rings",
    description: "Every {{interval}} from a chosen point",
    interval: "Ring every",
    recentre: "Move to the map’s centre",
  },
});
