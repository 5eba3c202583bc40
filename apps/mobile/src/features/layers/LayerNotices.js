import { radii, spacing } from "@flankline/core/design";
import { selectWarningRows } from "@flankline/core/layers";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { createThemedStyles, Icon, Text, Touchable } from "../../ui/index.js";
import { HotspotLegend } from "../incidents/index.js";
import { usePanels } from "../map/index.js";
import { usePackLayerRows, useShownPacks } from "../offline-packs/index.js";
import { WeatherSummary } from "../weather/index.js";
import { useLayerRows } from "./use-layer-rows.js";
import { useServerSources } from "./use-server-sources.js";

/** What the enabled layers float over the home map: the weather, the hotspot key and old-data warnings. */
export function LayerNotices() {
  return (
    <>
      <WeatherSummary />
      <HotspotLegend />
      <DataAgeNotice />
    </>
  );
}

/** Without this, a map whose feed is down would look like one with no fires. */
function DataAgeNotice() {
  const styles = useStyles();
  const { openPanel } = usePanels();
  const rows = selectWarningRows(useLayerRows());
  if (rows.length === 0) return null;

  return (
    <Touchable
      hitSlop={spacing.sm}
      onPress={() => openPanel("layers")}
      style={styles.ageNotice}
    >
      <Icon icon={Clock} size={16} color="colorWarning" />
      <View style={styles.lines}>
        {rows.map(({ id, title, subtitle }) => (
          <Text key={id} variant="caption" color="colorWarning">
            {title}
            <Text variant="caption" weight={400}>{` · ${subtitle}`}</Text>
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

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
  ageNotice: {
    ...theme.elevationFloating,
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    gap: 6,
    borderRadius: radii.lg,
    backgroundColor: theme.colorWarningSurface,
  },
  lines: { flexShrink: 1, gap: 2 },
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
