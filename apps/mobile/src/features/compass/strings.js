import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("compass", {
  title: "Compass",
  pin: "Dropped pin",
  centre: "Centre · {{position}}",
  missing: "No longer on this map. Pointing to where it last was.",
  noTarget: {
    title: "Choose a target",
    subtitle: "An item, crew or grid ref",
  },
  picker: {
    title: "Choose a target",
    subtitle: "Nearest first",
    search: "Enter a grid ref or coordinates",
    empty: "This map has no items or crews yet.",
    more: "Find items further away by name in Search.",
  },
  turn: {
    left: "{{degrees}}° left",
    right: "{{degrees}}° right",
    ahead: "Ahead",
  },
  bearing: "Bearing",
  heading: "Heading",
  course: "GPS course",
  declination: "Declination",
  east: "{{degrees}}° E",
  west: "{{degrees}}° W",
  unknown: "–",
  northUp: "North is up",
  stop: "Stop",
  noFix: "No GPS fix",
  notOnMap: "Not on this map",
  close: "Close",
  showOnMap: "Show on map",
  showNamedOnMap: "Show {{name}} on the map",
  denied:
    "The compass needs your position to point the way. Maps, drawing and search still work.",
  notices: {
    searching: {
      title: "Finding your position",
      message: "Bearing and distance need a GPS fix. Move into the open.",
    },
    stale: {
      title: "No GPS fix for {{age}}",
      message: "Bearing and distance return with the next fix.",
    },
    arrived: {
      title: "You have arrived",
      message: "GPS is accurate to about {{accuracy}} here.",
    },
    inaccurate: {
      title: "GPS is only accurate to {{accuracy}}",
      message: "The bearing may be well out. Move into the open.",
    },
    interference: {
      title: "Magnetic interference",
      message:
        "Move away from vehicles and radios, then wave the phone in a figure of eight.",
    },
    unavailable: {
      title: "No compass sensor",
      message:
        "Walk to get a heading from GPS, or use a hand compass, allowing for declination.",
    },
  },
});
