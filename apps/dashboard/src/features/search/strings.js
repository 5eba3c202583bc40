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
  notes: {
    grid: "Read on {{gridName}}",
    convertedDatum: "Converted from {{sourceDatumName}}",
    assumedSquare: "Nearest match to the map centre",
    otherGrid: "Read on {{gridName}}, not your chosen {{chosenGridName}}",
    ignoredDatum:
      "Read as WGS 84, not {{ignoredDatumName}}. It may be up to 200 m out.",
    viewport: "The link has no pin. This is the centre of its map.",
    phoneNumber:
      "Read as a grid reference. Check that it is not a phone number.",
    distant:
      "This is a long way from where the map was. Check every letter and digit.",
  },
  alternatives: "Other readings",
});
