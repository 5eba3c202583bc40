import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("crews", {
  title: "Crews",
  you: "{{name}} (you)",
  liveCount_one: "{{count}} crew live",
  liveCount_other: "{{count}} crews live",
  positions: "Last positions",
  live: "Live now",
  ago: "{{age}} ago",
  stopped: "Not sharing · {{age}} ago",
  omittedTracks_one: "Zoom in for 1 older track section",
  omittedTracks_other: "Zoom in for {{count, number}} older track sections",
  offline: {
    title: "Showing saved positions",
    message: "Crews may have moved. Check the age of each position.",
  },
  empty: {
    title: "No positions yet",
    message:
      "People on this map appear here when they turn on Share my location.",
  },
  privateMap: {
    title: "This map is private",
    message:
      "Crews and their tracks appear on shared maps. Share this map, or open a shared one.",
    action: "Open Maps",
  },
  sharing: {
    title: "Share my location",
    on: "On · sent every 15 seconds",
    foregroundOnly: "On · only while the app is open",
    disconnected: "On · waiting to reconnect",
    off: "Off · your position is not sent",
    allowBackground: "Share with the phone locked",
    allowBackgroundHint: "Set location access to Always",
    sheetTitle: "Location sharing",
    sheetMessage_one:
      "Everyone on this map can see your position and your past track.",
    sheetMessage_other:
      "Everyone on these maps can see your position and your past track.",
    lastSent: "Last sent at {{time}}",
    notSent: "Nothing sent yet",
    ended: {
      title: "Location sharing ended",
      archived: "“{{map}}” was archived. Its crews cannot see you.",
      removed: "You are no longer on “{{map}}”. Its crews cannot see you.",
      dismiss: "OK",
    },
    indicator: {
      sending: "Sharing location",
      queued: "Sharing · not sending",
      searching: "Sharing · no accurate fix",
      denied: "Sharing · location is off",
    },
  },
  panel: {
    position: "Last position",
    positionWithOffset: "Last position · {{offset}} of you",
    needsServer: "Past tracks need signal.",
    navigate: "Navigate to last position",
    range: "Track period",
    ranges: { hour: "1 h", shift: "12 h", week: "7 days", all: "All" },
    time: "Time on the track",
    noTrack: "No track in this period",
    noTrackHint: "Choose a longer period.",
    unavailableOffline: "Unavailable offline",
    failed: "Could not load the track",
    retry: "Try again",
  },
  layers: {
    tracks: "Crew tracks",
    tracksHint: "Where each crew has been",
    older: "Older crew tracks",
    olderHint: "Over 7 days needs Pro",
  },
});
