import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("incomingFiles", {
  title: "Open a file",
  failedTitle: "Could not open this file",
  failed: {
    file_too_large:
      "It is over 250 MB. Ask for a smaller copy, or just the sheets that you need.",
    disk_full:
      "There is not enough space on this phone. Free some, then open the file again.",
    unknown:
      "The other app did not hand it over. Save it to this phone, then import it from the menu.",
  },
  close: "Back to the map",
});
