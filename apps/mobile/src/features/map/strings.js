import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("map", {
  close: "Close",
  resetNorth: "Turn the map north up",
  north: "N",
  scale: "Scale bar: {{distance}}",
});
