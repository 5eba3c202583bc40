import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("viewer", {
  states: { active: "Shared", archived: "Archived" },
  people_one: "1 person",
  people_other: "{{count}} people",
  switchMap: "Switch map",
  list: "List",
  tabs: {
    item: "Items {{count}}",
    crew: "Crews {{count}}",
    photo: "Photos {{count}}",
  },
  filters: {
    item: "Filter items",
    crew: "Filter crews",
    photo: "Filter photos",
  },
  layers: "Layers",
  measure: "Measure",
  invite: "Invite",
  replay: "Replay: crews as they were at {{time}}",
});
