import { radii, spacing } from "@flankline/core/design";
import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
} from "@flankline/core/measurement";
import { View } from "react-native";
import { createThemedStyles } from "../../ui/index.js";
import { TilePreview } from "../feeds/index.js";

const HEIGHT_PT = 188;
const MAX_FRAME = { widthPt: 260, heightPt: HEIGHT_PT - 2 * spacing.lg };

/** A still picture of `source`, with `bounds` outlined. */
export function AreaPreview({
  source,
  bounds: [west, south, east, north],
  style,
}) {
  const styles = useStyles();
  const [left, top] = projectToMercator([west, north]);
  const [right, bottom] = projectToMercator([
    west + getLongitudeSpan(west, east),
    south,
  ]);
  const worldSizePt = Math.min(
    MAX_FRAME.widthPt / (right - left),
    MAX_FRAME.heightPt / (bottom - top),
  );
  const [lon, lat] = unprojectFromMercator([
    (left + right) / 2,
    (top + bottom) / 2,
  ]);

  return (
    <View style={[styles.preview, style]}>
      <TilePreview
        source={source}
        centre={{ lat, lon }}
        zoom={Math.log2(worldSizePt / TILE_SIZE_PT)}
      />
      <AreaFrame
        width={(right - left) * worldSizePt}
        height={(bottom - top) * worldSizePt}
      />
    </View>
  );
}

/** The hi-vis outline of an area to download. */
export function AreaFrame({ width, height }) {
  const styles = useStyles();
  return <View style={[styles.frame, { width, height }]} />;
}

const useStyles = createThemedStyles((theme) => ({
  preview: {
    height: HEIGHT_PT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: theme.colorSurfaceMuted,
  },
  frame: {
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: theme.colorOnAccent,
    boxShadow: `0 0 0 4px ${theme.colorAccent}`,
  },
}));
