import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("maps", {
  title: "Maps",
  importExport: "Import and export",
  join: "Join by code",
  current: "Current map",
  options: "Options for {{name}}",
  download: "Download {{name}} for offline use",
  filters: {
    label: "Show",
    all: "All",
    shared: "Shared",
    private: "Private",
    archived: "Archived",
  },
  itemCount_zero: "No items",
  itemCount_one: "{{count}} item",
  itemCount_other: "{{count, number}} items",
  memberCount_one: "{{count}} person",
  memberCount_other: "{{count, number}} people",
  archivedOn: "Archived {{date}} · read-only",
  notDownloaded: "Not downloaded",
  empty: {
    shared: {
      title: "No shared maps",
      message:
        "Join your crew’s map with its code, or make one and invite them.",
    },
    private: {
      title: "No private maps",
      message: "A private map stays on this phone and needs no account.",
    },
    archived: {
      title: "No archived maps",
      message:
        "Archive a finished map to keep it read-only for review and export.",
    },
  },
  form: {
    title: "New map",
    name: "Name",
    placeholder: "Incident or area",
    private: "Stays on this phone. Needs no account.",
    shared: "Syncs with the people you invite.",
    create: "Create map",
    rename: "Rename map",
  },
  actions: {
    settings: "Invite and map settings",
    share: "Share this map",
    rename: "Rename",
    download: "Download for offline use",
    export: "Export",
    archive: "Archive",
    restore: "Restore",
    leave: "Leave",
    delete: "Delete",
  },
  archived: "Archived {{name}}",
  restored: "Restored {{name}}",
  undo: "Undo",
  keep: "Keep it",
  share: {
    title: "Share “{{name}}”?",
    message:
      "Its items, photos and tracks will be sent to the server for the people you invite. It cannot be made private again.",
    confirm: "Share map",
    signIn: "Sign in to share",
  },
  archive: {
    title: "Archive “{{name}}”?",
    message:
      "It becomes read-only until an Owner restores it, and everyone’s location sharing on it stops.",
    confirm: "Archive map",
    keep: "Keep it active",
  },
  delete: {
    title: "Delete “{{name}}”?",
    private_zero:
      "This map has no items. It will be removed from this phone, with any photos on it.",
    private_one:
      "This map, its {{count}} item and its photos will be removed. This phone has the only copy.",
    private_other:
      "This map, its {{count, number}} items and its photos will be removed. This phone has the only copy.",
    shared_one:
      "This map and everything on it will be removed from the server and this phone. To keep a record, archive it instead.",
    shared_other:
      "This map and everything on it will be removed for all {{count}} people. To keep a record, archive it instead.",
    confirm: { private: "Delete map", shared: "Delete for everyone" },
  },
  leave: {
    title: "Leave “{{name}}”?",
    message:
      "It will be removed from this phone, and you will need an invite to return. Edits still waiting are kept under Not sent.",
    confirm: "Leave map",
  },
  readOnly: {
    archived: {
      title: "This map is archived",
      message: "It is read-only until an Owner restores it.",
    },
    viewer: {
      title: "You are a Viewer on this map",
      message: "Ask an Owner for the Editor role to make changes.",
    },
  },
});
