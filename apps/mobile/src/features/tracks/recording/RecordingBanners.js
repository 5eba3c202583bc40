import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { useInstanceState, useServices } from "../../../runtime/index.js";
import {
  Banner,
  createThemedStyles,
  Icon,
  Text,
  Touchable,
} from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import { getTrackRecorder, useRecordingAccess } from "./recorder-instance.js";

/** Larger text would cover the map. The Tracks screen shows the same words at full size. */
export const MAX_FONT_SCALE_OVER_MAP = 1.4;

/** Warns of whatever could lose part of the recording. */
export function RecordingBanners({ isOverMap }) {
  const t = useStrings();
  const router = useRouter();
  const { openSettings } = useServices().linking;
  const access = useRecordingAccess();
  const hasUnwrittenChanges = useInstanceState(
    getTrackRecorder,
    (state) => state.hasUnwrittenChanges,
  );

  return (
    <>
      {hasUnwrittenChanges && (
        <Banner
          floating={isOverMap}
          title={t("storage.title")}
          message={t("storage.message")}
        />
      )}
      {access === "none" && (
        <AccessBanner
          isOverMap={isOverMap}
          title={t("noAccess.title")}
          message={t("noAccess.message")}
          onPress={() => router.push("/location-access")}
        />
      )}
      {access === "foreground" && (
        <AccessBanner
          isOverMap={isOverMap}
          title={t("foreground.title")}
          message={t("foreground.message")}
          onPress={openSettings}
        />
      )}
    </>
  );
}

function AccessBanner({ isOverMap, title, message, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityHint={message}
      style={[styles.banner, isOverMap && styles.floating]}
      onPress={onPress}
    >
      <Icon icon={TriangleAlert} size={20} color="colorWarning" />
      <View style={styles.text}>
        <Text
          variant="label"
          weight={500}
          color="colorWarning"
          {...(isOverMap && { maxFontSizeMultiplier: MAX_FONT_SCALE_OVER_MAP })}
        >
          {title}
        </Text>
        {!isOverMap && <Text variant="label">{message}</Text>}
      </View>
      <Icon icon={Settings} size={20} color="colorWarning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: theme.colorWarningSurface,
  },
  floating: { ...theme.elevationFloating, paddingVertical: spacing.xs },
  text: { flex: 1 },
}));
