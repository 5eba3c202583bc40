import { spacing } from "@flankline/core/design";
import { listHotspotLegend, listHotspots } from "@flankline/core/layers";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "../../ui/index.js";
import {
  FeedIcon,
  NOTICE_TEXT_PROPS,
  useFeedContext,
  useFeeds,
  useLayerSettings,
} from "../feeds/index.js";

/** The key to hotspot ages, floating over the map while there are hotspots. */
export function HotspotLegend() {
  const context = useFeedContext();
  const hotspots = listHotspots(useFeeds());
  const { hotspotHours } = useLayerSettings();
  if (hotspots.length === 0) return null;

  return (
    <Card floating style={styles.legend}>
      <Text {...NOTICE_TEXT_PROPS} style={styles.title}>
        {context.t("hotspots.legend")}
      </Text>
      <View style={styles.entries}>
        {listHotspotLegend({ hotspots, hours: hotspotHours }, context).map(
          ({ markerId, label }) => (
            <View key={markerId} style={styles.entry}>
              <FeedIcon markerId={markerId} size={22} />
              <Text {...NOTICE_TEXT_PROPS} color="colorTextSecondary">
                {label}
              </Text>
            </View>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
    pointerEvents: "none",
  },
  title: { flexGrow: 1 },
  entries: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
  },
  entry: { flexDirection: "row", alignItems: "center" },
});
