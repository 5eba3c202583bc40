import { radii, spacing } from "@flankline/core/design";
import { StatusBar } from "expo-status-bar";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  AppBar,
  Button,
  CONTENT_COLUMN,
  createThemedStyles,
  Icon,
  Logo,
  TerrainBackdrop,
  Text,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** The brand, Restore, and the `reasonText` of the action that led here. */
export function SubscriptionHeader({ reasonText, onRestore }) {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();

  return (
    <TerrainBackdrop style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <View style={CONTENT_COLUMN}>
        <AppBar
          closeIcon
          actions={
            onRestore && (
              <Button
                small
                variant="text"
                label={t("restore")}
                onPress={onRestore}
              />
            )
          }
        />
        <View style={styles.brand}>
          <Logo inverted />
          <View style={styles.fill}>
            <Text role="heading" variant="titleLarge">
              {t("title")}
            </Text>
            <Text color="colorTextSecondary">{t("tagline")}</Text>
          </View>
        </View>
        {reasonText !== "" && (
          <View style={styles.reason}>
            <Icon icon={Lock} size={20} color="colorAccent" />
            <Text weight={500} style={styles.fill}>
              {reasonText}
            </Text>
          </View>
        )}
      </View>
    </TerrainBackdrop>
  );
}

const ROW = {
  marginHorizontal: spacing.lg,
  marginBottom: spacing.xl,
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.md,
};

const useStyles = createThemedStyles((theme) => ({
  brand: { ...ROW, marginTop: spacing.sm },
  reason: {
    ...ROW,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: theme.colorBackground,
  },
  fill: { flex: 1 },
}));
