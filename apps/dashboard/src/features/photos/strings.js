import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("photos", {
  list: "Photos",
  untitled: "Photo",
  unknownAuthor: "Former member",
  enlarge: "Open the full photo",
  previous: "Previous photo",
  next: "Next photo",
  counter: "{{number}} of {{count}}",
  notUploaded: "Not uploaded from the phone yet",
  loadFailed: "Could not load the photo",
  direction: "Facing",
  trueBearing: "{{bearing}} true",
  approximate: "Approximate position: the photo had no GPS",
  empty: {
    title: "No photos yet",
    message:
      "Photos that crews take in the phone app appear here and on the map.",
  },
});
