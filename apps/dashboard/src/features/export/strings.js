import { FORMAT_STRINGS } from "@flankline/core/format-catalog";
import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("export", {
  ...FORMAT_STRINGS,
  title: "Export",
  exportItem: "Export this item",
  section: { items: "Map", photos: "Photos" },
  pro: "Pro",
  download: "Download {{format}}",
  action: { pdf: "Set up the page", photoReport: "Print or save" },
  preparing: "Preparing the {{format}}",
  cancel: "Cancel export",
  close: "Close",
  failed: "Could not export",
  getPro: "Get Pro on your phone",
  empty: {
    title: "Nothing to export yet",
    message: "Items and photos can be exported once they are on this map.",
  },
});
