import { spacing } from "@flankline/core/design";
import { splitQuantity } from "@flankline/core/units";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, StatGroup, Text } from "../../ui/index.js";
import {
  useHeading,
  useMagneticHeadingDeg,
  useNorthReference,
} from "../heading/index.js";
import { CompassDial } from "./CompassDial.js";
import { CompassHeadline } from "./CompassHeadline.js";
import { CompassNotice } from "./CompassNotice.js";
import { computeGuidance } from "./guidance.js";
import { useStrings } from "./strings.js";

// In a shorter window, a notice leaves no room for the figures under the dial.
const MIN_STACKED_HEIGHT_PT = 740;

/** Returns the `{ angleDeg, text }` of the heading and the bearing, from the north chosen in Settings. */
function useDialAngles({ heading, bearingDeg, lastFix }) {
  const t = useStrings();
  const magneticHeadingDeg = useMagneticHeadingDeg();
  const { convertBearingDeg, labelBearing } = useNorthReference();

  function describeAngle(trueDeg) {
    if (trueDeg === null || !lastFix)
      return { angleDeg: null, text: t("unknown") };
    const angleDeg = convertBearingDeg(trueDeg, lastFix);
    return { angleDeg, text: labelBearing(angleDeg) };
  }

  // Before the first fix the declination is unknown, but the magnetic heading is still right.
  const hasOnlyMagneticHeading =
    !lastFix && heading.status === "ok" && magneticHeadingDeg !== null;
  return {
    dialBearing: describeAngle(bearingDeg),
    dialHeading: hasOnlyMagneticHeading
      ? {
          angleDeg: magneticHeadingDeg,
          text: labelBearing(magneticHeadingDeg, "magnetic"),
        }
      : describeAngle(heading.headingDeg),
  };
}

/** The live part of the compass: distance, turn, dial and figures. */
export function CompassInstrument({ target, position }) {
  const t = useStrings();
  const heading = useHeading();
  const { getDeclinationDeg } = useNorthReference();
  const { lastFix } = position;
  const { distanceM, bearingDeg, turnDeg, notice } = computeGuidance({
    target,
    position,
    heading,
  });
  const { dialHeading, dialBearing } = useDialAngles({
    heading,
    bearingDeg,
    lastFix,
  });

  const { height, fontScale } = useWindowDimensions();
  const isSideBySide =
    Boolean(notice) && height / fontScale < MIN_STACKED_HEIGHT_PT;

  function describeDeclination() {
    if (!lastFix) return t("unknown");
    const declinationDeg = getDeclinationDeg(lastFix);
    return t(declinationDeg < 0 ? "west" : "east", {
      degrees: Math.abs(declinationDeg).toFixed(1),
    });
  }

  const bearingStat = { label: t("bearing"), value: dialBearing.text };
  const headingStat = {
    label: t(heading.isCourse ? "course" : "heading"),
    value: dialHeading.text,
  };
  const declinationStat = {
    label: t("declination"),
    value: describeDeclination(),
  };

  return (
    <>
      {distanceM !== null && (
        <CompassHeadline distanceM={distanceM} turnDeg={turnDeg} />
      )}
      {notice && <CompassNotice notice={notice} position={position} />}
      <View style={[styles.dialAndStats, isSideBySide && styles.row]}>
        <CompassDial
          headingDeg={dialHeading.angleDeg}
          bearingDeg={dialBearing.angleDeg}
        >
          {notice === "arrived" && (
            <Icon icon={Check} size={64} color="colorAccent" strokeWidth={3} />
          )}
          {notice !== "arrived" && turnDeg === null && (
            <DialReading
              {...(bearingDeg === null ? headingStat : bearingStat)}
            />
          )}
        </CompassDial>
        <StatGroup
          vertical={isSideBySide}
          stats={[target && bearingStat, headingStat, declinationStat].filter(
            Boolean,
          )}
        />
      </View>
    </>
  );
}

function DialReading({ label, value }) {
  return (
    <>
      <Text
        variant="caption"
        color="colorOnReadoutSecondary"
        maxFontSizeMultiplier={1}
      >
        {label}
      </Text>
      <Text
        variant="titleLarge"
        color="colorAccent"
        tabular
        maxFontSizeMultiplier={1}
      >
        {splitQuantity(value).value}
      </Text>
      <Text
        variant="caption"
        color="colorOnReadoutSecondary"
        maxFontSizeMultiplier={1}
      >
        {splitQuantity(value).unit}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  dialAndStats: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.lg },
});
