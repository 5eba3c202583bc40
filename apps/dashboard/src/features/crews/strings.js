import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("crews", {
  list: "Crews",
  live: "Live now",
  age: "{{age}} ago",
  stopped: "Stopped sharing · {{age}} ago",
  notSharing: "Not sharing",
  lastFix: "Last fix",
  accuracy: "Accuracy",
  heading: "Heading",
  trueBearing: "{{bearing}} true",
  empty: {
    title: "No crews yet",
    message:
      "A member appears here after turning on Share my location in the phone app.",
  },
});
