import {
  buildTileUrl,
  getSourceTone,
  selectBasemapSource,
} from "@flankline/core/layers";
import { getBoundsCentre } from "@flankline/core/measurement";
import {
  buildScene,
  computeThumbnailView,
  createSceneIndex,
  getCombinedBounds,
  renderSceneSvg,
} from "@flankline/core/scene";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo } from "react";
import { Image, StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { useServices } from "../../runtime/index.js";
import {
  createThemedStyles,
  IconTile,
  TerrainBackdrop,
  useTheme,
} from "../../ui/index.js";
import { useCatalogue } from "../feeds/index.js";
import { useMapData } from "../map-data/index.js";

// Symbols have their full size at this height, and shrink with it.
const FULL_SIZE_HEIGHT_PT = 270;
const MIN_SYMBOL_SCALE = 0.25;
const MAX_PRIMITIVE_COUNT = 200;
// Tiles of the other tone fade into the ground, so that the theme's symbols stay legible.
const FADED_TILE_OPACITY = 0.22;

/** A label's text would be unreadable, or cut off at the edge. Labels stay when there is nothing else. */
function omitLabels(items) {
  const otherItems = items.filter(({ type }) => type !== "label");
  return otherItems.length > 0 ? otherItems : items;
}

function drawItems(items, { widthPt, heightPt, tone }) {
  const symbolScale = Math.max(
    MIN_SYMBOL_SCALE,
    Math.min(1, heightPt / FULL_SIZE_HEIGHT_PT),
  );
  const view = computeThumbnailView(getCombinedBounds(items), {
    widthPt,
    heightPt,
    symbolScale,
  });

  const scene = buildScene(createSceneIndex(items), {
    ...view,
    tone,
    showsNames: false,
    maxPrimitiveCount: MAX_PRIMITIVE_COUNT,
  });
  return {
    ...view,
    svg: renderSceneSvg(scene, {
      ...view,
      widthPx: widthPt,
      heightPx: heightPt,
    }),
  };
}

/** One or more `items`, fitted to a parent of the given size that clips its children. */
export function ItemsOnTerrain({ items, widthPt, heightPt, omitsBasemap }) {
  const styles = useStyles();
  const tone = useTheme().name;
  const tileSources = useCatalogue()?.tileSources ?? [];
  const { bounds, tiles, svg } = useMemo(
    () => drawItems(omitLabels(items), { widthPt, heightPt, tone }),
    [items, widthPt, heightPt, tone],
  );
  const source = selectBasemapSource(tileSources, {
    centre: getBoundsCentre(bounds),
    style: "terrain",
    tone,
  });
  const opacity =
    source && getSourceTone(source) !== tone ? FADED_TILE_OPACITY : 1;
  const { apiUrl } = useServices().config;

  return (
    <>
      {source &&
        !omitsBasemap &&
        tiles.map(({ leftPt, topPt, sizePt, ...tile }) => (
          <Image
            key={`${tile.z}/${tile.x}/${tile.y}`}
            source={{ uri: buildTileUrl(apiUrl, source.id, tile) }}
            style={[
              styles.tile,
              {
                left: leftPt,
                top: topPt,
                width: sizePt,
                height: sizePt,
                opacity,
              },
            ]}
          />
        ))}
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={svg} />
      </View>
    </>
  );
}

/** A map's newest items, over the server's terrain tiles when they can be loaded. */
export function MapThumbnail({ map, widthPt, heightPt, style }) {
  const styles = useStyles();
  const mapData = useMapData();
  const { data: items } = useQuery({
    queryKey: ["mapPreviewItems", map.key, map.itemCount, map.updatedAt],
    queryFn: () => mapData.listPreviewItems(map.id),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: widthPt, height: heightPt }, style]}
    >
      {items?.length > 0 && (
        <ItemsOnTerrain items={items} widthPt={widthPt} heightPt={heightPt} />
      )}
      {(items?.length ?? map.itemCount) === 0 && (
        <TerrainBackdrop style={styles.empty}>
          <IconTile
            icon={MapIcon}
            size={Math.min(64, heightPt / 2)}
            round
            fill="colorReadout"
            color="colorAccent"
          />
        </TerrainBackdrop>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    overflow: "hidden",
    backgroundColor: theme.isDark
      ? theme.colorBackground
      : theme.colorSurfaceMuted,
  },
  tile: { position: "absolute" },
  empty: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
