import { isOnBritishGrid } from "../grids/british-squares.js";
import { findUtmSquareOrigin, ROW_CYCLE_M } from "../grids/mgrs-squares.js";
import {
  getGridAt,
  projectToGrid,
  SOUTHERN_FALSE_NORTHING_M,
  SQUARE_SIZE_M,
  unprojectFromGrid,
} from "../grids/projection.js";
import { isOnNztmGrid } from "../grids/topo50-sheets.js";
import { isPolarPosition, isUtmEasting } from "../grids/utm-zones.js";
import { buildCellCandidate, locateCell, readCell } from "./cells.js";
import { validateMgrsLetters } from "./named-squares.js";
import {
  chooseGridSystem,
  isInOwnZone,
  isWorthListing,
  listNearbyUtmGrids,
  requireReference,
  selectNearest,
} from "./nearest.js";
import { QueryError } from "./query-error.js";

/** Lists the three values nearest `targetM` that equal `valueM` modulo `periodM`. */
function listRepetitions(valueM, periodM, targetM) {
  const nearestM = valueM + Math.round((targetM - valueM) / periodM) * periodM;
  return [nearestM - periodM, nearestM, nearestM + periodM];
}

/** Returns the point with its distance from `centre`, on the other hemisphere's grid if it crossed. */
function createPlacement(grid, point, centre) {
  const gridDistanceM = Math.hypot(
    point.easting - centre.easting,
    point.northing - centre.northing,
  );
  const crossesEquator = grid.isSouth
    ? point.northing >= SOUTHERN_FALSE_NORTHING_M
    : point.northing < 0;
  if (grid.projection !== "utm" || !crossesEquator)
    return { grid, point, gridDistanceM };

  const northing =
    point.northing +
    (grid.isSouth ? -SOUTHERN_FALSE_NORTHING_M : SOUTHERN_FALSE_NORTHING_M);
  return {
    grid: { ...grid, isSouth: !grid.isSouth },
    point: { easting: point.easting, northing },
    gridDistanceM,
  };
}

function isOnOwnGrid({ grid, point }, position, cell, options) {
  if (grid.projection === "bng") return isOnBritishGrid(point);
  if (grid.projection === "nztm") return isOnNztmGrid(point);
  if (grid.projection === "ups") return isPolarPosition(position);
  return isInOwnZone(grid, position, cell.precisionM, options);
}

function resolvePlacements(placements, { format, cell, zoneName }, options) {
  const sortedPlacements = placements
    .filter(
      ({ grid, point }) =>
        grid.projection !== "utm" || isUtmEasting(point.easting),
    )
    .sort((first, second) => first.gridDistanceM - second.gridDistanceM);

  const candidates = [];
  for (const { grid, point, gridDistanceM } of sortedPlacements) {
    if (!isWorthListing(gridDistanceM, candidates, options)) break;

    const position = unprojectFromGrid(grid, point);
    if (!isOnOwnGrid({ grid, point }, position, cell, options)) continue;

    const candidate = buildCellCandidate({
      grid,
      point,
      format,
      cell,
      position,
    });
    if (!zoneName || candidate.squareName.includes(zoneName))
      candidates.push({ ...candidate, distanceM: gridDistanceM });
  }
  return selectNearest(candidates, options.reference);
}

/** Resolves figures alone to the 100 km squares nearest the reference. */
export function resolveLocalReference(reading, options) {
  const cell = readCell(reading.groups, "");
  const reference = requireReference(options);
  const referenceGrid = getGridAt(
    reference,
    chooseGridSystem(reading, options, reference),
  );
  const grids =
    referenceGrid.projection === "utm"
      ? listNearbyUtmGrids(referenceGrid.gridSystem, reference)
      : [referenceGrid];

  const placements = grids.flatMap((grid) => {
    const centre = projectToGrid(grid, reference);
    const northings = listRepetitions(
      cell.northing,
      SQUARE_SIZE_M,
      centre.northing,
    );
    return listRepetitions(cell.easting, SQUARE_SIZE_M, centre.easting).flatMap(
      (easting) =>
        northings.map((northing) =>
          createPlacement(grid, { easting, northing }, centre),
        ),
    );
  });

  const candidates = resolvePlacements(
    placements,
    { format: "local", cell, zoneName: reading.zoneName },
    options,
  );
  if (candidates.length === 0)
    throw new QueryError("outside_grid", { part: "nearby" });

  const { mayBePhoneNumber } = reading;
  // A nearer match in the next zone must not hide the one that the open sheet prints.
  const sheetCandidate = candidates.find(
    ({ grid }) => grid.zone === options.sheetZone,
  );
  return candidates.map((candidate) => ({
    ...candidate,
    isAlternative: candidate.isAlternative && candidate !== sheetCandidate,
    mayBePhoneNumber,
  }));
}

/** Resolves MGRS without its zone to the nearest square with those letters. */
export function resolveTruncatedMgrs(reading, options) {
  const { zone, letters, groups } = reading;
  validateMgrsLetters(letters);
  const cell = readCell(groups, letters);
  const reference = requireReference(options);

  const placements = listNearbyUtmGrids(
    chooseGridSystem(reading, options, reference),
    reference,
  ).flatMap((grid) => {
    const origin = findUtmSquareOrigin(grid.zone, letters);
    if (!origin || (zone !== undefined && zone !== grid.zone)) return [];

    const centre = projectToGrid(grid, reference);
    const { easting, northing: cycleNorthing } = locateCell(origin, cell);
    return listRepetitions(cycleNorthing, ROW_CYCLE_M, centre.northing).map(
      (northing) => createPlacement(grid, { easting, northing }, centre),
    );
  });

  const candidates = resolvePlacements(
    placements,
    { format: "mgrs", cell },
    options,
  );
  if (candidates.length === 0)
    throw new QueryError("square_not_in_zone", {
      part: "nearby",
      text: letters,
    });
  // The same letters next occur 2,000 km away, which is no useful alternative.
  return candidates.filter(({ isAlternative }) => !isAlternative);
}
