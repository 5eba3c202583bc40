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

/** Close and Restore, over terrain that continues behind `SubscriptionHeader`. */
export function SubscriptionAppBar({ onRestore }) {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();

  return (
    <>
      <StatusBar style="light" />
      <TerrainBackdrop style={styles.backdrop} />
      <View style={[CONTENT_COLUMN, { paddingTop: insets.top }]}>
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
      </View>
    </>
  );
}

/** The brand, and the `reasonText` of the action that led here. */
export function SubscriptionHeader({ reasonText }) {
  const styles = useStyles();
  const t = useStrings();

  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.brand}>
        <Logo inverted />
        <View style={styles.fill}>
          <Text role="heading" variant="titleLarge">
            {t("title")}
          </Text>
          <Text color="colorTextSecondary" maxFontSizeMultiplier={1.3}>
            {t("tagline")}
          </Text>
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
  backdrop: { position: "absolute", width: "100%", height: 440 },
  brand: { ...ROW, marginTop: spacing.sm },
  reason: {
    ...ROW,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: theme.colorBackground,
  },
  fill: { flex: 1 },
}));
