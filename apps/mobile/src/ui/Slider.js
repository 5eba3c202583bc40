import NativeSlider from "@react-native-community/slider";
import { StyleSheet } from "react-native";
import { useTheme } from "./theme.js";

/** The platform's slider in the theme's colours. Show its value as text beside it. */
export function Slider({ label, style, ...props }) {
  const theme = useTheme();

  return (
    <NativeSlider
      accessibilityLabel={label}
      tapToSeek
      thumbSize={32}
      minimumTrackTintColor={theme.colorPrimary}
      maximumTrackTintColor={theme.colorBorderStrong}
      thumbTintColor={theme.colorPrimary}
      style={[styles.slider, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: 56 } });
