import { DEFAULT_GRID_SYSTEM, getGridSystem } from "../grids/grid-systems.js";

/** Beyond a day's travel, a mistyped letter or sign is likelier than the position. */
export const DISTANCE_WARNING_THRESHOLD_M = 300_000;

const FORMAT_NAMES = {
  dd: "Decimal degrees",
  ddm: "Degrees and minutes",
  dms: "Degrees, minutes, seconds",
  mgrs: "MGRS",
  british: "British grid",
  topo50: "Topo50",
  link: "Map link",
  "link-viewport": "Centre of a linked map",
  "plus-code": "Plus code",
  offset: "Distance from a position",
};

function getFormatName({ format, grid }) {
  if (format === "local") return getGridSystem(grid.gridSystem).name;
  if (format !== "utm") return FORMAT_NAMES[format];

  const isWorldwide = grid.gridSystem === DEFAULT_GRID_SYSTEM;
  return `${isWorldwide ? grid.projection.toUpperCase() : getGridSystem(grid.gridSystem).name} coordinates`;
}

/** Names the format in which a candidate was written: "MGRS, 6 figures" or "Decimal degrees". */
export function describeCandidateFormat(candidate) {
  const name = getFormatName(candidate);
  return candidate.figureCount
    ? `${name}, ${candidate.figureCount} figures`
    : name;
}

/** Formats the side of a grid square: "100 m" or "1 km". Grids are metric whatever the units. */
export function formatGridDistance(distanceM) {
  return distanceM >= 1000 ? `${distanceM / 1000} km` : `${distanceM} m`;
}

/** Names a grid system in a note: "MGA2020", or the datum of the worldwide default. */
export function getGridName(gridSystem) {
  const { name, datumName } = getGridSystem(gridSystem);
  return gridSystem === DEFAULT_GRID_SYSTEM ? datumName : name;
}
