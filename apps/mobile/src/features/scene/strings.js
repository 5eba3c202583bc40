import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("scene", {
  pickerTitle: "Choose a symbol",
  symbolSet: "Symbol set",
  filter: "Filter symbols",
  noMatch: "No {{set}} symbol matches",
  noMatchHint: "Try a shorter word, or another set.",
  unconfirmed: "{{name}} *",
  unconfirmedNote: "* Flankline's own symbol, not part of an agency standard.",
});
