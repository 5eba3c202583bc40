import { spacing } from "@flankline/core/design";
import { listAttributions, listLegendSections } from "@flankline/core/layers";
import { StyleSheet, View } from "react-native";
import { Card, Section, Subtitle, Text } from "../../ui/index.js";
import { FeedIcon, useFeedContext } from "../feeds/index.js";
import { MapSheet, useMapView } from "../map/index.js";

/** What each feed symbol means, and who supplies the data for the map's view. */
export function LegendPanel() {
  const context = useFeedContext();
  const { t, catalogue } = context;
  const attributions = listAttributions(catalogue, useMapView().bounds);

  return (
    <MapSheet title={t("legend.title")} maxHeightFraction={0.8}>
      {listLegendSections(context).map(({ title, entries }) => (
        <Section key={title} title={title}>
          <Card style={styles.entries}>
            {entries.map(({ markerId, label }) => (
              <View key={markerId} style={styles.entry}>
                <FeedIcon markerId={markerId} size={32} />
                <Text variant="label" style={styles.label}>
                  {label}
                </Text>
              </View>
            ))}
          </Card>
        </Section>
      ))}
      {attributions.length > 0 && (
        <Section title={t("legend.sources")}>
          {attributions.map((attribution) => (
            <Subtitle key={attribution}>{attribution}</Subtitle>
          ))}
        </Section>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  entries: {
    padding: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.xs,
  },
  entry: {
    flexGrow: 1,
    minWidth: "50%",
    maxWidth: "100%",
    paddingRight: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
