import { getApplicableGridSystem } from "@flankline/core/coordinates";
import { fitPrintView } from "@flankline/core/print";
import { getCombinedBounds } from "@flankline/core/scene";
import { useMemo, useState } from "react";
import { definePersistedStore, useSearchParam } from "../../runtime/index.js";
import { useInitialView } from "../map/index.js";
import { useCurrentMap, useMapItems } from "../map-data/index.js";
import { usePreferences } from "../preferences/index.js";

const DEFAULT_SCALE_DENOMINATOR = 25_000;

/** What suits the user's printer is remembered. What describes one incident, such as `isExercise`, is not. */
const useSavedSettings = definePersistedStore("print", {
  pageSize: "A3",
  orientation: "landscape",
  isGeoreferenced: true,
  showsLegend: true,
  showsNorthArrow: true,
  showsScaleBar: true,
  showsGrid: true,
  showsFireSummary: true,
  showsTracks: false,
  showsBasemap: true,
});

/** The items to print (all, or the one in the `item` parameter) and the settings of their page. */
export function usePrintSettings() {
  const map = useCurrentMap();
  const mapItems = useMapItems();
  const [itemId] = useSearchParam("item", null);
  const items = useMemo(
    () => mapItems.filter(({ id }) => !itemId || id === itemId),
    [mapItems, itemId],
  );

  const savedSettings = useSavedSettings();
  const { gridSystem } = usePreferences();
  const { centre } = useInitialView();
  const [pageSettings, setPageSettings] = useState(() => ({
    title: (itemId && items[0]?.name) || map.name,
    isExercise: false,
    gridSystem,
    centre,
    scaleDenominator: DEFAULT_SCALE_DENOMINATOR,
    ...(items.length > 0 &&
      fitPrintView(getCombinedBounds(items), { ...savedSettings, gridSystem })),
  }));

  const settings = useMemo(
    () => ({
      ...savedSettings,
      ...pageSettings,
      gridSystem: getApplicableGridSystem(
        pageSettings.gridSystem,
        pageSettings.centre,
      ),
    }),
    [savedSettings, pageSettings],
  );

  function changeSetting(key, value) {
    if (key in savedSettings) useSavedSettings.setState({ [key]: value });
    else setPageSettings((current) => ({ ...current, [key]: value }));
  }

  const fitItems = () =>
    setPageSettings({
      ...pageSettings,
      ...fitPrintView(getCombinedBounds(items), settings),
    });
  return { items, settings, changeSetting, fitItems };
}
