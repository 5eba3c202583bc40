import { radii, spacing } from "@flankline/core/design";
import { containsPosition, getBoundsCentre } from "@flankline/core/measurement";
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useInstance } from "../../runtime/index.js";
import { OptionTile } from "../../ui/index.js";
import { TilePreview, useCatalogue, useFeedContext } from "../feeds/index.js";
import { getBasemapStore, useBasemap, useMapView } from "../map/index.js";
import { useStrings } from "./strings.js";
import satelliteImage from "./thumbnails/satellite.jpg";
import streetImage from "./thumbnails/street.jpg";
import terrainImage from "./thumbnails/terrain.jpg";

const STYLE_IMAGES = {
  terrain: terrainImage,
  street: streetImage,
  satellite: satelliteImage,
};
const THUMBNAIL_ZOOM = 13;
// Part of a fourth option stays in view, which shows that the row scrolls.
const OPTION_WIDTH_FRACTION = 0.272;

/** Returns Google's basemaps and the server's, as rows that `filterLayerRows` accepts. */
export function useBasemapOptions() {
  const t = useStrings();
  const catalogue = useCatalogue();
  const sources =
    catalogue?.tileSources.filter(({ role }) => role === "basemap") ?? [];

  return [
    ...Object.keys(STYLE_IMAGES).map((style) => ({
      title: t(`googleBasemaps.${style}`),
      style,
    })),
    ...sources.map((source) => ({
      title: source.name,
      keywords: source.style,
      bounds: source.bounds,
      style: source.style ?? "terrain",
      source,
    })),
  ];
}

/** Chooses one of `options`. A server basemap's picture is its own tiles, over a generic one for offline. */
export function BasemapPicker({ options }) {
  const { t } = useFeedContext();
  const store = useInstance(getBasemapStore);
  const basemap = useBasemap();
  const { centre } = useMapView();
  const minWidth = useWindowDimensions().width * OPTION_WIDTH_FRACTION;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("basemap")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.picker}
      contentContainerStyle={styles.options}
    >
      {options.map(({ title, style, source }) => (
        <OptionTile
          key={source?.id ?? style}
          label={title}
          selected={
            source
              ? basemap.sourceId === source.id
              : !basemap.sourceId && basemap.style === style
          }
          onPress={() =>
            store.setState({ style, sourceId: source?.id ?? null })
          }
          style={[styles.option, { minWidth }]}
        >
          <View style={styles.thumbnail}>
            <Image
              aria-hidden
              source={STYLE_IMAGES[style]}
              style={styles.image}
            />
            {source && (
              <TilePreview
                source={source}
                centre={
                  containsPosition(source.bounds, centre)
                    ? centre
                    : getBoundsCentre(source.bounds)
                }
                zoom={THUMBNAIL_ZOOM}
              />
            )}
          </View>
        </OptionTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -6 },
  options: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    gap: spacing.sm,
  },
  option: { flexGrow: 1, maxWidth: 240, justifyContent: "flex-start" },
  thumbnail: {
    alignSelf: "stretch",
    height: 48,
    borderRadius: radii.sm,
    overflow: "hidden",
  },
  image: { position: "absolute", width: "100%", height: "100%" },
});
