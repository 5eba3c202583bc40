import { spacing } from "@flankline/core/design";
import { View } from "react-native";
import { FontScaleLimit } from "./Text.js";
import { createThemedStyles } from "./theme.js";

/** The fixed actions of a screen or sheet. `divided` draws the edge that content scrolls under. */
export function Footer({ divided, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.footer, divided && styles.divided]}>
      <FontScaleLimit maxScale={1.5}>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: "transparent",
  },
  divided: { borderTopColor: theme.colorBorder },
}));
