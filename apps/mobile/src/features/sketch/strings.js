import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("sketch", {
  undo: "Undo",
  addPoint: "Add point",
  moveHere: "Move here",
  myPosition: "My position",
  typeCoordinate: "Coordinate",
  noFix: "No GPS fix yet. Aim with the crosshair instead.",
  poorFix: "GPS is only good to ±{{distance}}. Check the position.",
  readout: {
    crosshair: "Crosshair",
    length: "Length",
    total: "Total",
    lastLeg: "Last leg",
    area: "Area",
    perimeter: "Perimeter",
    radius: "Radius",
    crossed: "Unknown",
  },
  crossing: "The outline crosses itself",
  vertex: {
    label: "Point {{number}}",
    insert: "Insert point",
    remove: "Remove point",
    split: "Split here",
    done: "Done",
  },
  coordinate: {
    title: "Type a coordinate",
    label: "Grid ref or coordinates",
    hint: "For example 543 732, or -33.6526, 150.3510",
    submit: "Use this position",
    ambiguous: "This could be more than one place. Choose one.",
    offset: "{{offset}} of the crosshair",
  },
});
