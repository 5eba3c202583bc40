import { containsPosition } from "@flankline/core/measurement";
import FileText from "lucide-react-native/icons/file-text";
import { useMemo } from "react";
import { useServices } from "../../../runtime/index.js";
import { useMapCamera, useMapView } from "../../map/index.js";
import { useDisplayChange, usePdfMaps } from "../pdf-map-instances.js";
import { getSheetBounds, isFitNeeded } from "../sheet-geometry.js";
import { formatScale } from "../sheet-text.js";
import { useStrings } from "../strings.js";
import { fitSheet } from "./fit-sheet.js";

/** Returns the sheets that are on the map, from the bottom one to the top one. */
export function useShownSheets() {
  const pdfMaps = usePdfMaps();
  return useMemo(
    () =>
      pdfMaps
        .filter((pdfMap) => pdfMap.isVisible && pdfMap.detail)
        .sort((first, second) => first.openedAt - second.openedAt),
    [pdfMaps],
  );
}

/** Returns `{ name, crs, bounds }` of the top sheet under the map's centre, or null. */
export function useOpenSheetCrs() {
  const { centre } = useMapView();
  const sheet = useShownSheets().findLast((pdfMap) =>
    containsPosition(getSheetBounds(pdfMap), centre),
  );
  const sheetName = sheet?.name;
  const crs = sheet?.viewport.crs;
  const bounds = sheet?.viewport.bounds;
  return useMemo(
    () => (crs ? { name: sheetName, crs, bounds } : null),
    [sheetName, crs, bounds],
  );
}

/** Returns a row of the Layers panel for each sheet that is ready. */
export function usePdfMapLayerRows() {
  const t = useStrings();
  const { clock } = useServices();
  const camera = useMapCamera();
  const changeDisplay = useDisplayChange();

  function toggleSheet(pdfMap, isVisible) {
    changeDisplay(pdfMap.id, { isVisible, openedAt: clock.now() });

    const bounds = getSheetBounds(pdfMap);
    if (isVisible && isFitNeeded(bounds, camera.getView()))
      fitSheet(camera, pdfMap);
  }

  return usePdfMaps()
    .filter((pdfMap) => pdfMap.detail)
    .map((pdfMap) => ({
      id: `pdf-${pdfMap.id}`,
      icon: FileText,
      title: pdfMap.name,
      subtitle: t("sheet.layerSubtitle", {
        scale: formatScale(pdfMap.viewport),
      }),
      bounds: pdfMap.viewport.bounds,
      isOn: pdfMap.isVisible,
      onToggle: (isOn) => toggleSheet(pdfMap, isOn),
    }));
}
