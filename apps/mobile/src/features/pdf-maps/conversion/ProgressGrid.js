import { lightColors } from "@flankline/core/design";
import { StyleSheet, View } from "react-native";

const ROW_COUNT = 8;
const COLUMN_COUNT = 6;

/** Covers its parent, a page's thumbnail, and uncovers it cell by cell as `progress` goes from 0 to 1. */
export function ProgressGrid({ progress }) {
  const currentIndex = Math.floor(progress * ROW_COUNT * COLUMN_COUNT);

  return (
    <View style={StyleSheet.absoluteFill}>
      {Array.from({ length: ROW_COUNT }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_, column) => {
            const index = row * COLUMN_COUNT + column;
            return (
              <View
                key={column}
                style={[
                  styles.cell,
                  index >= currentIndex && styles.pending,
                  index === currentIndex && styles.current,
                ]}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  cell: { flex: 1, borderWidth: 0.5, borderColor: "transparent" },
  pending: {
    borderColor: lightColors.colorSurfaceMuted,
    backgroundColor: `${lightColors.colorSurface}E0`,
  },
  current: { backgroundColor: lightColors.colorAccent },
});
