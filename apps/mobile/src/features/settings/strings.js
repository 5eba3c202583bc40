import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("settings", {
  title: "Settings",
  appearance: "Appearance",
  theme: { auto: "Auto", light: "Light", dark: "Dark" },
  positions: "Positions",
  format: "Format",
  gridSystem: "Default grid",
  bearings: "Bearings",
  bearingReference: {
    true: { label: "True north", description: "Matches the map" },
    magnetic: {
      label: "Magnetic north",
      description: "Matches a hand compass",
    },
  },
  unitsTitle: "Units",
  units: {
    metric: { label: "Metric", description: "Metres, kilometres and hectares" },
    imperial: { label: "Feet and miles", description: "With areas in acres" },
    chains: { label: "Chains", description: "With areas in acres" },
  },
  phone: "This phone",
  keepScreenOn: "Keep the screen on",
  locationAccess: "Location access",
  access: {
    always: "Always",
    granted: "While open",
    approximate: "Approximate",
    off: "Off",
  },
  offlineStorage: "Offline storage",
  account: "Account",
  signIn: "Sign in",
  notAffiliated: "Flankline is not affiliated with any fire agency.",
  about: {
    title: "About and licences",
    appName: "Flankline",
    version: "Version {{version}}",
    cautionTitle: "An aid, not an authority",
    caution:
      "Positions, feeds and calculations can be late or wrong. Follow your agency’s procedures and carry a paper map. No fire agency is affiliated with Flankline or has reviewed its symbols.",
    terms: "Terms of use",
    privacy: "Privacy policy",
    libraries: "Open-source software and data",
    attribution: "Map and feed sources are credited in Layers.",
  },
});
