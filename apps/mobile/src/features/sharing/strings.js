import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("sharing", {
  people_one: "1 person",
  people_other: "{{count}} people",
  undo: "Undo",
  join: {
    title: "Join a map",
    signInReason:
      "Shared maps need an account, so that your crew can see who added what.",
    message: "Enter the invite code. Anyone on the map can show it to you.",
    label: "Invite code",
    scan: "Scan a QR code",
    found: "Invite found",
    sharedBy: "Shared by {{name}} · {{people}}",
    asViewer: "You will join as a Viewer",
    asViewerMessage:
      "You can see the map and crew positions. An Owner can make you an Editor.",
    alreadyMember: "You are already on this map",
    alreadyMemberMessage: "Your role stays {{role}}.",
    join: "Join this map",
    open: "Open this map",
    misread: "Check the code",
    misreadMessage:
      "A code never has the digits 0 or 1, or the letters O, I or L.",
    invalid: "Invite no longer valid",
    invalidMessage: "Check the code, or ask an Owner for a new one.",
  },
  invite: {
    code: "Invite, valid to {{date}}",
    qrLabel: "QR code of the invite",
    role: "People join as Viewer",
    share: "Share",
    shareText: "Join “{{name}}” in Flankline: {{url}}\nInvite code: {{code}}",
    rotate: "Make a new code",
    change: "Change the invite",
    changeMessage:
      "The old code and link stop working. People who joined keep their access.",
    expire: "Turn off the invite",
    expired: "The invite is off",
    expiredForOwner: "Nobody can join until you make a new code.",
    expiredForMember: "Ask an Owner to make a new code.",
    renew: "New code",
  },
  members: {
    title: "Who has access",
    you: "{{name}} (you)",
    team: "Team · {{people}}",
    throughTeam: "{{role}} through a team",
    live: "Live now",
    roleOf: "Role of {{name}}",
    remove: "Remove from this map",
    removeTitle: "Remove {{name}}?",
    removeMessage:
      "They lose this map at once; what they added stays. They can join again unless you change the invite.",
    removeTeamMessage:
      "They are also in a team on this map, and keep that team’s role.",
    changed: {
      owner: "{{name}} is now an Owner",
      editor: "{{name}} is now an Editor",
      viewer: "{{name}} is now a Viewer",
    },
    teamRole: {
      owner: "This team can now manage the map",
      editor: "This team can now edit",
      viewer: "This team can now view",
      none: "This team no longer has access",
    },
  },
  add: {
    title: "Add people or a team",
    person: "Add a person",
    byEmail: "By email address",
    personHint: "They see the map when they sign in.",
    role: "Role",
    submit: "Add to this map",
    teams: "Create or manage teams",
  },
  settings: {
    title: "Map settings",
    signInReason:
      "Sharing a map needs an account. Your private maps stay on this phone.",
    you: "You on this map",
    missingTitle: "This map is not available",
    missingMessage: "It was deleted, or you no longer have access to it.",
    openMaps: "Open Maps",
    archivedTitle: "This map is archived",
    archivedMessage: "It is read-only until an Owner restores it.",
    privateTitle: "Only on this phone",
    privateMessage:
      "Share it to invite your crew. Its items, photos and tracks are sent to everyone who joins, and it cannot be made private again.",
    share: "Share this map",
  },
});
