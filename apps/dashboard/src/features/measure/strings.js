import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("measure", {
  title: "Measure",
  shape: "Shape",
  shapes: { line: "Distance", polygon: "Area", circle: "Radius" },
  hints: {
    line: "Click the map along the route",
    polygon: "Click the map at each corner",
    circle: "Click the centre, then the edge",
  },
  values: {
    lengthM: "Distance",
    bearingDeg: "Last leg",
    areaM2: "Area",
    perimeterM: "Perimeter",
    radiusM: "Radius",
  },
  trueBearing: "{{bearing}} true",
  selfCrossing: {
    title: "The outline crosses itself",
    message: "Undo the last corner to get its area.",
  },
  undo: "Undo",
  clear: "Clear",
});
