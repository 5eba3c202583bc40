import { containsPosition, getBoundsCentre } from "@flankline/core/measurement";
import { TILE_SIZE_PX } from "@flankline/tile-renderer";
import { memo } from "react";
import { LocalTileLayer, useOpaqueArea } from "../../local-tiles/index.js";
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
import { listTiledSheets } from "./tiled-sheets.js";

const MIN_VISIBLE_WIDTH_PT = 14;
const TILE_LAYERS_PER_SHEET = 2;
const MIN_BACKGROUND_OPACITY = 0.5;

function isViewBackground(pdfMap, view) {
  const bounds = getSheetBounds(pdfMap);
  return (
    pdfMap.opacity >= MIN_BACKGROUND_OPACITY &&
    containsPosition(bounds, view.centre) &&
    !isFitNeeded(bounds, view)
  );
}

/** The PDF maps that are switched on. A marker stands for one that is too small to see or has no tiles. */
export function PdfMapsLayer() {
  const sheets = useShownSheets();
  const view = useMapView();

  // The dark theme's white lines would be lost on paper.
  useMapToneOverride(
    sheets.some((pdfMap) => isViewBackground(pdfMap, view)) ? "light" : null,
    "sheet",
  );

  const tiledSheets = listTiledSheets(sheets, view);
  const markedSheets = sheets.filter((pdfMap) => {
    const bounds = getSheetBounds(pdfMap);
    return tiledSheets.includes(pdfMap)
      ? measureWidthPt(bounds, view.zoom) < MIN_VISIBLE_WIDTH_PT
      : isNearView(bounds, view);
  });
  const childCount =
    TILE_LAYERS_PER_SHEET * tiledSheets.length + markedSheets.length;

  return (
    <MapChildren reservedCount={childCount}>
      {tiledSheets.map((pdfMap) => {
        const zIndex =
          Z_INDEX.pdfSheet + TILE_LAYERS_PER_SHEET * sheets.indexOf(pdfMap);
        // A new zIndex remounts the sheet: moved on Android, it would get its first options back.
        return (
          <SheetTiles
            key={`${zIndex}-${pdfMap.id}`}
            pdfMap={pdfMap}
            zIndex={zIndex}
          />
        );
      })}
      {markedSheets.map((pdfMap) => (
        <ImageMarker
          key={pdfMap.id}
          image={MARKER_IMAGES.sheet}
          {...getBoundsCentre(getSheetBounds(pdfMap))}
          // Above every tile layer: on iOS, one whose zIndex passed the marker's would reset its icon.
          zIndex={Z_INDEX.grid}
          accessibilityLabel={pdfMap.name}
        />
      ))}
    </MapChildren>
  );
}

const SheetTiles = memo(function SheetTiles({ pdfMap, zIndex }) {
  const bounds = getSheetBounds(pdfMap);
  useOpaqueArea({ bounds, maxZoom: pdfMap.maxZoom, zIndex });

  // The SDK can fill a missing tile from a lower zoom, so the interior lies above the border's layer.
  return listShownTileDirectories(pdfMap).map((directoryPath, index) => (
    <LocalTileLayer
      key={directoryPath}
      directoryPath={directoryPath}
      bounds={bounds}
      maxZoom={pdfMap.maxZoom}
      tileSizePx={TILE_SIZE_PX}
      opacity={pdfMap.opacity}
      zIndex={zIndex + index}
    />
  ));
});
