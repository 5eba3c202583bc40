import { typeScale } from "@flankline/core/design";
import { createContext, useContext } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { useTheme } from "./theme.js";
import { getFontStyle } from "./typography.js";

// As in the platforms' own type scales, text that is already large grows less.
const MAX_FONT_SCALES = {
  display: 1.3,
  titleLarge: 1.4,
  title: 1.4,
  coordinate: 1.5,
  headline: 1.8,
};
const DEFAULT_MAX_FONT_SCALE = 2;
const FIXED_CONTROL_MAX_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** Limits the system text size within it. The default suits what covers the map and cannot scroll. */
export function FontScaleLimit({
  maxScale = FIXED_CONTROL_MAX_FONT_SCALE,
  children,
}) {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}

/** Text in a type scale `variant`. `color` is a token name; `weight` is 400, 500 or 600. */
export function Text({
  variant = "body",
  color = "colorText",
  weight,
  tabular,
  align,
  style,
  ...props
}) {
  const theme = useTheme();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  );

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        getFontStyle(variant, weight),
        {
          color: theme[color],
          lineHeight: typeScale[variant].lineHeight,
          textAlign: align,
        },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
