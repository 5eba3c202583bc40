import { applyRegionalShift, resolveCrs } from "../../crs/index.js";

// The other grid systems' datums are within about 2 m of WGS 84, and are treated as equal to it.
const DATUM_EPSG_CODES = { amg66: 4202, "nad27-utm": 4267, bng: 4277 };

const crsByGridSystem = new Map();

/** Tests whether the datum of `gridSystem` needs a shift to WGS 84. */
export function hasDatumShift(gridSystem) {
  return gridSystem in DATUM_EPSG_CODES;
}

/**
 * Returns the PROJ parameters of a grid system's datum, with the shift for `position` if given.
 * PDF sheets use the same shifts, so a reference lands on the square that the sheet prints.
 */
export function getDatumDefinition(gridSystem, position) {
  if (!hasDatumShift(gridSystem)) return "+datum=WGS84";
  if (!crsByGridSystem.has(gridSystem)) {
    crsByGridSystem.set(
      gridSystem,
      resolveCrs({ epsg: DATUM_EPSG_CODES[gridSystem] }),
    );
  }

  const crs = crsByGridSystem.get(gridSystem);
  const { datumShift } = position
    ? applyRegionalShift(crs, [position.lon, position.lat])
    : crs;
  return `${crs.geodeticParameters} +towgs84=${datumShift}`;
}
