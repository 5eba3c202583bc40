import { OpenLocationCode } from "open-location-code";
import { wrapLongitude } from "../../measurement/index.js";
import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  formatDegreesMinutesSeconds,
} from "./angles.js";
import {
  buildEastingNorthingParts,
  buildGridReferenceParts,
} from "./grid-references.js";
import { createPart, joinParts } from "./parts.js";

export const DEFAULT_COORDINATE_FORMAT = "grid";

/** The formats that a user can choose. */
export const COORDINATE_FORMATS = [
  { id: "grid", name: "Grid reference" },
  { id: "utm", name: "Easting and northing" },
  { id: "dd", name: "Decimal degrees" },
  { id: "ddm", name: "Degrees and minutes" },
  { id: "dms", name: "Degrees, minutes, seconds" },
  { id: "plus-code", name: "Plus code" },
];

// Eleven characters name a cell of about 3 m.
const PLUS_CODE_LENGTH = 11;

const PLUS_CODE_CELLS_PER_DEGREE = { lat: 40_000, lon: 32_000 };

/** On a cell's edge, the package's rounding picks a last character 14 m out, so it gets the centre. */
function formatPlusCode(position) {
  const [lat, lon] = Object.entries(PLUS_CODE_CELLS_PER_DEGREE).map(
    ([axis, cellCount]) =>
      (Math.floor(position[axis] * cellCount) + 0.5) / cellCount,
  );
  const maxLat = 90 - 0.5 / PLUS_CODE_CELLS_PER_DEGREE.lat;
  return new OpenLocationCode().encode(
    Math.min(lat, maxLat),
    lon,
    PLUS_CODE_LENGTH,
  );
}

function formatCompactMgrs(position, { figureCount }) {
  return joinParts(
    buildGridReferenceParts(position, { figureCount }),
  ).replaceAll(" ", "");
}

const wrapInPart = (formatText) => (position, options) => [
  createPart(formatText(position, options)),
];

const PART_BUILDERS = {
  grid: buildGridReferenceParts,
  utm: buildEastingNorthingParts,
  dd: wrapInPart(formatDecimalDegrees),
  ddm: wrapInPart(formatDegreesMinutes),
  dms: wrapInPart(formatDegreesMinutesSeconds),
  "plus-code": wrapInPart(formatPlusCode),
  mgrs: wrapInPart(formatCompactMgrs),
};

/**
 * Returns `formatCoordinate`'s text in runs, so that a readout can emphasise the six radio figures.
 *
 * @returns {import("./parts.js").CoordinatePart[]}
 */
export function formatCoordinateParts(
  { lat, lon },
  format = DEFAULT_COORDINATE_FORMAT,
  options = {},
) {
  if (!(format in PART_BUILDERS)) {
    throw new RangeError(
      `format must be one of ${Object.keys(PART_BUILDERS).join(", ")}, got ${format}`,
    );
  }
  if (!(Math.abs(lat) <= 90) || !Number.isFinite(lon)) {
    throw new RangeError(
      `lat must be from -90 to 90 and lon must be finite, got ${lat}, ${lon}`,
    );
  }
  return PART_BUILDERS[format]({ lat, lon: wrapLongitude(lon) }, options);
}

/**
 * Formats a WGS 84 position. Grid figures are truncated and angles are rounded.
 *
 * @param {{ lat: number, lon: number }} position
 * @param {string} [format] An id of `COORDINATE_FORMATS`, or "mgrs" for MGRS without spaces.
 * @param {object} [options]
 * @param {string} [options.gridSystem] For "grid" and "utm". WGS 84 replaces it outside its region.
 * @param {number} [options.sheetZone] For "grid" and "utm". The UTM zone of a sheet that `position` is on.
 * @param {0 | 2 | 4 | 6 | 8 | 10} [options.figureCount] For "grid" and "mgrs". The default is 10.
 */
export function formatCoordinate(position, format, options) {
  return joinParts(formatCoordinateParts(position, format, options));
}

/** Joins a formatted coordinate's easting and northing with a no-break space. For display, not for copying. */
export function preventFigureWrapping(text) {
  return text.replace(/\b(\d+) (\d+)$/, "$1\u00A0$2");
}
