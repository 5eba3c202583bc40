import { findBritishSquareOrigin } from "../grids/british-squares.js";
import { DEFAULT_GRID_SYSTEM, getGridSystem } from "../grids/grid-systems.js";
import {
  findPolarSquareOrigin,
  findUtmSquareOrigin,
  POLAR_BANDS,
  ROW_CYCLE_M,
} from "../grids/mgrs-squares.js";
import {
  BRITISH_GRID,
  createPolarGrid,
  createUtmGrid,
  estimateUtmNorthing,
  NZTM_GRID,
  SQUARE_SIZE_M,
  unprojectFromGrid,
} from "../grids/projection.js";
import {
  findSheetOrigin,
  SHEET_HEIGHT_M,
  SHEET_WIDTH_M,
} from "../grids/topo50-sheets.js";
import {
  BAND_LETTERS,
  getBandLatitudes,
  isPolarPosition,
  isValidZone,
} from "../grids/utm-zones.js";
import {
  buildCellCandidate,
  getCellCorners,
  locateCell,
  readCell,
} from "./cells.js";
import { chooseGridSystem } from "./nearest.js";
import { QueryError } from "./query-error.js";

// A square that only borders the equator does not touch the band on its other side.
const EQUATOR_TOLERANCE_DEG = 1e-9;

/** Rejects I and O, which MGRS omits because they look like digits. */
export function validateMgrsLetters(letters) {
  const letter = /[IO]/.exec(letters)?.[0];
  if (letter)
    throw new QueryError("invalid_letter", { part: "square", text: letter });
}

function getSquareCorners(grid, origin) {
  const point = locateCell(origin, {
    easting: SQUARE_SIZE_M / 2,
    northing: SQUARE_SIZE_M / 2,
  });
  return getCellCorners({ grid, point, precisionM: SQUARE_SIZE_M });
}

/** Row letters repeat every 2,000 km. Returns the repetition that touches `band`, or null. */
function findOriginInBand(grid, cycleOrigin, band) {
  const { south, north } = getBandLatitudes(band);
  const bandNorthing = estimateUtmNorthing(grid, (south + north) / 2);
  const cycleCount = Math.round(
    (bandNorthing - cycleOrigin.northing) / ROW_CYCLE_M,
  );
  const origin = {
    easting: cycleOrigin.easting,
    northing: cycleOrigin.northing + cycleCount * ROW_CYCLE_M,
  };

  const latitudes = getSquareCorners(grid, origin).map(({ lat }) => lat);
  const touchesBand =
    Math.max(...latitudes) > south + EQUATOR_TOLERANCE_DEG &&
    Math.min(...latitudes) < north - EQUATOR_TOLERANCE_DEG;
  return touchesBand ? origin : null;
}

/**
 * Resolves a full MGRS reference. It is on WGS 84 unless the text names another datum. Older sheets
 * print the same letters, so a chosen legacy grid gives an alternative.
 */
export function resolveMgrs(reading, options) {
  const { zone, band, letters, groups } = reading;
  validateMgrsLetters(band + letters);
  if (!isValidZone(zone, band))
    throw new QueryError("invalid_zone", { text: `${zone}${band}`, zone });

  const cell = readCell(groups, `${zone}${band} ${letters}`);
  const cycleOrigin = findUtmSquareOrigin(zone, letters);
  if (!cycleOrigin)
    throw new QueryError("square_not_in_zone", { text: letters, zone });

  const wgs84Grid = createUtmGrid(DEFAULT_GRID_SYSTEM, zone, band < "N");
  const origin =
    BAND_LETTERS.includes(band) &&
    findOriginInBand(wgs84Grid, cycleOrigin, band);
  if (!origin) {
    throw new QueryError("band_mismatch", {
      part: "square",
      text: band,
      letters,
      suggestion: [letters, ...groups].join(" "),
    });
  }

  const point = locateCell(origin, cell);
  const gridSystem = chooseGridSystem(
    reading,
    options,
    unprojectFromGrid(wgs84Grid, point),
  );
  const chosenGrid = createUtmGrid(gridSystem, zone, wgs84Grid.isSouth);
  const buildCandidate = (grid) =>
    buildCellCandidate({ format: "mgrs", grid, point, cell });

  if (reading.gridName) return [buildCandidate(chosenGrid)];
  if (!getGridSystem(gridSystem).isLegacy) return [buildCandidate(wgs84Grid)];
  return [
    buildCandidate(wgs84Grid),
    { ...buildCandidate(chosenGrid), isAlternative: true },
  ];
}

/** Resolves an MGRS reference in band A, B, Y or Z. */
export function resolvePolarMgrs({ band, letters, groups }) {
  validateMgrsLetters(letters);
  const cell = readCell(groups, `${band} ${letters}`);
  const origin = findPolarSquareOrigin(band, letters);
  if (!origin)
    throw new QueryError("square_not_in_zone", { text: letters, zone: band });

  const grid = createPolarGrid(POLAR_BANDS[band].isSouth);
  if (!getSquareCorners(grid, origin).some(isPolarPosition)) {
    throw new QueryError("band_mismatch", {
      part: "square",
      text: band,
      letters,
    });
  }
  return [
    buildCellCandidate({
      format: "mgrs",
      grid,
      point: locateCell(origin, cell),
      cell,
    }),
  ];
}

/** Resolves two British letters and their figures. */
export function resolveBritishSquare({ letters, groups }) {
  if (letters.includes("I"))
    throw new QueryError("invalid_letter", { part: "square", text: "I" });

  const cell = readCell(groups, letters);
  const origin = findBritishSquareOrigin(letters);
  if (!origin)
    throw new QueryError("outside_grid", { part: "square", text: letters });
  return [
    buildCellCandidate({
      format: "british",
      grid: BRITISH_GRID,
      point: locateCell(origin, cell),
      cell,
    }),
  ];
}

/** Resolves figures on a Topo50 sheet, which can contain a 100 km line. */
export function resolveTopo50({ sheetCode, groups }) {
  const cell = readCell(groups, sheetCode);
  const origin = findSheetOrigin(sheetCode);
  const measureFromEdge = (valueM, edgeM) =>
    (valueM - (edgeM % SQUARE_SIZE_M) + SQUARE_SIZE_M) % SQUARE_SIZE_M;
  const offset = {
    easting: measureFromEdge(cell.easting, origin.easting),
    northing: measureFromEdge(cell.northing, origin.northing),
  };

  if (offset.easting > SHEET_WIDTH_M || offset.northing > SHEET_HEIGHT_M) {
    throw new QueryError("outside_grid", { part: "sheet", text: sheetCode });
  }
  return [
    buildCellCandidate({
      format: "topo50",
      grid: NZTM_GRID,
      point: locateCell(origin, offset),
      cell,
    }),
  ];
}
