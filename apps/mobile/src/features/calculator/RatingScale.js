import { radii, ratingColors, spacing } from "@flankline/core/design";
import { RATING_BANDS } from "@flankline/core/fire-behaviour";
import { View } from "react-native";
import { createThemedStyles, Text } from "../../ui/index.js";
import { useStrings } from "./strings.js";

// The last band has no upper bound, so the marker stops at this index.
const SCALE_END_INDEX = 200;

/** The five ratings in a row, with a marker at `dangerIndex`. */
export function RatingScale({ dangerIndex, rating }) {
  const styles = useStyles();
  const t = useStrings();

  return (
    <View aria-hidden style={styles.scale}>
      {RATING_BANDS.map((band, index) => {
        const nextIndex = RATING_BANDS[index + 1]?.minIndex;
        const fraction = Math.min(
          1,
          (dangerIndex - band.minIndex) /
            ((nextIndex ?? SCALE_END_INDEX) - band.minIndex),
        );
        const isCurrent = band.rating === rating;

        return (
          <View key={band.rating} style={styles.band}>
            <View
              style={[
                styles.bar,
                { backgroundColor: ratingColors[band.rating] },
              ]}
            >
              {isCurrent && (
                <View style={[styles.marker, { left: `${fraction * 100}%` }]} />
              )}
            </View>
            <Text
              variant="caption"
              align="center"
              weight={isCurrent ? 600 : 400}
              color={isCurrent ? "colorOnReadout" : "colorOnReadoutSecondary"}
              maxFontSizeMultiplier={1}
            >
              {`${t(`ratings.${band.rating}`)}\n${band.minIndex}${nextIndex ? `–${nextIndex - 1}` : "+"}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scale: { flexDirection: "row", gap: 3, paddingTop: spacing.sm },
  band: { flexGrow: 1, gap: spacing.sm },
  bar: { height: 10, borderRadius: 3 },
  marker: {
    position: "absolute",
    top: -7,
    width: 10,
    height: 24,
    marginLeft: -5,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.colorReadout,
    backgroundColor: theme.colorOnDark,
  },
}));
