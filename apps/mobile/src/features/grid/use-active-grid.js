import { findSheetGrid } from "@flankline/core/coordinates";
import { useMemo } from "react";
import {
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import { useCurrentMap, useMapData } from "../map-data/index.js";
import { useMapCamera } from "../map/index.js";
import { useOpenSheetCrs } from "../pdf-maps/index.js";
import { usePreferences } from "../preferences/index.js";
import { selectGridSystem } from "./active-grid.js";
import { getUnsavedChoiceStore } from "./grid-store.js";

/**
 * Returns `{ name, bounds, gridSystem, zone }` of the PDF sheet under the map's centre, or null if there is
 * none. `gridSystem` is undefined when the sheet is on no supported grid.
 */
export function useOpenSheetGrid() {
  const sheet = useOpenSheetCrs();
  const camera = useMapCamera();

  return useMemo(
    () =>
      sheet && {
        name: sheet.name,
        bounds: sheet.bounds,
        ...findSheetGrid(sheet.crs, camera.getView().centre),
      },
    [sheet, camera],
  );
}

/** Returns the current map's `gridSystem` with `sheet` open, and `chooseGridSystem` to change it. */
export function useActiveGrid(sheet) {
  const { errorReporter } = useServices();
  const mapData = useMapData();
  const { id: mapId, settings: savedSettings } = useCurrentMap();
  const preferredSystem = usePreferences().gridSystem;
  const choiceStore = useInstance(getUnsavedChoiceStore);
  const { unsavedChoice } = useInstanceState(getUnsavedChoiceStore);
  const mapSettings =
    unsavedChoice?.mapId === mapId ? unsavedChoice.settings : savedSettings;

  async function chooseGridSystem(gridSystem) {
    const choice = {
      mapId,
      settings: { gridSystem, gridSheetName: sheet?.name ?? null },
    };
    choiceStore.setState({ unsavedChoice: choice });

    try {
      await mapData.updateMapSettings(mapId, choice.settings);
      if (choiceStore.getState().unsavedChoice === choice)
        choiceStore.setState({ unsavedChoice: null });
    } catch (error) {
      errorReporter.reportError(error);
    }
  }

  return {
    gridSystem: selectGridSystem({ sheet, mapSettings, preferredSystem }),
    sheet,
    chooseGridSystem,
  };
}

/** Returns the id of the grid system in force at the map's centre. */
export function useGridSystem() {
  return useActiveGrid(useOpenSheetGrid()).gridSystem;
}
