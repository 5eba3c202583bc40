import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import {
  createThemedStyles,
  Touchable,
  useIsLargeText,
} from "../../ui/index.js";
import { DownloadButton, OptionsButton } from "./MapButtons.js";
import { MapSummary, needsOfflinePack } from "./MapSummary.js";
import { MapThumbnail } from "./MapThumbnail.js";

const THUMBNAIL_SIZE_PT = 68;

/** A map in the list. The list is virtualised, so each row draws its own part of the card. */
export function MapRow({
  map,
  packStatus,
  isFirst,
  isLast,
  onOpen,
  onShowOptions,
}) {
  const styles = useStyles();
  // The menu also offers the download.
  const isTextOnly = useIsLargeText();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable onPress={onOpen} style={styles.target}>
        {!isTextOnly && (
          <MapThumbnail
            map={map}
            widthPt={THUMBNAIL_SIZE_PT}
            heightPt={THUMBNAIL_SIZE_PT}
            style={styles.thumbnail}
          />
        )}
        <MapSummary map={map} packStatus={packStatus} />
      </Touchable>
      {!isTextOnly && needsOfflinePack(map, packStatus) && (
        <DownloadButton map={map} />
      )}
      <OptionsButton map={map} onPress={onShowOptions} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 3,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurface,
    overflow: "hidden",
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.xs,
  },
  thumbnail: { borderRadius: radii.md },
}));
