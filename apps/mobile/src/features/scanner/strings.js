import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("scanner", {
  title: "Scan",
  hint: "Point at an invite, a position or a link",
  torchOn: "Turn torch on",
  torchOff: "Turn torch off",
  typeCode: "Type an invite code",
  scanAgain: "Scan another code",
  link: {
    subtitle: "Web link",
    pdfSubtitle: "Link to a PDF",
    caution: "Open it only if you know this site.",
    insecure: "This link is not encrypted.",
    offline: "You are offline. Copy the link to use it later.",
    open: "Open in browser",
    importPdf: "Import as PDF map",
    copy: "Copy link",
    failed: "Could not open the link",
    failedMessage: "Copy it, then paste it into a browser.",
  },
  text: {
    title: "Text found",
    subtitle: "Not a position or web link",
    copy: "Copy text",
  },
  copied: "Copied",
  denied: {
    title: "Camera access is off",
    message:
      "Scanning needs the camera. You can still type an invite code or search for a position.",
    steps: ["Open *Settings*", "Allow *Camera* for Flankline"],
  },
  failed: {
    title: "Camera did not start",
    message: "Another app may be using it. Close that app, then try again.",
    retry: "Try again",
  },
});
