/** What went wrong, by failure code. */
export const FAILURE_STRINGS = {
  not_georeferenced: {
    title: "This PDF has no map position",
    message:
      "It isn’t georeferenced, so Flankline can’t line it up with the ground or show you on it. Scans and “Print to PDF” copies are the usual cause.",
  },
  not_pdf: {
    title: "This file is not a PDF",
    message:
      "Whatever its name says, it is empty or holds something else, such as a picture or a web page.",
  },
  truncated: {
    title: "This PDF is incomplete",
    message:
      "The end of the file is missing. Its download or transfer probably stopped early.",
  },
  damaged: {
    title: "This PDF is damaged",
    message:
      "Its pages can’t be read, so nothing on it can be placed reliably.",
  },
  password_required: {
    title: "This PDF needs its password again",
    message:
      "This phone no longer has it. That can happen after restoring a backup.",
  },
  unsupported_projection: {
    title: "This projection isn’t supported",
    message:
      "The map uses {{crsName}}, which Flankline can’t place. A guess could show you in the wrong spot.",
  },
  unknown_datum: {
    title: "This datum isn’t known",
    message:
      "The map uses {{crsName}}. Without its shift to GPS, your position could be hundreds of metres out.",
  },
  datum_outside_area: {
    title: "The datum doesn’t fit this map",
    message:
      "The map is marked {{crsName}}, which isn’t used in the area it shows. Your position could be hundreds of metres out.",
  },
  invalid_georeferencing: {
    title: "The map position doesn’t add up",
    message:
      "The PDF’s control points disagree or mirror the map, so it would show you in the wrong spot.",
  },
  file_too_large: {
    title: "This PDF is too large",
    message: "Flankline opens PDFs of up to 250 MB.",
  },
  too_many_pages: {
    title: "This PDF has too many pages",
    message: "Flankline opens PDFs of up to 200 pages.",
  },
  disk_full: {
    title: "Not enough space on this phone",
    message: "This map needs at least {{missingSize}} more free space.",
  },
  render_timeout: {
    title: "This map took too long to draw",
    message: "Drawing stopped making progress, so Flankline ended it.",
  },
  out_of_memory: {
    title: "This phone ran out of memory",
    message:
      "The sheet has more detail than the phone could hold while drawing it.",
  },
  render_failed: {
    title: "This map could not be drawn",
    message: "Something in the PDF stopped Flankline from drawing it.",
  },
  webassembly_unavailable: {
    title: "This phone is blocking PDF drawing",
    message:
      "Lockdown Mode on an iPhone, or an old Android System WebView, stops the part that draws PDFs.",
  },
  file_unreadable: {
    title: "This file could not be opened",
    message:
      "It may have been moved, or it may be in the cloud and not yet on this phone.",
  },
  link_invalid: {
    title: "This is not a web link",
    message: "A link to a PDF map starts with https://.",
  },
  link_offline: {
    title: "Unavailable offline",
    message:
      "Downloading a map needs a connection. A PDF that is already on this phone imports without one.",
  },
  link_refused: {
    title: "The link didn’t give a file",
    message:
      "The map may have been moved or replaced, or it may need a sign-in.",
  },
  link_failed: {
    title: "The download didn’t finish",
    message:
      "The site could not be reached over a secure connection, or the connection dropped.",
  },
  link_not_pdf: {
    title: "The link leads to a web page",
    message:
      "It may be a list of maps or a sign-in page, and not the PDF itself.",
  },
};

/** Next steps that failures share. */
export const TIP_STRINGS = {
  original: {
    title: "Ask for the original file",
    hint: "It may be called a GeoPDF or geospatial PDF",
  },
  georeference: {
    title: "Made it yourself?",
    hint: "Export it again with georeferencing on",
  },
  resend: {
    title: "Get the file again",
    hint: "Download it again, or ask for a new copy",
  },
  unlock: {
    title: "Import the same PDF again",
    hint: "Enter its password, then come back here",
  },
  reproject: {
    title: "Ask for a copy in UTM or MGA",
    hint: "On WGS 84, GDA2020 or NAD83",
  },
  split: {
    title: "Ask for just your sheets",
    hint: "One file for each division or sector",
  },
  flatten: {
    title: "Ask for a lighter copy",
    hint: "Flattened to an image at 200 to 300 dpi",
  },
  freeSpace: {
    title: "Free some space",
    hint: "Delete old PDF maps, offline areas or videos",
  },
  closeApps: {
    title: "Close other apps",
    hint: "Then try again with Flankline on screen",
  },
  lockdown: {
    title: "On an iPhone",
    hint: "Exclude Flankline from Lockdown Mode in Settings",
  },
  webView: { title: "On Android", hint: "Update Android System WebView" },
  saveLocally: {
    title: "Save it to this phone first",
    hint: "Then choose it from your files",
  },
  nearby: {
    title: "Get it from someone nearby",
    hint: "AirDrop and Quick Share work with no signal",
  },
  browser: {
    title: "Open the link in your browser",
    hint: "Download the PDF, then open it with Flankline",
  },
};
