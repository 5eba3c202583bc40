import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { Text, useTheme } from "../../ui/index.js";
import { useRotationStyle } from "./use-eased-angle.js";

/** The dial is drawn in a square of twice this radius, centred on the origin. */
const DIAL_RADIUS = 165;
export const DIAL_VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;

const LABEL_RADIUS = 120;
const LABEL_SIZE_PT = 36;
const MIN_NUMBERED_SIZE_PT = 240;
const CARDINAL_LETTERS = { 0: "N", 90: "E", 180: "S", 270: "W" };

const listAngles = (stepDeg) =>
  Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);

/** Returns the `[x, y]` at `radius` from the dial's centre, clockwise from its top. */
export function getDialPoint(angleDeg, radius) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [radius * Math.sin(angleRad), -radius * Math.cos(angleRad)].map(
    (value) => Number(value.toFixed(2)),
  );
}

function buildTickPath(stepDeg, innerRadius) {
  return listAngles(stepDeg)
    .map(
      (angleDeg) =>
        `M${getDialPoint(angleDeg, innerRadius)}L${getDialPoint(angleDeg, 156)}`,
    )
    .join("");
}

const MINOR_TICK_PATH = buildTickPath(5, 149);
const MAJOR_TICK_PATH = buildTickPath(30, 141);

/** The compass card, turned so that `easedHeadingDeg` is at the top. Its labels stay upright. */
export const DialCard = memo(function DialCard({ sizePt, easedHeadingDeg }) {
  const theme = useTheme();
  const rotationStyle = useRotationStyle(easedHeadingDeg, -1);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={sizePt} height={sizePt} viewBox={DIAL_VIEW_BOX}>
        <Circle
          r={DIAL_RADIUS - 1}
          fill={theme.colorReadout}
          stroke={theme.colorFloatingBorder}
        />
        <Circle r={98} fill="none" stroke={theme.colorKey} strokeWidth={1.5} />
        <Path
          d={MINOR_TICK_PATH}
          stroke={theme.colorBorderStrong}
          strokeWidth={1.5}
        />
        <Path
          d={MAJOR_TICK_PATH}
          stroke={theme.colorOnReadout}
          strokeWidth={2.5}
        />
      </Svg>
      {listAngles(sizePt < MIN_NUMBERED_SIZE_PT ? 90 : 30).map((angleDeg) => (
        <DialLabel
          key={angleDeg}
          angleDeg={angleDeg}
          sizePt={sizePt}
          easedHeadingDeg={easedHeadingDeg}
        />
      ))}
    </Animated.View>
  );
});

function DialLabel({ angleDeg, sizePt, easedHeadingDeg }) {
  const uprightStyle = useRotationStyle(easedHeadingDeg);
  const letter = CARDINAL_LETTERS[angleDeg];
  const letterVariant = sizePt < MIN_NUMBERED_SIZE_PT ? "headline" : "title";
  const [left, top] = getDialPoint(
    angleDeg,
    (LABEL_RADIUS / DIAL_RADIUS) * (sizePt / 2),
  ).map((offsetPt) => offsetPt + (sizePt - LABEL_SIZE_PT) / 2);

  return (
    <Animated.View style={[styles.label, { left, top }, uprightStyle]}>
      <Text
        variant={letter ? letterVariant : "caption"}
        color={letter ? "colorOnReadout" : "colorOnReadoutSecondary"}
        maxFontSizeMultiplier={1}
      >
        {letter ?? angleDeg}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    width: LABEL_SIZE_PT,
    height: LABEL_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
  },
});
