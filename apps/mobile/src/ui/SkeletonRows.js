import { radii, spacing } from "@flankline/core/design";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { IconTile } from "./IconTile.js";
import { ListGroup } from "./ListGroup.js";
import { useStrings } from "./strings.js";
import { createThemedStyles } from "./theme.js";

const DISPLAY_DELAY_MS = 300;

/** Holds a list's layout while it loads. It stays invisible at first, so a quick load does not flash. */
export function SkeletonRows({ rowCount = 3 }) {
  const styles = useStyles();
  const t = useStrings();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      aria-busy
      aria-label={t("loading")}
      style={!isVisible && styles.hidden}
    >
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <IconTile round />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  hidden: { opacity: 0 },
  row: {
    height: 64,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: "45%",
    height: 12,
    borderRadius: radii.full,
    backgroundColor: theme.colorSurfaceMuted,
  },
  shortLine: { width: "26%" },
}));
