import { getMetresPerPoint } from "@flankline/core/measurement";
import { getScaleBar } from "@flankline/core/units";
import { Maximize, Minus, Plus } from "lucide-react";
import { Card, IconButton } from "../../ui/index.js";
import { useLiveMap } from "../map-data/index.js";
import { usePreferences } from "../preferences/index.js";
import { useBasemapSource } from "./basemap.js";
import { useMapCamera, useMapView } from "./map-context.js";
import styles from "./MapView.module.css";
import { RasterLayer } from "./RasterLayer.jsx";
import { getContentBounds } from "./saved-view.js";
import { useStrings } from "./strings.js";

const MAX_SCALE_BAR_PX = 110;
const MAX_OUTLINE_ZOOM = 8;

function ScaleBar() {
  const { centre, zoom } = useMapView();
  const { units } = usePreferences();
  const metresPerPx = getMetresPerPoint(centre.lat, zoom);
  const { distanceM, label } = getScaleBar(
    MAX_SCALE_BAR_PX * metresPerPx,
    units,
  );

  return (
    <span className={styles.scale}>
      <span
        className={styles.scaleBar}
        style={{ width: distanceM / metresPerPx }}
      />
      {label}
    </span>
  );
}

/** The basemap with its credit, the scale bar and the zoom buttons. */
export function MapControls() {
  const t = useStrings();
  const source = useBasemapSource();
  const camera = useMapCamera();
  const { zoom } = useMapView();
  const { store } = useLiveMap();
  const fallbackCredit = t(
    zoom < MAX_OUTLINE_ZOOM ? "worldOutline" : "noBasemap",
  );

  return (
    <>
      {source && <RasterLayer source={source} />}
      <div className={styles.footer}>
        <ScaleBar />
        <span>
          {source && zoom >= source.minZoom
            ? source.attribution
            : fallbackCredit}
        </span>
      </div>
      <Card isFloating className={styles.zoomButtons}>
        <IconButton
          icon={Maximize}
          label={t("showAll")}
          onClick={() => camera.fitBounds(getContentBounds(store.getState()))}
        />
        <IconButton
          icon={Plus}
          label={t("zoomIn")}
          onClick={() => camera.moveTo({ zoom: zoom + 1 })}
        />
        <IconButton
          icon={Minus}
          label={t("zoomOut")}
          onClick={() => camera.moveTo({ zoom: zoom - 1 })}
        />
      </Card>
    </>
  );
}
