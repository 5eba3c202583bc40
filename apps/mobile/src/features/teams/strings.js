import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("teams", {
  title: "Teams",
  team: "Team",
  signInReason:
    "Teams give a whole brigade access to a shared map in one step.",
  emptyTitle: "No teams yet",
  emptyMessage:
    "Put your brigade in a team once, then give everyone access to a map in one step.",
  missingTitle: "This team is not available",
  missingMessage: "It was deleted, or you are no longer in it.",
  openTeams: "Open Teams",
  create: "Create a team",
  createSubmit: "Create team",
  nameLabel: "Team name",
  people_one: "1 person",
  people_other: "{{count}} people",
  items_one: "1 item",
  items_other: "{{count, number}} items",
  managed: "{{people}} · you manage it",
  actions: "Team actions",
  rename: "Rename team",
  delete: {
    action: "Delete team",
    title: "Delete “{{name}}”?",
    message: "Its members lose the maps that they have only through this team.",
  },
  leave: {
    action: "Leave team",
    title: "Leave “{{name}}”?",
    message: "You lose the maps that you have only through this team.",
  },
  maps: {
    title: "Maps this team can open",
    grant: "Give access to a map",
    grantMessage: "The team joins as Editors. You can change that afterwards.",
    noneToGrant: "You own no other shared map. Share one from Maps first.",
  },
  candidates: {
    title: "Others on this team’s maps",
    add: "Add {{name}}",
    added: "{{name}} is now in this team",
  },
  members: {
    title: "Members",
    manager: "{{vehicle}} · manages this team",
    add: "Add a member",
    addHint: "They get this team’s maps when they sign in.",
    addSubmit: "Add to this team",
    remove: "Remove {{name}}",
    removeTitle: "Remove {{name}}?",
    removeMessage: "They lose the maps that they have only through this team.",
    removeConfirm: "Remove from this team",
  },
});
