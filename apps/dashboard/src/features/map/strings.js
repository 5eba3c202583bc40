import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("map", {
  canvas: "Map. Arrow keys pan; plus and minus zoom; Enter selects the centre.",
  position: "Position",
  centre: "Centre",
  copyPosition: "Copy position",
  showAll: "Show the whole map",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  noBasemap: "No basemap here",
  worldOutline: "Outline: Natural Earth",
  unsupported: {
    title: "This browser cannot draw the map",
    message:
      "Turn on hardware acceleration, or use a browser with WebGL. The lists still work.",
  },
});
