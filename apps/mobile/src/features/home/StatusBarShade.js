import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import { useTheme } from "../../ui/index.js";

/** Keeps the status bar readable over any basemap. */
export function StatusBarShade() {
  const { colorBackground } = useTheme();
  const height = useSafeAreaInsets().top * 1.4;

  return (
    <View style={styles.shade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarShade" x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0.45"
              stopColor={colorBackground}
              stopOpacity={0.88}
            />
            <Stop offset="1" stopColor={colorBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarShade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
});
