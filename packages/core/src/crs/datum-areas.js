import { containsPosition, getLongitudeSpan } from "../measurement/bounds.js";
import { CrsError } from "./crs-error.js";
import { findDatumByName } from "./datums.js";

const METRES_PER_DEGREE = 111_200;

/** A survey continues across a border and to the islands in sight of its coast. */
const MAX_ADJACENT_GAP_M = 100_000;

/** No survey extends this far beyond its published area, so the datum's name is wrong. */
const MAX_OUTLYING_GAP_M = 1_000_000;

const hasSameTranslation = (first, second) =>
  [0, 1, 2].every((axis) => first[axis] === second[axis]);

/** Producers write one region's shift wherever the map is, so only a custom shift has no regions. */
function listRegions({ datumName, datumShift }) {
  const regions = findDatumByName(datumName)?.regionalShifts ?? [];
  const isPublishedShift = regions.some(({ shift }) =>
    hasSameTranslation(shift, datumShift),
  );
  return isPublishedShift ? regions : [];
}

/** Returns the approximate distance between two bounds, which is 0 if they overlap. */
function measureGapM(areaBounds, [west, south, east, north]) {
  const [areaWest, areaSouth, areaEast, areaNorth] = areaBounds;
  const eastwardGapDeg =
    getLongitudeSpan(west, areaWest) - getLongitudeSpan(west, east);
  const westwardGapDeg =
    getLongitudeSpan(areaWest, west) - getLongitudeSpan(areaWest, areaEast);
  const lonGapDeg = Math.max(0, Math.min(eastwardGapDeg, westwardGapDeg));
  const latGapDeg = Math.max(0, areaSouth - north, south - areaNorth);

  const lonScale = Math.cos((((south + north) / 2) * Math.PI) / 180);
  return Math.hypot(lonGapDeg * lonScale, latGapDeg) * METRES_PER_DEGREE;
}

function findRegion(regions, [lon, lat]) {
  const coveringRegion = regions.find(({ bounds }) =>
    containsPosition(bounds, { lat, lon }),
  );
  if (coveringRegion) return coveringRegion;

  const gapsM = regions.map(({ bounds }) =>
    measureGapM(bounds, [lon, lat, lon, lat]),
  );
  return regions[gapsM.indexOf(Math.min(...gapsM))];
}

/** Returns `crs` with its datum's published shift for the region at or nearest to a `[lon, lat]`. */
export function applyRegionalShift(crs, lonLat) {
  const region = findRegion(listRegions(crs), lonLat);
  return region ? { ...crs, datumShift: region.shift } : crs;
}

/**
 * Tells whether the shift of `crs` holds within `bounds`. An "outlying" place, such as an ocean
 * island, may have been surveyed from its own origin.
 *
 * @returns {"covered" | "outlying" | "unrelated"}
 */
export function classifyDatumCoverage(crs, bounds) {
  const gapsM = listRegions(crs).map((region) =>
    measureGapM(region.bounds, bounds),
  );
  const gapM = gapsM.length > 0 ? Math.min(...gapsM) : 0;

  if (gapM > MAX_OUTLYING_GAP_M) return "unrelated";
  return gapM > MAX_ADJACENT_GAP_M ? "outlying" : "covered";
}

/** @throws {CrsError} If nothing within `bounds` can be on the datum of `crs`. */
export function validateDatumCoverage(crs, bounds) {
  if (classifyDatumCoverage(crs, bounds) === "unrelated")
    throw new CrsError("datum_outside_area", crs.datumName);
}
