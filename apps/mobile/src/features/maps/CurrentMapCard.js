import { radii, spacing } from "@flankline/core/design";
import Check from "lucide-react-native/icons/check";
import { useWindowDimensions, View } from "react-native";
import {
  Badge,
  CONTENT_COLUMN,
  createThemedStyles,
  Touchable,
} from "../../ui/index.js";
import { DownloadButton, OptionsButton } from "./MapButtons.js";
import { MapSummary, needsOfflinePack } from "./MapSummary.js";
import { MapThumbnail } from "./MapThumbnail.js";
import { useStrings } from "./strings.js";

const BORDER_WIDTH_PT = 2;
const MAX_THUMBNAIL_HEIGHT_PT = 180;
const THUMBNAIL_WINDOW_FRACTION = 0.22;

/** The map that the home screen shows, with a large thumbnail. */
export function CurrentMapCard({ map, packStatus, onOpen, onShowOptions }) {
  const styles = useStyles();
  const t = useStrings();
  const windowSize = useWindowDimensions();
  const widthPt =
    Math.min(windowSize.width, CONTENT_COLUMN.maxWidth) -
    2 * (spacing.lg + BORDER_WIDTH_PT);
  const heightPt = Math.round(
    Math.min(
      MAX_THUMBNAIL_HEIGHT_PT,
      windowSize.height * THUMBNAIL_WINDOW_FRACTION,
    ),
  );

  return (
    <View style={styles.card}>
      <Touchable onPress={onOpen}>
        <View>
          <MapThumbnail map={map} widthPt={widthPt} heightPt={heightPt} />
          <Badge
            tone="accent"
            icon={Check}
            label={t("current")}
            style={styles.badge}
          />
        </View>
        <View style={styles.summary}>
          <MapSummary map={map} packStatus={packStatus} isCurrent />
        </View>
      </Touchable>
      {needsOfflinePack(map, packStatus) && (
        <DownloadButton map={map} variant="floating" style={styles.download} />
      )}
      <OptionsButton map={map} onPress={onShowOptions} style={styles.options} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    marginBottom: spacing.md,
    borderWidth: BORDER_WIDTH_PT,
    borderColor: theme.colorPrimary,
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurface,
    overflow: "hidden",
  },
  badge: { position: "absolute", left: 10, bottom: 10 },
  summary: {
    flexDirection: "row",
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: 48,
  },
  download: { position: "absolute", top: 10, right: 10 },
  options: { position: "absolute", right: 2, bottom: 18 },
}));
