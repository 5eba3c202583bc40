import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("preferences", {
  title: "Settings",
  subtitle: "Saved in this browser",
  theme: "Appearance",
  themes: { auto: "Auto", light: "Light", dark: "Dark" },
  coordinateFormat: "Position format",
  gridSystem: "Grid system",
  units: "Units",
  unitNames: {
    metric: "Kilometres and hectares",
    imperial: "Miles and acres",
    chains: "Chains and acres",
  },
  done: "Done",
});
