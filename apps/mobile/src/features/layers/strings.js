import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("layers", {
  offline: "Offline",
  unreachable: "No server contact",
  savedData: "showing saved data",
  downloadOffline: "Download for offline use",
  googleBasemaps: {
    terrain: "Terrain",
    street: "Street",
    satellite: "Satellite",
  },
  noBasemap: {
    title: "Offline, with no basemap here",
    advice: "Use a PDF map, or download this area",
    sheetTitle: "No basemap here",
    stillWorking: "GPS, search and drawing still work.",
    pdfMaps: "Use a PDF map",
    pdfMapsDetail: "Opens and imports with no signal",
    downloads: "Go to a downloaded area",
    download: "Download this area",
    downloadDetail: "Needs signal to finish",
  },
});
