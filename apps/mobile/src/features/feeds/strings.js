import { LAYER_STRINGS } from "@flankline/core/layers";
import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("feeds", {
  ...LAYER_STRINGS,
  offline: "Offline",
  downloadOffline: "Download for offline use",
  offlineDetail: "showing saved data",
  offsetFromUser: "{{offset}} of you",
  googleBasemaps: {
    terrain: "Terrain",
    street: "Street",
    satellite: "Satellite",
  },
});
