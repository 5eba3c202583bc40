import { MonitorX } from "lucide-react";
import { useCallback, useEffect, useState } from "react";
import { EmptyState } from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { useThemeName } from "../preferences/index.js";
import { MapContext } from "./map-context.js";
import { createMapController } from "./map-controller.js";
import { applyMapTheme } from "./map-style.js";
import { MapControls } from "./MapControls.jsx";
import styles from "./MapView.module.css";
import { saveView, useInitialView } from "./saved-view.js";
import { useStrings } from "./strings.js";

/** Fills its parent with the open map's basemap. Layers and panels are its `children`. */
export function MapView({ children }) {
  const t = useStrings();
  const mapId = useCurrentMap().id;
  const themeName = useThemeName();
  const [initialOptions] = useState({
    initialView: useInitialView(),
    themeName,
  });
  const [controller, setController] = useState(null);
  const [isUnsupported, setIsUnsupported] = useState(false);

  const attachMap = useCallback(
    (container) => {
      try {
        const newController = createMapController(container, initialOptions);
        setController(newController);
        return () => newController.map.remove();
      } catch (error) {
        console.error(error);
        setIsUnsupported(true);
        return () => container.replaceChildren();
      }
    },
    [initialOptions],
  );

  useEffect(
    () =>
      controller?.store.subscribe(({ view }, previousState) => {
        if (view !== previousState.view) saveView(mapId, view);
      }),
    [controller, mapId],
  );

  useEffect(() => {
    if (controller?.store.getState().isStyleLoaded)
      applyMapTheme(controller.map, themeName);
  }, [controller, themeName]);

  return (
    <div className={styles.mapView}>
      <div
        ref={attachMap}
        className={styles.container}
        data-testid="map"
        hidden={isUnsupported}
      />
      {isUnsupported && (
        <EmptyState icon={MonitorX} title={t("unsupported.title")}>
          {t("unsupported.message")}
        </EmptyState>
      )}
      {controller && (
        <MapContext value={controller}>
          {children}
          <MapControls />
        </MapContext>
      )}
    </div>
  );
}
