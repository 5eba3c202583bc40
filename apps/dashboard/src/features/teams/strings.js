import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("teams", {
  name: "Team name",
  rename: "Rename",
  email: "Add a member by email",
  add: "Add",
  candidates: "Others on this team’s maps",
  addCandidate: "Add {{name}} to the team",
  remove: "Remove {{name}} from the team",
  manager: "Manages this team",
  appliesEverywhere: "Changes apply to every map that this team can open.",
  loadFailed: "Could not load the team",
  changeFailed: "Could not change the team",
  done: "Done",
  leave: {
    open: "Leave team",
    title: "Leave “{{name}}”?",
    message: "You will lose the access that this team gives you, on every map.",
    cancel: "Stay",
  },
  delete: {
    open: "Delete team",
    title: "Delete “{{name}}”?",
    message:
      "Its members will lose the access that it gives them, on every map.",
    cancel: "Keep it",
  },
});
