import { radii, spacing } from "@flankline/core/design";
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
import {
  getTrackRecorder,
  useHasBackgroundAccess,
} from "./recorder-instance.js";

/** Warns of whatever could lose part of the recording. */
export function RecordingBanners({ isOverMap }) {
  const t = useStrings();
  const hasBackgroundAccess = useHasBackgroundAccess();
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
      {!hasBackgroundAccess && <ForegroundOnlyBanner isOverMap={isOverMap} />}
    </>
  );
}

function ForegroundOnlyBanner({ isOverMap }) {
  const t = useStrings();
  const styles = useStyles();
  const { openSettings } = useServices().linking;

  return (
    <Touchable
      accessibilityHint={t("foreground.message")}
      style={[styles.banner, isOverMap && styles.floating]}
      onPress={openSettings}
    >
      <Icon icon={TriangleAlert} size={20} color="colorWarning" />
      <View style={styles.text}>
        <Text variant="label" weight={500} color="colorWarning">
          {t("foreground.title")}
        </Text>
        {!isOverMap && <Text variant="label">{t("foreground.message")}</Text>}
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
