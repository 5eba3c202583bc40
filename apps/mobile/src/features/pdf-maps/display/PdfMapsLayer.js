import { containsPosition, getBoundsCentre } from "@flankline/core/measurement";
import { TILE_SIZE_PX } from "@flankline/tile-renderer";
import { memo } from "react";
import { LocalTileLayer } from "../../local-tiles/index.js";
import { useMapToneOverride, useMapView, Z_INDEX } from "../../map/index.js";
import { ImageMarker, MapChildren } from "../../scene/index.js";
import { MARKER_IMAGES } from "../generated/marker-images.js";
import {
  getSheetBounds,
  isFitNeeded,
  isNearView,
  measureWidthPt,
} from "../sheet-geometry.js";
import { listShownTileDirectories } from "../storage-paths.js";
import { useShownSheets } from "./shown-sheets.js";

const MIN_NOTICEABLE_WIDTH_PT = 14;

/** Each sheet costs two native tile layers, so with more than this only those near the view are mounted. */
const MAX_UNCULLED_SHEET_COUNT = 8;

const MIN_GROUND_OPACITY = 0.5;

function isGroundOfView(pdfMap, view) {
  const bounds = getSheetBounds(pdfMap);
  return (
    pdfMap.opacity >= MIN_GROUND_OPACITY &&
    containsPosition(bounds, view.centre) &&
    !isFitNeeded(bounds, view)
  );
}

/** The PDF maps that are switched on. */
export function PdfMapsLayer() {
  const sheets = useShownSheets();
  const view = useMapView();

  // The dark theme's white lines would be lost on paper.
  useMapToneOverride(
    sheets.some((pdfMap) => isGroundOfView(pdfMap, view)) ? "light" : null,
    "sheet",
  );

  const isCulled = (pdfMap) =>
    sheets.length > MAX_UNCULLED_SHEET_COUNT &&
    !isNearView(getSheetBounds(pdfMap), view);
  const isTiny = (pdfMap) =>
    measureWidthPt(getSheetBounds(pdfMap), view.zoom) < MIN_NOTICEABLE_WIDTH_PT;
  const layers = sheets
    .map((pdfMap, index) => ({ pdfMap, zIndex: Z_INDEX.pdfSheet + index }))
    .filter(({ pdfMap }) => !isCulled(pdfMap));

  // A sheet is remounted when its zIndex changes: moved on Android, it would get its first options back.
  return (
    <MapChildren reservedCount={2 * layers.length}>
      {layers.map(({ pdfMap, zIndex }) => (
        <SheetLayer
          key={`${zIndex}-${pdfMap.id}`}
          pdfMap={pdfMap}
          isTiny={isTiny(pdfMap)}
          zIndex={zIndex}
        />
      ))}
    </MapChildren>
  );
}

const SheetLayer = memo(function SheetLayer({ pdfMap, isTiny, zIndex }) {
  const bounds = getSheetBounds(pdfMap);

  return (
    <>
      {listShownTileDirectories(pdfMap).map((directoryPath) => (
        <LocalTileLayer
          key={directoryPath}
          directoryPath={directoryPath}
          bounds={bounds}
          maxZoom={pdfMap.maxZoom}
          tileSizePx={TILE_SIZE_PX}
          opacity={pdfMap.opacity}
          zIndex={zIndex}
        />
      ))}
      {isTiny && (
        <ImageMarker
          image={MARKER_IMAGES.sheet}
          {...getBoundsCentre(bounds)}
          zIndex={zIndex}
          accessibilityLabel={pdfMap.name}
        />
      )}
    </>
  );
});
