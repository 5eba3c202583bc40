import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("tracks", {
  title: "Tracks",
  record: "Record",
  stop: "Stop",
  start: "Start recording",
  pause: "Pause",
  resume: "Resume",
  stopAndSave: "Stop and save",
  state: { recording: "Recording", paused: "Paused", noGps: "Weak GPS" },
  time: "Time",
  distance: "Distance",
  gps: "GPS",
  noFix: "None",
  accuracy: "±{{distance}}",
  points: "Points",
  profile: "Height from {{min}} to {{max}}",
  keepsRecording: "Keeps recording with the phone locked",
  pausedHint: "Nothing is recorded until you resume",
  emptyTitle: "No tracks yet",
  emptyMessage:
    "Walk or drive a fire edge or a trail, then save it to the map as a line.",
  saved: "Saved tracks",
  today: "today {{time}}",
  foreground: {
    title: "Keep Flankline open to record",
    message: "Or allow location all the time.",
  },
  noAccess: {
    title: "Location is off, so nothing is being recorded",
    message: "Turn on precise location for Flankline to continue this track.",
  },
  storage: {
    title: "The track is not being stored",
    message:
      "Free some space on this phone, and don’t close Flankline until this message goes.",
  },
  always: {
    title: "Record while locked",
    message:
      "Your track has started. To keep it going with the phone in your pocket, Flankline needs your location while the app is closed or not in use.",
    ios: "Choose “Change to Always Allow”",
    android: "Choose “Allow all the time”",
    choiceHint: "On the next screen",
    useTitle: "Only while you record or share",
    useHint: "Background GPS stops when you do",
    allow: "Continue",
    refuse: "Record only while open",
  },
  save: {
    title: "Save track",
    name: "Name",
    defaultName: "Track {{date}} {{time}}",
    symbol: "Symbol",
    plain: "Plain line",
    allSymbols: "See all",
    status: "Status",
    map: "Map",
    shared: "Members see the line and its times",
    private: "Stays on this phone",
    submit: "Save to {{map}}",
    done: "Saved to {{map}}",
    summary_one: "{{distance}} in {{duration}}",
    summary_other: "{{distance}} in {{duration}} · {{count}} parts",
    noMapTitle: "No map to save to",
    noMapMessage:
      "You can’t edit any of your maps. The track is kept while you create one.",
    openMaps: "Open Maps",
    tooShortTitle: "Nothing to save yet",
    tooShortMessage:
      "You haven’t moved far enough to draw a line. Resume and keep going, or discard the track.",
  },
  discard: {
    action: "Discard track",
    title: "Discard this track?",
    message:
      "The {{distance}} that you recorded is deleted from this phone. This can’t be undone.",
    keep: "Keep track",
  },
  detail: {
    duration: "Duration",
    started: "Started",
    finished: "Finished",
    parts: "Parts",
    map: "Saved to",
    show: "Show on the map",
    export: "Export track",
    missingTitle: "This track is not on a map",
    missingMessage:
      "Its line or its map was removed. The recording is still here.",
    saveAgain: "Save to a map",
    delete: "Delete track",
    deleteTitle: "Delete “{{name}}”?",
    deleteMessage:
      "The recording is removed from this list. Its line stays on the map.",
    deleteLastCopy:
      "The recording is removed from this phone, and it is on no map. This can’t be undone.",
  },
});
