import { createCrsConverter } from "../../crs/index.js";
import { listGridSystemsAt } from "./grid-systems.js";
import { createUtmGrid, getGridAt, projectToGrid } from "./projection.js";

// Files give slightly different shifts for one datum, while different datums are 60 m or more apart.
const MAX_GRID_DIFFERENCE_M = 30;

/**
 * Finds the grid system whose figures a sheet prints, by comparing where each puts `position`.
 * Names alone cannot tell: a NAD27 sheet may be on a state plane.
 *
 * @param {object} crs The sheet's, from `@flankline/core/crs`.
 * @param {{ lat: number, lon: number }} position On or near the sheet.
 * @returns {{ gridSystem: string, zone?: number } | null}
 */
export function findSheetGrid(crs, position) {
  const [x, y] = createCrsConverter(crs).fromLonLat([
    position.lon,
    position.lat,
  ]);

  const matches = listGridSystemsAt(position).flatMap(({ id, datumName }) => {
    const localGrid = getGridAt(position, id);
    const isZoned = localGrid.projection === "utm" && crs.utmZone;
    const grid = isZoned
      ? createUtmGrid(id, crs.utmZone.zone, crs.utmZone.isSouth)
      : localGrid;
    const { easting, northing } = projectToGrid(grid, position);
    return Math.hypot(easting - x, northing - y) <= MAX_GRID_DIFFERENCE_M
      ? [{ grid, datumName }]
      : [];
  });
  const match =
    matches.find(({ datumName }) => datumName === crs.datumName) ?? matches[0];
  if (match)
    return { gridSystem: match.grid.gridSystem, zone: match.grid.zone };

  // Older sheets in another projection, such as USGS polyconic quadrangles, have UTM ticks on their datum.
  const legacySystem = listGridSystemsAt(position).find(
    ({ isLegacy, datumName }) => isLegacy && datumName === crs.datumName,
  );
  return legacySystem ? { gridSystem: legacySystem.id } : null;
}
