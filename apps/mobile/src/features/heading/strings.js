import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("heading", {
  true: "{{bearing}} true",
  magnetic: "{{bearing}} mag",
});
