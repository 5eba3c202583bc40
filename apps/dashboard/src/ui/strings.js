import { defineStrings } from "../runtime/index.js";

export const useStrings = defineStrings("ui", {
  close: "Close",
  cancel: "Cancel",
  loading: "Loading",
  noMatches: {
    title: "Nothing matches",
    message: "Try fewer words, or clear the filter.",
  },
  copied: "Copied",
  copyFailed: "Could not copy. Select the text and copy it instead.",
});
