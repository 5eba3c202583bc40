import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("home", {
  pdfMap: "PDF map",
  dock: {
    search: "Grid ref or coordinates",
    scan: "Scan",
    layers: "Layers",
    measure: "Measure",
    draw: "Draw",
    camera: "Camera",
  },
  menu: {
    open: "Menu",
    appName: "Flankline",
    signedOut: "Not signed in",
    signIn: "Sign in",
    signInReason: "Share a map with your crew",
    signInAgain: "Sign in again",
    sessionExpired: "Your edits are saved and will send afterwards",
    mapSettings: "Invite and map settings",
    access_one: "Only you have access",
    access_other: "{{count}} people have access",
    shareMap: "Share this map",
    shareMapReason: "Invite your crew to {{name}}",
    maps: "Maps",
    pdfMaps: "PDF maps",
    tracks: "Tracks",
    items: "Items",
    photos: "Photos",
    crews: "Crews",
    calculator: "Calculator",
    compass: "Compass",
    teams: "Teams",
    importExport: "Import and export",
    subscription: "Subscription",
    settings: "Settings",
    plan: { free: "Free", pro: "Pro" },
  },
  firstRun: {
    title: "Nothing on this map yet",
    message: "Draw on it, or bring in your team’s map.",
    importPdf: "Import PDF",
    join: "Join a map",
    dismiss: "Dismiss",
  },
  error: {
    title: "Something went wrong",
    message:
      "Flankline had to stop this screen. Everything you saved is still on this phone.",
    retry: "Try again",
  },
  notFound: {
    title: "This link does not work",
    message:
      "Part of it may be missing. Ask for the link again, or for its QR code.",
    back: "Back to the map",
  },
});
