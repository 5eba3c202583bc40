/** The main third-party works in the app. Each `url` leads to the licence text. */
export const CREDITS = [
  {
    name: "React Native",
    licence: "MIT",
    url: "https://github.com/facebook/react-native",
  },
  { name: "Expo", licence: "MIT", url: "https://github.com/expo/expo" },
  {
    name: "react-native-maps",
    licence: "MIT",
    url: "https://github.com/react-native-maps/react-native-maps",
  },
  {
    name: "PDFium",
    licence: "BSD, Apache 2.0",
    url: "https://pdfium.googlesource.com/pdfium/+/main/LICENSE",
  },
  {
    name: "pdf-lib",
    licence: "MIT",
    url: "https://github.com/cantoo-scribe/pdf-lib",
  },
  {
    name: "Proj4js",
    licence: "MIT",
    url: "https://github.com/proj4js/proj4js",
  },
  { name: "Turf", licence: "MIT", url: "https://github.com/Turfjs/turf" },
  {
    name: "EPSG dataset",
    licence: "© IOGP",
    url: "https://epsg.org/terms-of-use.html",
  },
  { name: "Lucide icons", licence: "ISC", url: "https://lucide.dev/license" },
  {
    name: "Rubik typeface",
    licence: "OFL 1.1",
    url: "https://github.com/googlefonts/rubik",
  },
];
