import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import { createThemedStyles, StatusLine, Touchable } from "../../ui/index.js";
import { CrewStatus } from "../crews/index.js";
import { usePosition } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";
import { useSavedTarget } from "./use-saved-target.js";
import { useTarget } from "./use-target.js";

/** The way to the compass's target, over the home map. It renders nothing when there is none. */
export function NavigationIndicator() {
  const styles = useStyles();
  const router = useRouter();
  const target = useTarget(useSavedTarget().savedParams);
  if (!target) return null;

  return (
    <Touchable
      hitSlop={spacing.sm}
      style={styles.pill}
      onPress={() => router.navigate("/compass")}
    >
      <TargetStatus target={target} />
    </Touchable>
  );
}

function TargetStatus({ target }) {
  const t = useStrings();
  const { fix } = usePosition();
  const { formatOffset } = useFormatters();
  const offset = fix ? formatOffset(fix, target) : t("noFix");

  return (
    <>
      <StatusLine
        icon={Navigation}
        text={target.isMissing ? t("notOnMap") : offset}
        detail={target.name}
        color="colorText"
        weight={500}
        numberOfLines={1}
      />
      {target.crew && <CrewStatus crew={target.crew} />}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pill: {
    ...theme.elevationFloating,
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurface,
  },
}));
