import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("sync", {
  title: "Sync",
  maps: "Maps",
  tryNow: "Try now",
  checkForChanges: "Check for changes",
  signIn: "Sign in",
  status: {
    private: "On this phone only",
    synced: "Synced",
    sending: "Sending",
    downloading: "Downloading",
    connecting: "Connecting",
    offline: "Offline",
    unreachable: "No contact",
    failing: "Will retry",
    storageFailing: "Cannot sync",
    expired: "Sign in to sync",
    waiting_one: "{{count}} edit waiting",
    waiting_other: "{{count, number}} edits waiting",
    notSent_one: "{{count}} edit not sent",
    notSent_other: "{{count, number}} edits not sent",
    notices_one: "{{count}} sync notice",
    notices_other: "{{count, number}} sync notices",
    syncedAt: "synced {{time}}",
    archived: "archived",
    viewer: "view only",
  },
  banner: {
    signedOut: {
      title: "Not signed in",
      message: "Private maps stay on this phone. Sign in to sync shared maps.",
    },
    expired: {
      title: "Your session has ended",
      message: "Your work is saved on this phone. Sign in again to send it.",
    },
    offline: {
      title: "Offline since {{time}}",
      message:
        "Your work is saved on this phone. It will send by itself when signal returns.",
    },
    unreachable: {
      title: "No server contact since {{time}}",
      message:
        "Your work is saved on this phone. It will send by itself when the server answers.",
    },
    notSent: {
      title_one: "{{count}} edit not sent",
      title_other: "{{count, number}} edits not sent",
      message: "The work is kept below, under Not sent.",
    },
    failing: {
      title: "Could not sync since {{time}}",
      message:
        "The problem is on our side. Your work is saved on this phone and will send by itself.",
    },
    storageFailing: {
      title: "Could not sync since {{time}}",
      message:
        "This phone could not save the changes. Check that it has free storage.",
    },
    sending: {
      title: "Sending your edits",
      message: "You can keep working while they send.",
    },
    uploading: {
      title: "Photos still to send",
      message: "Your edits are synced. Others see each photo once it uploads.",
    },
    connecting: {
      title: "Connecting",
      message: "Checking your shared maps for changes.",
    },
    synced: {
      title: "Synced at {{time}}",
      message: "Your shared maps are up to date.",
    },
  },
  empty: {
    title: "Nothing waiting",
    message:
      "Edits made without signal wait here, and send by themselves when it returns.",
  },
  queue: {
    title: "Waiting to send",
    nextTry: "Next try in {{delay}}",
    waiting: "Waiting",
    more_one: "{{count}} more edit",
    more_other: "{{count, number}} more edits",
  },
  entity: { photo: "Photo", trackChunk: "Track times" },
  change: {
    create: "Added",
    update: "Changed",
    delete: "Deleted",
    restore: "Restored",
    note: "Note changed",
    name: "Renamed",
  },
  notices: {
    title: "From the last sync",
    dismiss: "Dismiss",
    someone: "Someone",
    kept_one: "Your version is kept under Not sent.",
    kept_other: "Your versions are kept under Not sent.",
    kept_actor_one: "Their version is kept under Not sent.",
    kept_actor_other: "Their versions are kept under Not sent.",
  },
  reasons: {
    deleted: {
      title_one: "{{actor}} deleted “{{name}}”",
      title_other: "{{count, number}} of your edits were to deleted items",
      message_one:
        "It was deleted while you were editing it, so your change was not applied.",
      message_other:
        "They were deleted while you were editing them, so your changes were not applied.",
      summary: "Deleted by {{actor}}",
    },
    superseded: {
      title_one: "{{actor}} also changed “{{name}}”",
      title_other: "{{count, number}} of your edits met newer ones",
      message_one: "Their change is newer, so it is the one on the map.",
      message_other: "The newer changes are the ones on the map.",
      summary: "Newer change by {{actor}}",
    },
    replaced: {
      title_one: "{{actor}} also changed “{{name}}”",
      title_other: "{{count, number}} of your edits replaced other changes",
      message_one: "Your change is newer, so it replaced theirs.",
      message_other: "Yours are newer, so they are the ones on the map.",
      summary: "{{actor}}’s version · replaced",
    },
    overwritten: {
      title_one: "{{actor}} replaced your change to “{{name}}”",
      title_other: "{{count, number}} of your changes were replaced",
      message_one:
        "You both changed it. Theirs is newer, so it is the one on the map.",
      message_other:
        "Others changed the same items. Theirs are newer, so they are the ones on the map.",
      summary: "Replaced by {{actor}}",
    },
    deletion_kept: {
      title_one: "{{actor}} had changed “{{name}}”",
      title_other: "Others had changed {{count, number}} items",
      message_one:
        "You deleted it before their change reached you. It stays deleted.",
      message_other:
        "You deleted them before those changes reached you. They stay deleted.",
      summary: "{{actor}}’s version · deleted",
    },
    map_archived: {
      title: "“{{map}}” was archived",
      message: "It takes no edits until its Owner restores it.",
      summary: "The map was archived",
    },
    insufficient_role: {
      title: "You can no longer edit “{{map}}”",
      message:
        "Your role changed to Viewer. Ask an Owner to make you an Editor.",
      summary: "Your role was Viewer",
    },
    map_unavailable: {
      title: "“{{map}}” is no longer available",
      message: "It was deleted, or your access was removed.",
      summary: "No access to the map",
    },
    map_left: {
      title: "You no longer have “{{map}}”",
      message: "Some of your work had not been sent.",
      summary: "No access to the map",
    },
    account_deleted: {
      title: "Your account was deleted",
      message: "You are signed out, and “{{map}}” is no longer on this phone.",
      summary: "The account was deleted",
    },
    item_limit: {
      title: "“{{map}}” is full",
      message: "It has as many items as its Owner’s plan allows.",
      summary: "The map was full",
    },
    photo_limit: {
      title: "Photo limit reached on “{{map}}”",
      message: "An item has as many photos as the Owner’s plan allows.",
      summary: "Too many photos on the item",
    },
    track_limit: {
      title: "Track limit reached on “{{map}}”",
      message: "It has as many track times as its Owner’s plan allows.",
      summary: "Too many tracks on the map",
    },
    refused: {
      title_one: "“{{name}}” was not accepted",
      title_other: "{{count, number}} edits were not accepted",
      message: "The server could not add this work to “{{map}}”.",
      summary: "Not accepted by the server",
    },
  },
  unsent: {
    title: "Not sent",
    all: "All {{count, number}} edits",
    allHint: "Send, copy or discard",
    map: "Map",
    reason: "Why",
    position: "Position",
    note: "Your note",
    note_actor: "Their note",
    sendAgain: "Send again",
    sendAgain_actor: "Use their version",
    queued: "Queued to send again",
    copy: "Copy to a private map",
    newMap: "New private map",
    newMapName: "Not sent",
    copied: "Copied to {{map}}",
    discard: "Discard",
    discardTitle_one: "Discard this edit to “{{name}}”?",
    discardTitle_other: "Discard {{count, number}} edits?",
    discardMessage: "This phone has the only copy. It cannot be brought back.",
    keep: "Keep the work",
  },
});
