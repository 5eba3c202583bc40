import { DEFAULT_GRID_SYSTEM, getGridSystem } from "../grids/grid-systems.js";
import { getGridAt } from "../grids/projection.js";
import { formatCoordinate } from "./format-coordinate.js";

const NATIONAL_REFERENCE_LABELS = { nztm: "Topo50", bng: "OS grid" };

/**
 * Returns a position in every format that applies to it.
 *
 * @returns {{ label: string, text: string, value: string }[]} `text` stands alone, for copying;
 *   `value` leaves out a grid name that `label` already gives.
 */
export function listCoordinateFormats(position, gridSystem, sheetZone) {
  const grid = getGridAt(position, gridSystem);
  const nationalLabel = NATIONAL_REFERENCE_LABELS[grid.projection];
  const eastingNorthingLabel =
    grid.gridSystem === DEFAULT_GRID_SYSTEM
      ? grid.projection.toUpperCase()
      : getGridSystem(grid.gridSystem).name;

  function buildEntry(label, format, options) {
    const text = formatCoordinate(position, format, options);
    return { label, text, value: text.replace(`${label} `, "") };
  }

  return [
    nationalLabel && buildEntry(nationalLabel, "grid", { gridSystem }),
    buildEntry("MGRS", "grid"),
    buildEntry(eastingNorthingLabel, "utm", { gridSystem, sheetZone }),
    buildEntry("Degrees", "dd"),
    buildEntry("Deg, min", "ddm"),
    buildEntry("DMS", "dms"),
    buildEntry("Plus code", "plus-code"),
  ].filter(Boolean);
}
