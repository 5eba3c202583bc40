import { measureGeometry, measureLengthM } from "../measurement/index.js";
import { getItemStatus, getItemSymbol } from "../symbols/index.js";
import { listGeometryPaths } from "../sync/index.js";

// Each entry is a symbol code, with the status that it must have if it has any.
const BURNT_AREAS = new Set([
  "aahs-burnt-area/current",
  "nwcg-wildfire-daily-fire-perimeter",
  "agency-burnt-area",
]);
const ACTIVE_EDGES = new Set([
  "aahs-fire-edge/active",
  "nwcg-uncontained-fire-edge",
  "agency-active-fire-edge",
]);

const getSymbolKey = (item) =>
  [getItemSymbol(item)?.code, getItemStatus(item)].filter(Boolean).join("/");
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Adds up the current burnt areas and the active fire edges of every symbol set. */
export function summarizeFire(items) {
  const selectItems = (symbolKeys) =>
    items.filter((item) => symbolKeys.has(getSymbolKey(item)));
  return {
    burntAreaM2: sum(
      selectItems(BURNT_AREAS).map((item) => measureGeometry(item).areaM2),
    ),
    activeEdgeM: sum(
      selectItems(ACTIVE_EDGES)
        .flatMap((item) => listGeometryPaths(item.geometry))
        .map(measureLengthM),
    ),
  };
}
