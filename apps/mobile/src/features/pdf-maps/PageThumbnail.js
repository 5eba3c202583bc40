import { lightColors, radii } from "@flankline/core/design";
import FileText from "lucide-react-native/icons/file-text";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";

const A4_PAGE = { widthPt: 595, heightPt: 842 };
const DOT_SIZE_PT = 12;

/**
 * A page as paper, in its own proportions, with a document icon until its image at `path` exists.
 *
 * @param {object} props
 * @param {number[]} [props.ownPosition] Fractions of the page from its top left corner.
 * @param {import("react").ReactNode} [props.children] Drawn over the page.
 */
export function PageThumbnail({
  page = A4_PAGE,
  path,
  maxWidthPt,
  maxHeightPt,
  ownPosition,
  children,
}) {
  const { fileSystem } = useServices();
  const scale = Math.min(
    maxWidthPt / page.widthPt,
    maxHeightPt / page.heightPt,
  );
  const size = { width: page.widthPt * scale, height: page.heightPt * scale };

  return (
    <View aria-hidden style={[styles.paper, size]}>
      {path ? (
        <Image source={{ uri: fileSystem.getUri(path) }} style={size} />
      ) : (
        <FileText
          size={size.width / 3}
          strokeWidth={1.5}
          color={lightColors.colorBorderStrong}
        />
      )}
      {ownPosition && (
        <View
          style={[
            styles.dot,
            {
              left: ownPosition[0] * size.width,
              top: ownPosition[1] * size.height,
            },
          ]}
        />
      )}
      {children}
    </View>
  );
}

// Paper is white in both themes.
const styles = StyleSheet.create({
  paper: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: lightColors.colorSurface,
    boxShadow: `0 1px 4px ${lightColors.colorShadow}`,
  },
  dot: {
    position: "absolute",
    width: DOT_SIZE_PT,
    height: DOT_SIZE_PT,
    margin: -DOT_SIZE_PT / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: lightColors.colorSurface,
    backgroundColor: lightColors.colorLocation,
    boxShadow: `0 0 0 4px ${lightColors.colorLocation}33`,
  },
});
