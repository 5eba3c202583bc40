import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("search", {
  field: "Grid ref or coordinates",
  ambiguous: {
    title: "Which one?",
    subtitle: "That could be more than one place",
  },
  square: "Square",
  fromCentre: "{{distance}} from the map centre",
  correction: "Corrected · {{distance}} from the map centre",
  assumedSquare:
    "The part that you left out was taken from near the map centre.",
  ignoredDatum: {
    title: "{{datumName}} was not applied",
    message: "These figures were read as WGS 84, so the pin may be out.",
  },
  alternatives: "Other readings",
});
