import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("search", {
  placeholder: "Grid ref or coordinates",
  back: "Back",
  paste: "Paste",
  clear: "Clear",
  emptyClipboard: "There is no text to paste",
  keys: {
    degrees: "Degrees",
    minutes: "Minutes",
    seconds: "Seconds",
    north: "North",
    south: "South",
    east: "East",
    west: "West",
    minus: "Minus",
    point: "Decimal point",
  },
  recent: "Recent",
  clearRecent: "Clear recent searches",
  examples: {
    title: "Type any of these",
    detail: "Tap one to try it",
    local: "Grid reference",
    mgrs: "MGRS",
    national: "With letters",
    dd: "Decimal degrees",
    ddm: "Deg, min",
  },
  names: "On this phone",
  gridSystem: "Grid system",
  gridSystemDetail: "Printed in the map’s margin",
  sheetGridDetail: "{{gridName}} on {{sheetName}}",
  show: "Show",
  choose: "Choose",
  offset: {
    user: "{{offset}} of you",
    centre: "{{offset}} of the map’s centre",
  },
  nearest: {
    user: "Nearest match to you",
    centre: "Nearest match to the map’s centre",
  },
  bearing: "{{offset}} · bearing {{bearing}}",
  square: "{{size}} square",
  ambiguous: {
    title: "{{count}} possible positions",
    subtitle: "Choose which one is meant",
  },
  error: {
    noPin: "{{message}} No pin has been dropped.",
    easting: "Easting",
    northing: "Northing",
    useFigures: "Keep typing, or use {{count}} figures",
    suggestion: "Did you mean",
  },
  chooser: {
    local: {
      title: "{{count}}-figure grid reference",
      subtitle:
        "The same figures repeat every 100 km. Check the grid system and the square.",
      question: "Which square?",
    },
    gridded: {
      title: "Easting and northing",
      subtitle: "Check the grid system and the zone.",
      question: "Which zone?",
    },
    datum: {
      title: "Check the datum",
      subtitle: "The same reference is about 200 m away on an older paper map.",
      question: "Which position?",
    },
    several: {
      title: "More than one position",
      subtitle: "The text gives several. Choose one.",
      question: "Which position?",
    },
    truncated: {
      title: "More than one position",
      subtitle: "Only the first {{count}} in the text are listed.",
      question: "Which position?",
    },
    readings: {
      title: "More than one reading",
      subtitle: "Check with whoever gave it to you.",
      question: "Which position?",
    },
    order: {
      user: "Nearest to you first",
      centre: "Nearest the map’s centre first",
    },
    origin: {
      label: "Search near",
      user: "Near you",
      centre: "Near map centre",
    },
    ownSquare: {
      user: "The square you are in",
      centre: "The square at the map’s centre",
    },
    neighbour: "Neighbouring square",
    otherZone: "In the next zone",
    correction: "Sign or order corrected",
    asTyped: "As typed",
    show: "Show {{text}}",
  },
  result: {
    ownPosition: "Your position",
    ownShareHeading: "My position at {{time}} ({{accuracy}})",
    accuracy: "GPS accuracy ±{{distance}}",
    staleFix: "Last fix {{age}} ago",
    noFix: "Finding your position",
    locationOff: "Location is off",
    centreOfSquare: "Centre of the {{size}} square",
    everyFormat: "Tap a row to copy it",
    datum: "Degrees: WGS 84",
    copy: "Copy {{label}}: {{text}}",
    copied: "Copied {{text}}",
    share: "Share",
    savePoint: "Save point",
  },
  notes: {
    grid: "Read on {{gridName}}",
    sheetGrid: "Read on {{gridName}}, the grid of {{sheetName}}",
    otherSheetGrid:
      "Read on {{gridName}}, but {{sheetName}} is on {{sheetGridName}}",
    unsupportedSheetGrid:
      "Read on {{gridName}}. {{sheetName}} may print a different grid.",
    otherChosenGrid: "Read on {{gridName}}, not your chosen {{chosenGridName}}",
    ignoredDatum:
      "Read as WGS 84, not {{datumName}}. It may be up to 200 m out.",
    distant: "This is a long way off. Check every letter and digit.",
    phoneNumber:
      "Read as a grid reference. Check that it is not a phone number.",
    viewport: "The link has no pin. This is the centre of its map.",
  },
});
