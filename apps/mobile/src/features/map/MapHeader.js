import { radii, spacing } from "@flankline/core/design";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import {
  createThemedStyles,
  Icon,
  IconButton,
  Subtitle,
  Text,
  Touchable,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** A button (Close by default) beside a title card, floating at the top of the map. */
export function MapHeader({
  title,
  subtitle,
  buttonIcon = X,
  buttonLabel,
  onButtonPress,
  titleIcon,
  onTitlePress,
}) {
  const styles = useStyles();
  const t = useStrings();
  const TitleCard = onTitlePress ? Touchable : View;

  return (
    <View style={styles.header}>
      <IconButton
        icon={buttonIcon}
        label={buttonLabel ?? t("close")}
        variant="floating"
        size={56}
        onPress={onButtonPress}
      />
      <TitleCard onPress={onTitlePress} style={styles.card}>
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          <Subtitle>{subtitle}</Subtitle>
        </View>
        {titleIcon && <Icon icon={titleIcon} size={22} />}
      </TitleCard>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" },
  card: {
    ...theme.elevationFloating,
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurface,
  },
  text: { flex: 1 },
}));
