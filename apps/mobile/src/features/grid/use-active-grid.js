import { findSheetGrid } from "@flankline/core/coordinates";
import { useMemo } from "react";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { useMapCamera } from "../map/index.js";
import { useOpenSheetCrs } from "../pdf-maps/index.js";
import { usePreferences } from "../preferences/index.js";
import { selectGridSystem } from "./active-grid.js";
import { getGridStore } from "./grid-store.js";

/**
 * Returns `{ name, gridSystem, zone }` of the PDF sheet under the map's centre, or null if there is
 * none. `gridSystem` is undefined when the sheet is on no supported grid.
 */
export function useOpenSheetGrid() {
  const sheet = useOpenSheetCrs();
  const camera = useMapCamera();

  return useMemo(
    () =>
      sheet && {
        name: sheet.name,
        ...findSheetGrid(sheet.crs, camera.getView().centre),
      },
    [sheet, camera],
  );
}

/** Returns the current map's `gridSystem` with `openSheet` open, and `chooseGridSystem` to change it. */
export function useActiveGrid(openSheet) {
  const store = useInstance(getGridStore);
  const mapId = useCurrentMap().id;
  const choice = useInstanceState(
    getGridStore,
    (state) => state.choicesByMapId[mapId],
  );
  const preferredSystem = usePreferences().gridSystem;
  const sheet = openSheet?.gridSystem ? openSheet : null;

  function chooseGridSystem(gridSystem) {
    store.setState(({ choicesByMapId }) => ({
      choicesByMapId: {
        ...choicesByMapId,
        [mapId]: { gridSystem, sheetName: sheet?.name },
      },
    }));
  }

  return {
    gridSystem: selectGridSystem({ sheet, choice, preferredSystem }),
    sheet: openSheet,
    chooseGridSystem,
  };
}

/** Returns the id of the grid system in force at the map's centre. */
export function useGridSystem() {
  return useActiveGrid(useOpenSheetGrid()).gridSystem;
}
