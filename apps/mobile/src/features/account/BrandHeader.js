import { radii, spacing } from "@flankline/core/design";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Logo, TerrainBackdrop, Text } from "../../ui/index.js";
import { useStrings } from "./strings.js";

const STACKED_BRAND_HEIGHT_PT = 220;
const INLINE_BRAND_HEIGHT_PT = 56;

/** The brand over terrain, in the height that the sign-in form and the keyboard leave. */
export function BrandHeader() {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const [heightPt, setHeightPt] = useState(STACKED_BRAND_HEIGHT_PT);
  const isStacked = heightPt >= STACKED_BRAND_HEIGHT_PT;
  const minHeight = insets.top + INLINE_BRAND_HEIGHT_PT + radii.xl;

  return (
    <TerrainBackdrop style={[styles.backdrop, { minHeight }]}>
      <StatusBar style="light" />
      <View
        style={[
          styles.brand,
          !isStacked && styles.inline,
          { marginTop: insets.top },
        ]}
        onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}
      >
        <Logo size={isStacked ? 96 : 40} inverted />
        <View style={styles.text}>
          <Text
            variant={isStacked ? "display" : "titleLarge"}
            maxFontSizeMultiplier={1}
          >
            {t("appName")}
          </Text>
          {isStacked && (
            <Text
              color="colorTextSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t("tagline")}
            </Text>
          )}
        </View>
      </View>
    </TerrainBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, marginBottom: -radii.xl },
  brand: {
    flex: 1,
    marginBottom: radii.xl,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  inline: { flexDirection: "row" },
  text: { alignItems: "center", gap: spacing.xs },
});
