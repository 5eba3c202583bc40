import { containsPosition, getBoundsCentre } from "@flankline/core/measurement";
import { TILE_SIZE_PX } from "@flankline/tile-renderer";
import { memo } from "react";
import { LocalTileLayer } from "../../local-tiles/index.js";
import { useMapToneOverride, useMapView, Z_INDEX } from "../../map/index.js";
import { ImageMarker } from "../../scene/index.js";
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

  return sheets.map((pdfMap, index) => {
    const bounds = getSheetBounds(pdfMap);
    if (sheets.length > MAX_UNCULLED_SHEET_COUNT && !isNearView(bounds, view))
      return null;

    const isTiny = measureWidthPt(bounds, view.zoom) < MIN_NOTICEABLE_WIDTH_PT;
    return (
      <SheetLayer
        key={pdfMap.id}
        pdfMap={pdfMap}
        isTiny={isTiny}
        zIndex={Z_INDEX.pdfSheet + index}
      />
    );
  });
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
