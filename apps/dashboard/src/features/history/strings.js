import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("history", {
  title: "Track history",
  latest: { active: "Live", archived: "Last positions" },
  play: "Play",
  pause: "Pause",
  speed: "Replay speed",
  slider: "Replay time",
  goLive: "Go live",
  download: "Download tracks as GPX",
  downloadFailed:
    "Could not make the GPX file. Check your connection and try again.",
  fileName: "{{mapName}} tracks",
  lane_one: "{{name}}: one stretch of track",
  lane_other: "{{name}}: {{count}} stretches of track, with gaps between",
  ranges: {
    "2h": "Last 2 hours",
    "12h": "Last 12 hours",
    "24h": "Last 24 hours",
    "7d": "Last 7 days",
    "30d": "Last 30 days",
    chooseDay: "Choose a day",
  },
  day: { label: "Day", submit: "Show tracks" },
  empty: {
    title: "No tracks in this period",
    message:
      "Tracks come from members who share their location or record a track. Try a longer period.",
  },
  locked: {
    title: "History beyond 7 days is part of Pro",
    message: "Get Pro in the phone app, or choose a period in the last 7 days.",
  },
  loadFailed: "Could not load the tracks",
  retry: "Try again",
});
