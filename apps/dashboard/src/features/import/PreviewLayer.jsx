import { lightColors } from "@flankline/core/design";
import {
  buildScene,
  createSceneIndex,
  getCombinedBounds,
} from "@flankline/core/scene";
import { getMarkerDrawing, SELECTION_MARKER_ID } from "@flankline/core/symbols";
import { Eye } from "lucide-react";
import { useEffect, useMemo } from "react";
import { Card, Text } from "../../ui/index.js";
import {
  SceneLayer,
  useMapCamera,
  useMapTone,
  useMapView,
  Z_INDEX,
} from "../map/index.js";
import styles from "./Import.module.css";
import { useStrings } from "./strings.js";

const MAX_PRIMITIVE_COUNT = 1000;
const HIGHLIGHT_WIDTH_PT = 7;

/** Puts hi-vis under every line and item marker, so that they stand apart from what is already on the map. */
function highlightScene(scene) {
  const { sizePt } = getMarkerDrawing(SELECTION_MARKER_ID);
  const discs = scene.markers
    .filter(({ key, itemId }) => key === itemId)
    .map(({ coordinate }) => ({
      coordinate,
      markerId: SELECTION_MARKER_ID,
      sizePt,
    }));
  const bands = scene.polylines.map(({ coordinates, widthPt, opacity }) => ({
    coordinates,
    opacity,
    colour: lightColors.colorAccent,
    widthPt: widthPt + HIGHLIGHT_WIDTH_PT,
  }));
  return {
    ...scene,
    polylines: [...bands, ...scene.polylines],
    markers: [...discs, ...scene.markers],
  };
}

/** Draws the chosen `items`, and fits the map to `fileItems` when a file has been read. */
export function PreviewLayer({ items, fileItems }) {
  const t = useStrings();
  const camera = useMapCamera();
  const { bounds, zoom } = useMapView();
  const tone = useMapTone();

  useEffect(() => {
    camera.fitBounds(getCombinedBounds(fileItems), {
      maxZoom: 15,
      isAnimated: false,
    });
  }, [camera, fileItems]);

  const index = useMemo(() => createSceneIndex(items), [items]);
  const scene = useMemo(
    () =>
      highlightScene(
        buildScene(index, {
          bounds,
          zoom,
          tone,
          maxPrimitiveCount: MAX_PRIMITIVE_COUNT,
        }),
      ),
    [index, bounds, zoom, tone],
  );

  return (
    <>
      <SceneLayer scene={scene} zIndex={Z_INDEX.tools} />
      <Card isFloating className={styles.previewNotice}>
        <Eye size={22} />
        <span className={styles.prompt}>{t("preview")}</span>
        <Text as="span" tone="secondary">
          {t("previewHint")}
        </Text>
      </Card>
    </>
  );
}
