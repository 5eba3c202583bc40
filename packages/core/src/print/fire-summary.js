import { measureGeometry } from "../measurement/index.js";
import { isItemSelfCrossing } from "../scene/index.js";
import { getItemStatus, getItemSymbol } from "../symbols/index.js";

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

/**
 * Adds up the current burnt areas and the active fire edges of every symbol set. An outline that
 * crosses itself has no true area, because its lobes cancel out, so it is only counted.
 */
export async function summarizeFire(items, task) {
  const summary = { burntAreaM2: 0, activeEdgeM: 0, unmeasuredAreaCount: 0 };
  await task.forEach(items, (item) => {
    const symbolKey = getSymbolKey(item);
    if (ACTIVE_EDGES.has(symbolKey))
      summary.activeEdgeM += measureGeometry(item).lengthM;
    if (!BURNT_AREAS.has(symbolKey)) return;

    if (isItemSelfCrossing(item)) summary.unmeasuredAreaCount++;
    else summary.burntAreaM2 += measureGeometry(item).areaM2;
  });
  return summary;
}
