import { formatCoordinateParts } from "@flankline/core/coordinates";
import { radii, spacing } from "@flankline/core/design";
import { formatAge } from "@flankline/core/units";
import { useRouter } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import LocateOff from "lucide-react-native/icons/locate-off";
import Satellite from "lucide-react-native/icons/satellite";
import Settings from "lucide-react-native/icons/settings";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import {
  createThemedStyles,
  Icon,
  Spinner,
  Text,
  Touchable,
} from "../../ui/index.js";
import { usePanels } from "../map/index.js";
import {
  useFormatters,
  useGridOptions,
  usePreferences,
} from "../preferences/index.js";
import { ACCURACY_WARNING_THRESHOLD_M } from "./position-tracker.js";
import { useStrings } from "./strings.js";
import { usePosition } from "./use-position.js";

/** The user's position for a `Dock`'s readout. It never shows a guess, and an old fix shows its age. */
export function PositionReadout() {
  const styles = useStyles();
  const t = useStrings();
  const router = useRouter();
  const { status, lastFix, ageMs, access } = usePosition();

  if (status === "denied") {
    return (
      <Touchable
        overlayColor="colorOnReadout"
        style={styles.readout}
        onPress={() => router.push("/location-access")}
      >
        <Icon icon={LocateOff} size={20} color="colorWarningOnReadout" />
        <Text variant="headline" color="colorOnReadout" style={styles.fill}>
          {t(access === "approximate" ? "approximate" : "denied")}
        </Text>
        <GpsPill icon={Settings} text={t("turnOn")} isWarning />
      </Touchable>
    );
  }

  if (status === "searching") {
    return (
      <View accessible style={styles.readout}>
        <Spinner color="colorAccent" />
        <Text variant="headline" color="colorOnReadout" style={styles.fill}>
          {t("searching")}
        </Text>
        <GpsPill icon={Satellite} text={t("noFix")} />
      </View>
    );
  }

  return (
    <FixReadout fix={lastFix} ageMs={ageMs} isStale={status === "stale"} />
  );
}

function FixReadout({ fix, ageMs, isStale }) {
  const styles = useStyles();
  const t = useStrings();
  const { openPanel } = usePanels();
  const { coordinateFormat } = usePreferences();
  const getGridOptions = useGridOptions();
  const { formatElevation } = useFormatters();

  const parts = formatCoordinateParts(
    fix,
    coordinateFormat,
    getGridOptions(fix),
  );
  const isInaccurate = fix.acc > ACCURACY_WARNING_THRESHOLD_M;
  const quality = isStale
    ? {
        icon: Clock,
        text: t("age", { age: formatAge(ageMs) }),
        isWarning: true,
      }
    : {
        icon: isInaccurate ? TriangleAlert : Satellite,
        text: t("accuracy", { distance: formatElevation(fix.acc) }),
        isWarning: isInaccurate,
      };
  const position = parts.map((part) => part.text).join("");

  return (
    <Touchable
      aria-label={t("readoutLabel", { position, quality: quality.text })}
      overlayColor="colorOnReadout"
      style={styles.readout}
      onPress={() => openPanel("position", { isOwnPosition: true })}
    >
      <View style={[styles.dot, isStale && styles.staleDot]} />
      <CoordinateText parts={parts} isStale={isStale} />
      <GpsPill {...quality} />
    </Touchable>
  );
}

/** A readout that is too long wraps after its prefix, not between its easting and northing. */
const preventWrapping = (text) => text.replace(" ", "\u00A0");

function CoordinateText({ parts, isStale }) {
  const styles = useStyles();
  // Angle formats are longer than a grid reference, and so is the row when it shows an age.
  const variant =
    !isStale && parts.some((part) => part.emphasis) ? "coordinate" : "body";

  function getColor({ emphasis, isPrefix }) {
    if (isPrefix || isStale) return "colorOnReadoutSecondary";
    return emphasis ? "colorAccent" : "colorOnReadout";
  }

  return (
    <Text variant={variant} style={styles.fill}>
      {parts.map((part, index) => (
        <Text
          key={index}
          tabular
          variant={variant}
          weight={part.emphasis ? 600 : 400}
          color={getColor(part)}
          style={part.isPrefix && styles.prefix}
        >
          {index > 1 ? preventWrapping(part.text) : part.text}
        </Text>
      ))}
    </Text>
  );
}

function GpsPill({ icon, text, isWarning }) {
  const styles = useStyles();
  const color = isWarning ? "colorWarningOnReadout" : "colorOnReadout";

  return (
    <View style={[styles.pill, isWarning && styles.warningPill]}>
      <Icon icon={icon} size={15} color={color} />
      <Text
        variant="caption"
        color={color}
        tabular
        maxFontSizeMultiplier={1.25}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  readout: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.xl,
  },
  fill: { flex: 1 },
  prefix: { fontSize: 16 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.colorOnDark,
    backgroundColor: theme.colorLocationOnReadout,
  },
  staleDot: { backgroundColor: theme.colorStale },
  pill: {
    minHeight: 30,
    paddingHorizontal: 9,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: theme.colorBorderStrong,
  },
  warningPill: { borderColor: theme.colorWarningOnReadout },
}));
