import { spacing } from "@flankline/core/design";
import { splitQuantity } from "@flankline/core/units";
import { View } from "react-native";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";

/** Figures side by side. Each stat is `{ label, value }`; what follows the first space of `value` is its unit. */
export function StatGroup({ stats }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {stats.map((stat, index) => {
        const { value, unit } = splitQuantity(stat.value);

        return (
          <View
            key={stat.label}
            accessible
            style={[styles.stat, index > 0 && styles.divided]}
          >
            <Text variant="label" color="colorTextSecondary">
              {stat.label}
            </Text>
            <Text variant="title" tabular>
              {value}
              {unit !== "" && (
                <Text variant="label" weight={500}>{` ${unit}`}</Text>
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  stat: {
    flexGrow: 1,
    minWidth: "28%",
    minHeight: 48,
    paddingRight: spacing.xs,
  },
  divided: {
    borderLeftWidth: 1,
    borderLeftColor: theme.colorBorder,
    paddingLeft: spacing.md,
  },
}));
