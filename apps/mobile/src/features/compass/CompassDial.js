import { computeTurnDeg } from "@flankline/core/heading";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { Text, useTheme } from "../../ui/index.js";
import { DIAL_VIEW_BOX, DialCard, getDialPoint } from "./DialCard.js";
import { useStrings } from "./strings.js";
import { useEasedAngle, useRotationStyle } from "./use-eased-angle.js";

const MAX_SIZE_PT = 330;
const MIN_SIZE_PT = 164;
const INDEX_HEIGHT_PT = 18;
const ARC_RADIUS = 151;

/**
 * The dial, as large as its space allows. Without `headingDeg` it is fixed with north up; without
 * `bearingDeg` it has no target. `children` are drawn at its centre.
 */
export function CompassDial({ headingDeg, bearingDeg, children }) {
  const t = useStrings();
  const theme = useTheme();
  const [sizePt, setSizePt] = useState(MIN_SIZE_PT);
  const easedHeadingDeg = useEasedAngle(headingDeg ?? 0);

  function handleLayout({ nativeEvent: { layout } }) {
    setSizePt(
      Math.max(
        MIN_SIZE_PT,
        Math.floor(
          Math.min(MAX_SIZE_PT, layout.width, layout.height - INDEX_HEIGHT_PT),
        ),
      ),
    );
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <View style={styles.index}>
          {headingDeg === null ? (
            <Text
              variant="caption"
              color="colorTextSecondary"
              maxFontSizeMultiplier={1}
            >
              {t("northUp")}
            </Text>
          ) : (
            <Svg width={18} height={14}>
              <Path d="M0 0H18L9 14z" fill={theme.colorText} />
            </Svg>
          )}
        </View>
        <View style={{ width: sizePt, height: sizePt }}>
          <DialCard sizePt={sizePt} easedHeadingDeg={easedHeadingDeg} />
          {bearingDeg !== null && (
            <TargetPointer
              sizePt={sizePt}
              turnDeg={computeTurnDeg(headingDeg ?? 0, bearingDeg)}
              hasHeading={headingDeg !== null}
            />
          )}
          <View style={[StyleSheet.absoluteFill, styles.centred]}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}

/** An arrow invites the user to follow it, so without a heading there is only a mark on the rim. */
function TargetPointer({ sizePt, turnDeg, hasHeading }) {
  const { colorAccent, colorOnAccent, colorOnReadoutSecondary, colorReadout } =
    useTheme();
  const rotationStyle = useRotationStyle(useEasedAngle(turnDeg));
  const svgProps = { width: sizePt, height: sizePt, viewBox: DIAL_VIEW_BOX };
  const arcPath = `M0 ${-ARC_RADIUS}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${turnDeg > 0 ? 1 : 0} ${getDialPoint(turnDeg, ARC_RADIUS)}`;

  return (
    <>
      {hasHeading && (
        <View style={StyleSheet.absoluteFill}>
          <Svg {...svgProps}>
            <Path
              d="M0 -40V-98"
              stroke={colorOnReadoutSecondary}
              strokeWidth={1.5}
              strokeDasharray="3 5"
            />
            <Path
              d={arcPath}
              fill="none"
              stroke={colorAccent}
              strokeWidth={11}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg {...svgProps}>
          {hasHeading && (
            <>
              <Path
                d="M0 -85L50 60L0 32L-50 60z"
                fill={colorAccent}
                stroke={colorAccent}
                strokeWidth={7}
                strokeLinejoin="round"
              />
              <Path
                d="M0 -85L50 60L0 32z"
                fill={colorOnAccent}
                opacity={0.22}
              />
            </>
          )}
          <Circle
            cy={-ARC_RADIUS}
            r={12}
            fill={colorAccent}
            stroke={colorReadout}
            strokeWidth={2}
          />
          <Circle cy={-ARC_RADIUS} r={4.5} fill={colorReadout} />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minWidth: MIN_SIZE_PT,
    minHeight: MIN_SIZE_PT + INDEX_HEIGHT_PT,
  },
  centred: { alignItems: "center", justifyContent: "center" },
  index: { height: INDEX_HEIGHT_PT },
});
