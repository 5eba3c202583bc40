import { LAYER_STRINGS } from "@flankline/core/layers";
import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("feeds", {
  ...LAYER_STRINGS,
  offsetFromUser: "{{offset}} of you",
});
