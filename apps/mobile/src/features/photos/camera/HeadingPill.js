import { radii, spacing } from "@flankline/core/design";
import Compass from "lucide-react-native/icons/compass";
import { View } from "react-native";
import { createThemedStyles, Icon, Text } from "../../../ui/index.js";
import { useLensHeading, useNorthReference } from "../../heading/index.js";
import { usePosition } from "../../position/index.js";
import { DirectionArrow } from "../DirectionArrow.js";
import { useStrings } from "../strings.js";

/** The direction that the lens faces, or why a photo will have none. */
export function HeadingPill() {
  const styles = useStyles();
  const t = useStrings();
  const { status, headingDeg } = useLensHeading();
  const { lastFix } = usePosition();
  const { describeBearing, labelBearing } = useNorthReference();

  if (headingDeg === null) {
    return (
      <View style={styles.pill}>
        <Icon icon={Compass} size={20} color="colorWarningOnReadout" />
        <Text variant="control" color="colorOnReadout" style={styles.text}>
          {t([`camera.heading.${status}`, "camera.heading.starting"])}
        </Text>
      </View>
    );
  }

  const bearing = lastFix
    ? describeBearing(headingDeg, lastFix)
    : labelBearing(headingDeg, "true");
  return (
    <View style={styles.pill}>
      <DirectionArrow headingDeg={headingDeg} size={20} color="colorAccent" />
      <Text
        variant="headline"
        color="colorOnReadout"
        tabular
        style={styles.text}
      >
        {t("facing", { bearing })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: theme.colorReadout,
  },
  text: { flexShrink: 1 },
}));
