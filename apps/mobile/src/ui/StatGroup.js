import { spacing } from "@flankline/core/design";
import { splitQuantity } from "@flankline/core/units";
import { View } from "react-native";
import { FontScaleLimit, Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";

/** Figures side by side, or in a column if `vertical`. Each stat is `{ label, value }`; what follows the first space of `value` is its unit. */
export function StatGroup({ stats, vertical }) {
  const styles = useStyles();

  return (
    <View style={vertical ? styles.column : styles.group}>
      {stats.map((stat, index) => {
        const { value, unit } = splitQuantity(stat.value);

        return (
          <View
            key={stat.label}
            accessible
            style={!vertical && [styles.stat, index > 0 && styles.divided]}
          >
            <FontScaleLimit>
              <Text variant="label" color="colorTextSecondary">
                {stat.label}
              </Text>
              <Text variant="title" tabular>
                {value}
                {unit !== "" && (
                  <Text variant="label" weight={500}>{` ${unit}`}</Text>
                )}
              </Text>
            </FontScaleLimit>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  column: { minWidth: 104, justifyContent: "center", gap: spacing.sm },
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
