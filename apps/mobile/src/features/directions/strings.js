import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("directions", {
  title: "Directions",
  navigate: "Navigate",
  destination: "To {{name}}",
  apps: {
    apple: "Apple Maps",
    google: "Google Maps",
    waze: "Waze",
    other: "Another map app",
  },
  offline: "Offline. The other app needs its own saved maps.",
  caution: {
    title: "Check the route before you drive",
    message:
      "These apps may not know about the fire, closed roads or locked gates.",
  },
  failure: {
    title: "Could not open that app",
    message: "It may not be installed. Choose another.",
  },
});
