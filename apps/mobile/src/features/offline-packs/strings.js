import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("offlinePacks", {
  states: {
    downloading: "Downloading {{percent}}%",
    waiting: "Waiting to continue at {{percent}}%",
    paused: "Paused at {{percent}}%",
    failed: "Download stopped",
    ready: "Ready offline",
  },
  steps: {
    items: "Map items",
    feeds: "Incidents and weather",
    tiles: "Basemap",
    photos: "Photos",
  },
  tileProgress: "{{doneCount}} of {{totalCount}} tiles",
  continuesNote:
    "You can leave this screen. The download continues while Flankline is open.",
  waitingNotes: {
    tile_source_unavailable:
      "The supplier of this basemap or overlay is not answering. Flankline keeps trying, or you can choose another.",
    other:
      "The download will continue by itself when the server can be reached.",
  },
  errors: {
    disk_full: "This phone is nearly out of space. Free some, then continue.",
    tile_source_not_found:
      "The server no longer offers this basemap or overlay. Delete this download and choose another.",
    no_tiles:
      "The basemap has nothing in this area. Delete this download and choose another.",
    sign_in_required: "Sign in, then continue.",
    unauthenticated: "Sign in again, then continue.",
    other: "Part of this map could not be downloaded. Try again.",
  },
  removedMap: "Map no longer on this phone",
  removedMapMessage: "Choose another map in Maps, then download it.",
  downloaded: "Downloaded {{age}}",
  pause: "Pause",
  resume: "Continue",
  delete: "Delete",
  show: "Show on map",
  confirmDelete: {
    title: "Delete this download?",
    message:
      "This frees {{size}}. The area will have no basemap offline. Map items and photos are kept.",
    confirm: "Delete download",
    cancel: "Keep it",
  },
  download: {
    title: "Offline download",
    area: "Area",
    areaSize: "{{width}} × {{height}}",
    changeArea: "Change area",
    basemap: "Basemap",
    detail: "Detail",
    details: {
      overview: "Overview",
      standard: "Standard",
      full: "Most detail",
    },
    detailSummary: "Sharp to about 1:{{scale}}",
    tooLarge: "Too large for this area",
    contents:
      "Includes the map’s items and the latest incidents, hotspots and weather.",
    overlays: "Also includes {{names}}.",
    photos_one: "1 photo will download too.",
    photos_other: "{{count}} photos will download too.",
    start: "Download about {{size}}",
    backToMap: "Back to the map",
    another: "Download another area",
    areaTooLarge: "This area is too large. Choose a smaller one.",
    noSpace:
      "This phone has only {{size}} free. Choose less detail or a smaller area.",
    unreachable: "It will start when the server can be reached.",
    noBasemap: "No basemap to download here",
    noBasemapMessage:
      "Google’s maps cannot be stored, and this server has no other basemap for the area. An imported PDF map works offline anywhere.",
    noCatalogue: "Cannot reach the server",
    noCatalogueMessage: "Connect once to see which basemaps can be downloaded.",
  },
  areaPanel: {
    title: "Choose the area",
    subtitle: "Move the map under the frame",
    confirm: "Use this area",
  },
  storage: {
    title: "Offline storage",
    used: "Downloads",
    free: "Free on this phone",
    areas: "Downloaded areas",
    other: "Also on this phone",
    pdfMaps: "PDF maps",
    photos: "Downloaded photos",
    removePhotos: "Remove downloaded photos?",
    removePhotosMessage:
      "This frees {{size}}. They stay on their maps and load again with signal. Photos that you took are kept.",
    removePhotosConfirm: "Remove from this phone",
    emptyTitle: "No downloaded areas",
    emptyMessage:
      "Download an area before you lose signal. Its basemap then shows by itself.",
    downloadCurrent: "Download the current map",
  },
  layerRow: { title: "Offline basemap" },
});
