import { radii, spacing } from "@flankline/core/design";
import { formatBearing } from "@flankline/core/units";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, Text, Touchable } from "../../../ui/index.js";
import { useNorthReference } from "../../heading/index.js";
import { DirectionArrow } from "../DirectionArrow.js";
import { usePhotoLabel } from "../photo-hooks.js";
import { PhotoImage } from "../PhotoImage.js";

/** A photo as a button, with the direction that it faces. */
export function PhotoThumbnail({ photo, style, onPress }) {
  const styles = useStyles();
  const label = usePhotoLabel(photo);
  const { convertBearingDeg } = useNorthReference();

  return (
    <Touchable
      aria-label={label}
      style={[styles.thumbnail, style]}
      onPress={onPress}
    >
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      {photo.headingDeg !== null && (
        <View style={styles.direction}>
          <DirectionArrow
            headingDeg={photo.headingDeg}
            size={14}
            color="colorOnReadout"
          />
          <Text variant="caption" color="colorOnReadout" tabular>
            {formatBearing(convertBearingDeg(photo.headingDeg, photo))}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  thumbnail: {
    alignItems: "flex-start",
    justifyContent: "flex-end",
    borderRadius: radii.md,
  },
  direction: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    margin: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: theme.colorReadout,
  },
}));
