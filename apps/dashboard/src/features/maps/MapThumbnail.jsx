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
import { useQuery } from "@tanstack/react-query";
import { Map as MapIcon } from "lucide-react";
import { memo } from "react";
import { buildSvgUrl, Illustration } from "../../ui/index.js";
import { useLayerCatalogue } from "../map/index.js";
import { useThemeName } from "../preferences/index.js";
import { useApiClient } from "../session/index.js";
import styles from "./MapsPage.module.css";

const THUMBNAIL_WIDTH_PT = 400;
const THUMBNAIL_HEIGHT_PT = 220;
const SYMBOL_SCALE = 0.75;
const SAMPLE_LENGTH = 100;
// Scaled tiles would otherwise show hairline gaps.
const TILE_OVERLAP_PT = 0.5;

function hideFailedTile(event) {
  event.target.setAttribute("visibility", "hidden");
}

const ItemsPicture = memo(function ItemsPicture({ items }) {
  const { baseUrl } = useApiClient();
  const themeName = useThemeName();
  const tileSources = useLayerCatalogue().data?.tileSources ?? [];

  const { zoom, bounds, tiles } = computeThumbnailView(
    getCombinedBounds(items),
    {
      widthPt: THUMBNAIL_WIDTH_PT,
      heightPt: THUMBNAIL_HEIGHT_PT,
      symbolScale: SYMBOL_SCALE,
    },
  );
  const source = selectBasemapSource(tileSources, {
    centre: getBoundsCentre(bounds),
    style: "terrain",
    tone: themeName,
  });
  const tone = source ? getSourceTone(source) : themeName;
  const scene = buildScene(createSceneIndex(items), {
    bounds,
    zoom,
    tone,
    showsNames: false,
  });
  const sceneSvg = renderSceneSvg(scene, {
    bounds,
    zoom,
    widthPx: THUMBNAIL_WIDTH_PT,
    heightPx: THUMBNAIL_HEIGHT_PT,
  });

  return (
    <svg
      onErrorCapture={hideFailedTile}
      className={styles.picture}
      viewBox={`0 0 ${THUMBNAIL_WIDTH_PT} ${THUMBNAIL_HEIGHT_PT}`}
      aria-hidden="true"
    >
      {source &&
        tiles.map((tile) => {
          const url = buildTileUrl(baseUrl, source.id, tile);
          return (
            <image
              key={url}
              href={url}
              x={tile.leftPt}
              y={tile.topPt}
              width={tile.sizePt + TILE_OVERLAP_PT}
            />
          );
        })}
      {sceneSvg && (
        <image href={buildSvgUrl(sceneSvg)} width={THUMBNAIL_WIDTH_PT} />
      )}
    </svg>
  );
});

/** A picture of a map's first items over the basemap. */
export function MapThumbnail({ map }) {
  const apiClient = useApiClient();
  const { data: items } = useQuery({
    queryKey: ["thumbnail", map.id, map.sequence],
    enabled: map.itemCount > 0,
    staleTime: Infinity,
    async queryFn() {
      const { changes } = await apiClient.getChanges(map.id, 0, {
        limit: SAMPLE_LENGTH,
      });
      return changes.filter(
        ({ entity, type, deleted }) =>
          entity === "item" && type !== "label" && !deleted,
      );
    },
  });

  return (
    <div className={styles.thumbnail}>
      {items?.length > 0 ? (
        <ItemsPicture items={items} />
      ) : (
        <Illustration icon={MapIcon} />
      )}
    </div>
  );
}
