import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("position", {
  searching: "Finding your position",
  noFix: "No fix",
  denied: "Location is off",
  turnOn: "Turn on",
  age: "{{age}} old",
  accuracy: "±{{distance}}",
  approximate: "Precise location is off",
  readoutLabel: "Your position: {{position}}, {{quality}}",
  locate: "Show my position",
  following: "Following my position",
  oldPosition: "This position is {{age}} old.",
  noPositionYet: "No position yet. Move into the open.",
  notification: {
    title: "Flankline is using your location",
    body: "A track is recording or your position is being shared.",
  },
  access: {
    title: "Location access",
    message:
      "Flankline needs your precise position to show you on the map. Maps, drawing and search still work.",
    allow: "Allow location",
    device: "Turn on *Location* in your phone’s settings",
    steps: {
      ios: [
        "Open *Settings*, then *Location*",
        "Choose *While Using the App*",
        "Turn on *Precise Location*",
      ],
      android: [
        "Open *Settings*, *Permissions*, then *Location*",
        "Choose *Allow only while using the app*",
        "Turn on *Use precise location*",
      ],
    },
    alwaysOption: { ios: "Always", android: "Allow all the time" },
    grantedTitle: "Location is on",
    alwaysMessage:
      "Tracks and position sharing keep working while the phone is locked.",
    whileOpenMessage:
      "Tracks and position sharing work only while Flankline is open. Choose “{{option}}” in Settings to keep them going with the phone locked.",
  },
});
