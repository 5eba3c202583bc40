import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit, Text } from "./Text.js";
import { CONTENT_COLUMN, createThemedStyles } from "./theme.js";

/** Controls at the bottom of the screen, under a dark `readout` strip. */
export function Dock({ readout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.dock}>
      <FontScaleLimit>
        {readout}
        <View
          style={[
            styles.controls,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {children}
        </View>
      </FontScaleLimit>
    </View>
  );
}

/** Live `values` for a dock's readout, each `{ label, value }`. The first is in hi-vis. */
export function ReadoutValues({ values }) {
  const styles = useStyles();

  return (
    <View style={styles.values}>
      {values.map(({ label, value }, index) => (
        <View key={label} accessible style={styles.value}>
          <Text variant="label" color="colorOnReadoutSecondary">
            {label}
          </Text>
          <Text
            variant="coordinate"
            tabular
            weight={index === 0 ? 600 : 400}
            color={index === 0 ? "colorAccent" : "colorOnReadout"}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const TOP_CORNERS = {
  borderTopLeftRadius: radii.xl,
  borderTopRightRadius: radii.xl,
};

const useStyles = createThemedStyles((theme) => ({
  dock: {
    ...CONTENT_COLUMN,
    ...TOP_CORNERS,
    ...theme.elevationFloating,
    backgroundColor: theme.colorReadout,
  },
  controls: {
    ...TOP_CORNERS,
    padding: spacing.md,
    gap: spacing.sm,
    backgroundColor: theme.colorSurface,
  },
  values: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  value: {
    flexShrink: 1,
    flexWrap: "wrap",
    flexDirection: "row",
    alignItems: "baseline",
    columnGap: 6,
  },
}));
