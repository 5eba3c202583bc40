import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("shell", {
  productName: "Flankline",
  pageTitle: "{{title}} · Flankline",
  allMaps: "Go to your maps",
  retry: "Try again",
  tabs: {
    label: "Map sections",
    map: "Map",
    people: "People and teams",
    import: "Import",
    print: "Print",
  },
  status: { synced: "Synced {{time}}", reconnecting: "Reconnecting" },
  account: {
    profile: "Edit profile",
    settings: "Settings",
    signOut: "Sign out",
    plans: { free: "Free plan", pro: "Pro plan" },
  },
  profile: {
    title: "Your profile",
    subtitle: "Other members see your callsign",
    displayName: "Name",
    callsign: "Callsign",
    optional: "Optional",
    vehicle: "Vehicle",
    save: "Save profile",
  },
  disconnected: {
    title: "Disconnected",
    message:
      "This is the map as it was at {{time}}. It will catch up by itself.",
  },
  archived: {
    title: "Archived {{date}}",
    message:
      "This map is read-only. It can still be reviewed, exported and printed.",
  },
  denied: {
    not_a_member: {
      title: "You do not have access to this map",
      message: "Ask its Owner for an invite.",
    },
    default: {
      title: "This map is not here",
      message: "It has been deleted, or the address is wrong.",
    },
  },
  loading: "Loading the map",
  loadFailed: "Could not load the map",
  notFound: {
    title: "This page is not here",
    message: "Check the address, or choose a map.",
  },
  crashed: {
    title: "This page stopped working",
    message: "Everything that was saved is safe. Reload to carry on.",
    reload: "Reload page",
  },
});
