import { radii, spacing } from "@flankline/core/design";
import Settings from "lucide-react-native/icons/settings";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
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
      {!hasBackgroundAccess && <ForegroundOnlyBanner isCompact={isOverMap} />}
    </>
  );
}

function ForegroundOnlyBanner({ isCompact }) {
  const t = useStrings();
  const styles = useStyles();
  const { openSettings } = useServices().linking;

  if (!isCompact) {
    return (
      <Banner
        title={t("foreground.title")}
        message={t("foreground.message")}
        action={{ label: t("foreground.action"), onPress: openSettings }}
      />
    );
  }
  return (
    <Touchable
      accessibilityHint={t("foreground.message")}
      style={styles.compact}
      onPress={openSettings}
    >
      <Icon icon={TriangleAlert} size={20} color="colorWarning" />
      <Text
        variant="label"
        weight={500}
        color="colorWarning"
        style={styles.text}
      >
        {t("foreground.title")}
      </Text>
      <Icon icon={Settings} size={20} color="colorWarning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  compact: {
    ...theme.elevationFloating,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: theme.colorWarningSurface,
  },
  text: { flex: 1 },
}));
