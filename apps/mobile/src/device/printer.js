import { printToFileAsync } from "expo-print";

// Android takes its margins from the style sheet's @page rule, and iOS from this option.
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Renders HTML to a PDF file. Images must be data URLs: neither platform's print view loads files. */
export const printer = {
  /** Returns the URI of a file in the cache directory. */
  async printToFile(html, { widthPt, heightPt }) {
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
