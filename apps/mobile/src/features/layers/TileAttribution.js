import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import { createThemedStyles, Text } from "../../ui/index.js";
import { usePackLayerRows, useShownPacks } from "../offline-packs/index.js";
import { useServerSources } from "./use-server-sources.js";

/** The credits that the tiles on screen require, and the age of a downloaded basemap. */
export function TileAttribution() {
  const styles = useStyles();
  const sources = [
    ...useServerSources(),
    ...useShownPacks().flatMap((pack) => pack.sources),
  ];
  const packAges = usePackLayerRows()
    .filter(({ isOn }) => isOn)
    .map(({ subtitle }) => subtitle);
  if (sources.length === 0) return null;

  const credits = new Set(sources.map(({ attribution }) => attribution));
  return (
    <View style={styles.attribution}>
      <Text
        variant="caption"
        weight={400}
        color="colorTextSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.attributionText}
      >
        {[...packAges, ...credits].join(" · ")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // It fills the margin between the map's controls and the dock, clear of the SDK's logo.
  attribution: {
    position: "absolute",
    right: 0,
    bottom: -spacing.md,
    maxWidth: "78%",
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: theme.colorSurface,
    pointerEvents: "none",
  },
  attributionText: { fontSize: 10, lineHeight: spacing.md },
}));
