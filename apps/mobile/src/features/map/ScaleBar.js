import { darkColors, lightColors } from "@flankline/core/design";
import { getMetresPerPoint } from "@flankline/core/measurement";
import { getScaleBar } from "@flankline/core/units";
import { StyleSheet, View } from "react-native";
import { Path, Svg, Text as SvgText } from "react-native-svg";
import { getFontStyle } from "../../ui/index.js";
import { useMapTone } from "./map-tone.js";
import { useLiveCamera } from "./map-camera-hooks.js";
import { useStrings } from "./strings.js";

const MAX_LENGTH_PT = 110;
const MARGIN_PT = 8;

/** A round distance, drawn to the scale at the map's centre. */
export function ScaleBar({ units }) {
  const t = useStrings();
  const { centre, zoom } = useLiveCamera();
  const { colorText, colorSurface } =
    useMapTone() === "dark" ? darkColors : lightColors;

  const metresPerPoint = getMetresPerPoint(centre.lat, zoom);
  const { distanceM, label } = getScaleBar(
    MAX_LENGTH_PT * metresPerPoint,
    units,
  );
  const lengthPt = distanceM / metresPerPoint;
  const barProps = {
    d: `M${MARGIN_PT} 16v6h${lengthPt}v-6`,
    fill: "none",
    strokeLinecap: "square",
  };
  const labelProps = {
    ...getFontStyle("caption"),
    x: MARGIN_PT + lengthPt / 2,
    y: 14,
    textAnchor: "middle",
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("scale", { distance: label })}
      style={styles.bar}
    >
      <Svg width={MAX_LENGTH_PT + 2 * MARGIN_PT} height={26}>
        <Path {...barProps} stroke={colorSurface} strokeWidth={5} />
        <Path {...barProps} stroke={colorText} strokeWidth={2} />
        <SvgText
          {...labelProps}
          stroke={colorSurface}
          strokeWidth={3}
          strokeLinejoin="round"
        >
          {label}
        </SvgText>
        <SvgText {...labelProps} fill={colorText}>
          {label}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { pointerEvents: "none" } });
