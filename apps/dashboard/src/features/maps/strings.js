import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("maps", {
  title: "Maps",
  subtitle:
    "Shared maps that you own or have joined. Private maps stay on the phone.",
  stateFilter: "Show",
  states: { active: "Active {{count}}", archived: "Archived {{count}}" },
  search: "Find a map",
  showMore: "Show more",
  loadFailed: "Could not load your maps",
  retry: "Try again",
  people_one: "1 person",
  people_other: "{{count}} people",
  items_zero: "No items",
  items_one: "1 item",
  items_other: "{{count}} items",
  changed: "Changed {{time}}",
  archivedOn: "Archived {{date}} · read-only",
  empty: {
    active: {
      title: "No active maps",
      message: "Start a map for an incident, or join one with its invite code.",
    },
    archived: {
      title: "No archived maps",
      message:
        "Archive a map when its incident is over. It stays here, read-only.",
    },
    search: {
      title: "No map has that name",
      message: "Check the spelling, or look under the other tab.",
    },
  },
  create: {
    title: "New map",
    name: "Name",
    symbolSet: "Symbols",
    submit: "Create map",
  },
  join: {
    title: "Join by code",
    subtitle: "You will join as a Viewer",
    code: "Invite code",
    submit: "Join this map",
    failed: "Could not join",
    preview: "From {{ownerName}} · {{people}}",
    invalid: "Invite no longer valid. Check the code, or ask for a new one.",
  },
  actions: {
    label: "Actions for {{name}}",
    rename: "Rename",
    archive: "Archive",
    restore: "Restore",
    leave: "Leave",
    delete: "Delete",
  },
  rename: { title: "Rename map", submit: "Save name" },
  archive: {
    title: "Archive “{{name}}”?",
    message:
      "It becomes read-only, and everyone’s location sharing on it stops. Edits still waiting on phones go to their Not sent list.",
    submit: "Archive map",
    cancel: "Keep it active",
  },
  restored: "“{{name}}” is active again",
  leave: {
    title: "Leave “{{name}}”?",
    message:
      "You will need a new invite to see it again. Your items stay on the map.",
    submit: "Leave map",
    cancel: "Stay",
  },
  delete: {
    title: "Delete “{{name}}”?",
    message_one:
      "Its items, photos and tracks will be removed. This cannot be undone.",
    message_other:
      "Its items, photos and tracks will be removed for all {{count}} people. This cannot be undone.",
    submit: "Delete for everyone",
    cancel: "Keep it",
  },
});
