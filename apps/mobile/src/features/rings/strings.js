import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("rings", {
  title: "Distance rings",
  centre: "Centre",
  centres: { ownPosition: "On me", position: "Map centre", item: "An item" },
  interval: "Ring every",
  chooseItem: "Centre the rings on",
  noItems: "This map has no items yet",
  change: "Change centre or interval",
  hide: "Hide rings",
  summaries: {
    ownPosition: "Every {{interval}} from you",
    position: "Every {{interval}} from a chosen point",
    item: "Every {{interval}} from {{name}}",
    missingItem: "Their centre item is not on this map",
  },
  noFix: "The rings appear when there is a GPS fix",
  aimHint:
    "Move the map to set the centre. It stays there when you close this.",
});
