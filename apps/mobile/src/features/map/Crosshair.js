import { StyleSheet, View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";
import { useInstanceState } from "../../runtime/index.js";
import { useTheme } from "../../ui/index.js";
import { getMapCamera } from "./map-camera-hooks.js";

/** Marks the camera's centre, which the SDK keeps in the middle of the padded area. */
export function Crosshair() {
  const theme = useTheme();
  const padding = useInstanceState(getMapCamera, (state) => state.padding);

  return (
    <View testID="crosshair" style={[styles.area, padding]}>
      <Svg width={56} height={56} viewBox="-28 -28 56 56">
        <Reticle stroke={theme.colorSurface} strokeWidth={5} />
        <Reticle stroke={theme.colorText} strokeWidth={2} />
      </Svg>
    </View>
  );
}

function Reticle(strokeProps) {
  return (
    <G fill="none" strokeLinecap="round" {...strokeProps}>
      <Circle r={15} />
      <Circle r={1} />
      <Path d="M0 -24v14M0 24v-14M-24 0h14M24 0h-14" />
    </G>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
