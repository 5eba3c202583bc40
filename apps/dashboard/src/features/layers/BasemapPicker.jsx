import {
  buildTileUrl,
  getTileAtIndex,
  getTileRange,
} from "@flankline/core/layers";
import { containsPosition } from "@flankline/core/measurement";
import { Check } from "lucide-react";
import {
  useBasemapChoice,
  useBasemapSource,
  useMapView,
} from "../map/index.js";
import { useApiClient } from "../session/index.js";
import { useFeedContext } from "./layer-state.js";
import styles from "./Layers.module.css";

const THUMBNAIL_ZOOM = 14;

function getThumbnailTile({ minZoom, maxZoom }, { lat, lon }) {
  const zoom = Math.max(minZoom, Math.min(maxZoom, THUMBNAIL_ZOOM));
  return getTileAtIndex([getTileRange([lon, lat, lon, lat], zoom)], 0);
}

/** Chooses among the basemaps that cover the map's centre. */
export function BasemapPicker() {
  const { t, catalogue } = useFeedContext();
  const { baseUrl } = useApiClient();
  const { centre } = useMapView();
  const shownSource = useBasemapSource();
  const sources =
    catalogue?.tileSources.filter(
      ({ role, bounds }) =>
        role === "basemap" && containsPosition(bounds, centre),
    ) ?? [];
  if (sources.length === 0) return null;

  return (
    <div
      role="radiogroup"
      aria-label={t("basemap")}
      className={styles.basemaps}
    >
      {sources.map((source) => (
        <label key={source.id} className={styles.basemap}>
          <input
            type="radio"
            name="basemap"
            className="visually-hidden"
            checked={source.id === shownSource?.id}
            onChange={() =>
              useBasemapChoice.setState({
                style: source.style,
                sourceId: source.id,
              })
            }
          />
          <img
            src={buildTileUrl(
              baseUrl,
              source.id,
              getThumbnailTile(source, centre),
            )}
            alt=""
          />
          {source.name}
          {source.id === shownSource?.id && (
            <Check size={22} strokeWidth={3} className={styles.tick} />
          )}
        </label>
      ))}
    </div>
  );
}
