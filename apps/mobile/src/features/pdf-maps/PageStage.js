import { radii, spacing } from "@flankline/core/design";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles, Icon, Text } from "../../ui/index.js";
import { PageThumbnail } from "./PageThumbnail.js";

const MAX_PAGE_WIDTH_PT = 280;

/** A large thumbnail on a muted panel, with an optional `caption` and an amber `warningIcon`. */
export function PageStage({
  caption,
  warningIcon,
  heightFraction = 0.21,
  ...thumbnailProps
}) {
  const styles = useStyles();
  const maxHeightPt = useWindowDimensions().height * heightFraction;

  return (
    <View style={styles.stage}>
      <View>
        <PageThumbnail
          maxWidthPt={MAX_PAGE_WIDTH_PT}
          maxHeightPt={maxHeightPt}
          {...thumbnailProps}
        />
        {warningIcon && (
          <View style={styles.warning}>
            <Icon icon={warningIcon} size={28} color="colorWarning" />
          </View>
        )}
      </View>
      {Boolean(caption) && (
        <Text variant="label" color="colorTextSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  stage: {
    padding: spacing.lg,
    alignItems: "center",
    gap: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: theme.isDark ? theme.colorSurface : theme.colorBackground,
  },
  warning: {
    position: "absolute",
    right: -spacing.xl,
    bottom: -spacing.sm,
    padding: spacing.md,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.colorWarning,
    backgroundColor: theme.colorWarningSurface,
  },
}));
