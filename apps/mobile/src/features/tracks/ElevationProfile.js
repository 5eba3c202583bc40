import { spacing } from "@flankline/core/design";
import { buildElevationProfile } from "@flankline/core/tracks";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Polygon, Polyline, Svg } from "react-native-svg";
import { FontScaleLimit, Text, useTheme } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

const HEIGHT_PT = 52;
const DOT_RADIUS_PT = 4;

/** GPS height wanders by metres, which must not make flat ground look like hills. */
const MIN_RANGE_M = 30;

/** The heights along a track's line. It draws nothing until there are some. */
export const ElevationProfile = memo(function ElevationProfile({ line }) {
  const t = useStrings();
  const { formatElevation } = useFormatters();
  const [widthPt, setWidthPt] = useState(0);
  const profile = buildElevationProfile(line);
  if (!profile) return null;

  const min = formatElevation(profile.minElevationM);
  const max = formatElevation(profile.maxElevationM);

  return (
    <View
      accessible
      role="img"
      aria-label={t("profile", { min, max })}
      style={styles.row}
    >
      <View
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
      >
        {widthPt > 0 && <ProfileChart profile={profile} widthPt={widthPt} />}
      </View>
      <View style={styles.labels}>
        <FontScaleLimit>
          <Text
            variant="label"
            color="colorTextSecondary"
            tabular
            align="right"
          >
            {max !== min && max}
          </Text>
          <Text
            variant="label"
            color="colorTextSecondary"
            tabular
            align="right"
          >
            {min}
          </Text>
        </FontScaleLimit>
      </View>
    </View>
  );
});

function ProfileChart({
  profile: { elevationsM, minElevationM, maxElevationM },
  widthPt,
}) {
  const { colorLocation, colorLocationSurface } = useTheme();
  const rangeM = Math.max(MIN_RANGE_M, maxElevationM - minElevationM);
  const topElevationM = (minElevationM + maxElevationM + rangeM) / 2;
  const points = elevationsM.map((elevationM, index) => [
    (index / (elevationsM.length - 1)) * (widthPt - DOT_RADIUS_PT),
    DOT_RADIUS_PT +
      ((topElevationM - elevationM) / rangeM) * (HEIGHT_PT - 3 * DOT_RADIUS_PT),
  ]);
  const [endX, endY] = points.at(-1);

  return (
    <Svg width={widthPt} height={HEIGHT_PT}>
      <Polygon
        points={[...points, [endX, HEIGHT_PT], [0, HEIGHT_PT]].join(" ")}
        fill={colorLocationSurface}
      />
      <Polyline
        points={points.join(" ")}
        fill="none"
        stroke={colorLocation}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={endX} cy={endY} r={DOT_RADIUS_PT} fill={colorLocation} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  chart: { flex: 1, height: HEIGHT_PT },
  labels: { justifyContent: "space-between" },
});
