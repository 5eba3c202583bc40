import {
  formatGridDistance,
  getApplicableGridSystem,
  getGridSystem,
} from "@flankline/core/coordinates";
import { getViewIntervalM } from "@flankline/core/grid-scene";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import { useMapView } from "../map/index.js";
import { getGridStore } from "./grid-store.js";
import { GridSystemControl } from "./GridSystemControl.js";
import { useStrings } from "./strings.js";
import { useActiveGrid, useOpenSheetGrid } from "./use-active-grid.js";

/** Returns the grid overlay's row of the Layers panel. */
export function useGridLayerRows() {
  const t = useStrings();
  const store = useInstance(getGridStore);
  const isOn = useInstanceState(getGridStore, (state) => state.isOverlayOn);
  const view = useMapView();
  const activeGrid = useActiveGrid(useOpenSheetGrid());

  const gridName = getGridSystem(
    getApplicableGridSystem(activeGrid.gridSystem, view.centre),
  ).name;
  const intervalM = getViewIntervalM(view);

  return [
    {
      id: "grid",
      icon: Grid3x3,
      title: t("title"),
      subtitle: intervalM
        ? t("interval", { gridName, interval: formatGridDistance(intervalM) })
        : t("zoomIn", { gridName }),
      isOn,
      onToggle: (isOverlayOn) => store.setState({ isOverlayOn }),
      controls: (
        <GridSystemControl activeGrid={activeGrid} position={view.centre} />
      ),
    },
  ];
}
