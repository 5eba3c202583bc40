import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

// Android takes its margins from the style sheet's @page rule, and iOS from this option.
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
// Android's WebView loads the HTML as a base64 data URL, and drops one above 20 MiB without an error.
const MAX_ANDROID_HTML_BYTES = 15_500_000;

function assertAndroidHtmlSize(html) {
  const sizeBytes = new TextEncoder().encode(html).length;
  if (sizeBytes > MAX_ANDROID_HTML_BYTES)
    throw new RangeError(
      `html must be at most ${MAX_ANDROID_HTML_BYTES} bytes, got ${sizeBytes}`,
    );
}

/** Renders HTML to a PDF file. Images must be data URLs: neither platform's print view loads files. */
export const printer = {
  /** Returns the URI of a file in the cache directory. */
  async printToFile(html, { widthPt, heightPt }) {
    if (Platform.OS === "android") assertAndroidHtmlSize(html);

    const { uri } = await printToFileAsync({
      html,
      // Android's options are integers.
      width: Math.round(widthPt),
      height: Math.round(heightPt),
      margins: IOS_MARGINS,
      // Otherwise Android applies the user's font size to the page.
      textZoom: 100,
    });
    return uri;
  },
};
