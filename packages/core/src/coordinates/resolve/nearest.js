import { measureDistanceM, wrapLongitude } from "../../measurement/index.js";
import {
  DEFAULT_GRID_SYSTEM,
  getApplicableGridSystem,
  getGridSystem,
  isNearGridRegion,
} from "../grids/grid-systems.js";
import { createUtmGrid } from "../grids/projection.js";
import {
  getZoneAndBand,
  isPolarPosition,
  offsetZone,
} from "../grids/utm-zones.js";
import { QueryError } from "./query-error.js";

const AMBIGUITY_RATIO = 1.5;
// Distances on a grid and on the sphere differ by under 1%.
const GRID_DISTANCE_MARGIN = 1.02;
const MIN_LISTED_COUNT = 3;
const METRES_PER_DEGREE = 111_320;
const SVALBARD_SOUTH_LATITUDE = 71;

// An older datum's zone boundaries are displaced with the rest of its grid.
const LEGACY_BOUNDARY_SHIFT_M = 150;

/** Returns `options.reference`, which a truncated position cannot be resolved without. */
export function requireReference({ reference }) {
  if (!reference) throw new QueryError("reference_required");
  return reference;
}

/** Returns the grid system for `reading` at `position`. One that the text names must apply there. */
export function chooseGridSystem(
  { gridName },
  { gridSystem = DEFAULT_GRID_SYSTEM },
  position,
) {
  if (!gridName) return getApplicableGridSystem(gridSystem, position);
  if (isNearGridRegion(gridName.gridSystem, position))
    return gridName.gridSystem;
  throw new QueryError("outside_grid", { part: "region", text: gridName.text });
}

/** Returns the UTM grids of the zone of `reference` and of its neighbours. */
export function listNearbyUtmGrids(gridSystem, reference) {
  if (isPolarPosition(reference)) return [];

  // Around Svalbard every second zone is unused.
  const offsets =
    reference.lat > SVALBARD_SOUTH_LATITUDE ? [0, -1, 1, -2, 2] : [0, -1, 1];
  const { zone } = getZoneAndBand(reference);
  return offsets.map((offset) =>
    createUtmGrid(gridSystem, offsetZone(zone, offset), reference.lat < 0),
  );
}

/** Tests whether any part of the cell of side `precisionM` at `position` is in the zone of `grid`. */
export function isInOwnZone(grid, position, precisionM, { sheetZone }) {
  if (!Number.isFinite(position.lat) || isPolarPosition(position)) return false;
  if (grid.zone === sheetZone) return true;

  const marginM =
    precisionM / 2 +
    (getGridSystem(grid.gridSystem).isLegacy ? LEGACY_BOUNDARY_SHIFT_M : 0);
  const marginDeg =
    marginM / (METRES_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180));
  return [0, -marginDeg, marginDeg].some(
    (offsetDeg) =>
      getZoneAndBand({
        lat: position.lat,
        lon: wrapLongitude(position.lon + offsetDeg),
      }).zone === grid.zone,
  );
}

/** Tests whether a place at about `distanceM` could be selected after the `nearerCandidates`. */
export function isWorthListing(
  distanceM,
  nearerCandidates,
  { needsAlternatives },
) {
  return (
    nearerCandidates.length < (needsAlternatives ? MIN_LISTED_COUNT : 1) ||
    distanceM <=
      nearerCandidates[0].distanceM * AMBIGUITY_RATIO * GRID_DISTANCE_MARGIN
  );
}

/**
 * Keeps the nearest of the places that a truncated position can mean, and any nearly as near.
 * The next nearest follow with `isAlternative`, so that the user can see what was passed over.
 */
export function selectNearest(candidates, reference) {
  const sortedCandidates = candidates
    .map((candidate) => ({
      ...candidate,
      distanceM: measureDistanceM(reference, candidate),
      usesReference: true,
    }))
    .sort((first, second) => first.distanceM - second.distanceM);

  return sortedCandidates.flatMap((candidate, index) => {
    if (candidate.distanceM <= sortedCandidates[0].distanceM * AMBIGUITY_RATIO)
      return [candidate];
    return index < MIN_LISTED_COUNT
      ? [{ ...candidate, isAlternative: true }]
      : [];
  });
}
