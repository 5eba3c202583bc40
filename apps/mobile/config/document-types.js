// The files for which the OS offers "Open with Flankline". Spread into app.config.js.
const GIS_TYPES = [
  {
    identifier: "com.google.earth.kml",
    extension: "kml",
    mimeType: "application/vnd.google-earth.kml+xml",
    parent: "public.xml",
  },
  {
    identifier: "com.google.earth.kmz",
    extension: "kmz",
    mimeType: "application/vnd.google-earth.kmz",
    parent: "public.data",
  },
  {
    identifier: "com.topografix.gpx",
    extension: "gpx",
    mimeType: "application/gpx+xml",
    parent: "public.xml",
  },
  {
    identifier: "public.geojson",
    extension: "geojson",
    mimeType: "application/geo+json",
    parent: "public.json",
  },
];

const infoPlist = {
  // iOS then hands over a copy in Documents/Inbox, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: "Map",
      CFBundleTypeRole: "Viewer",
      LSHandlerRank: "Alternate",
      LSItemContentTypes: [
        "com.adobe.pdf",
        ...GIS_TYPES.map((type) => type.identifier),
      ],
    },
  ],
  UTImportedTypeDeclarations: GIS_TYPES.map((type) => ({
    UTTypeIdentifier: type.identifier,
    UTTypeConformsTo: [type.parent],
    UTTypeTagSpecification: {
      "public.filename-extension": [type.extension],
      "public.mime-type": [type.mimeType],
    },
  })),
};

// Mail and messaging apps label a file of a type that they do not know as an octet stream.
const ANDROID_MIME_TYPES = [
  "application/pdf",
  ...GIS_TYPES.map((type) => type.mimeType),
  "application/octet-stream",
];

const intentFilters = [
  {
    action: "VIEW",
    category: ["DEFAULT"],
    data: ANDROID_MIME_TYPES.map((mimeType) => ({
      scheme: "content",
      mimeType,
    })),
  },
];

module.exports = { infoPlist, intentFilters };
