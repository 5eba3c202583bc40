import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import { createThemedStyles, Text } from "../../../ui/index.js";
import { useStrings } from "../strings.js";

const AXES = ["easting", "northing"];
const MAX_BOX_COUNT = 7;

/** Sets an easting and a northing of unequal length side by side, with the missing digits marked. */
export function DigitBoxes({ groups }) {
  const styles = useStyles();
  const t = useStrings();
  const boxCount = Math.max(...groups.map((group) => group.length));
  if (groups.length !== AXES.length || boxCount > MAX_BOX_COUNT) return null;

  return (
    <View style={styles.groups}>
      {AXES.map((axis, axisIndex) => (
        <View key={axis} accessible style={styles.group}>
          <Text variant="label">{t(`error.${axis}`)}</Text>
          <View style={styles.boxes}>
            {Array.from(
              { length: boxCount },
              (_, index) => groups[axisIndex][index],
            ).map((digit, index) => (
              <View key={index} style={[styles.box, !digit && styles.missing]}>
                <Text
                  variant="title"
                  tabular
                  color={digit ? "colorText" : "colorWarning"}
                  maxFontSizeMultiplier={1.3}
                >
                  {digit ?? "?"}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  groups: {
    marginVertical: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    columnGap: spacing.md,
  },
  group: { gap: spacing.xs },
  boxes: { flexDirection: "row", gap: 3 },
  box: {
    width: 29,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: theme.colorSurface,
  },
  missing: {
    backgroundColor: "transparent",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: theme.colorWarning,
  },
}));
