import { measureDistanceM } from "../../measurement/index.js";
import { buildPointParts } from "../format/grid-references.js";
import { joinParts } from "../format/parts.js";
import { isOnBritishGrid } from "../grids/british-squares.js";
import { DEFAULT_GRID_SYSTEM, isInGridRegion } from "../grids/grid-systems.js";
import { getPolarSquare, POLAR_BANDS } from "../grids/mgrs-squares.js";
import {
  BRITISH_GRID,
  createPolarGrid,
  createUtmGrid,
  estimateUtmNorthing,
  NZTM_GRID,
  SOUTHERN_FALSE_NORTHING_M,
  SQUARE_SIZE_M,
  unprojectFromGrid,
} from "../grids/projection.js";
import { isOnNztmGrid } from "../grids/topo50-sheets.js";
import {
  BAND_LETTERS,
  getBandLatitudes,
  isUtmEasting,
  isValidZone,
  MAX_UTM_LATITUDE,
  MIN_UTM_LATITUDE,
} from "../grids/utm-zones.js";
import { REGIONAL_DISTANCE_M } from "../parsers/readings.js";
import {
  chooseGridSystem,
  isInOwnZone,
  listNearbyUtmGrids,
  requireReference,
  selectNearest,
} from "./nearest.js";
import { QueryError } from "./query-error.js";

// The latitude of one northing varies by this much across a zone.
const BAND_TOLERANCE_DEG = 0.05;

function buildPointCandidate(grid, point) {
  const position = unprojectFromGrid(grid, point);
  return {
    ...position,
    format: "utm",
    text: joinParts(buildPointParts({ grid, point, lat: position.lat })),
    grid,
    point,
  };
}

function isBetweenLatitudes({ lat }, { south, north }) {
  return lat >= south - BAND_TOLERANCE_DEG && lat <= north + BAND_TOLERANCE_DEG;
}

function validateUtmPoint({ easting, northing }) {
  if (!isUtmEasting(easting))
    throw new QueryError("outside_grid", {
      part: "easting",
      text: String(easting),
    });
  if (northing > SOUTHERN_FALSE_NORTHING_M)
    throw new QueryError("outside_grid", {
      part: "northing",
      text: String(northing),
    });
}

/** Returns the WGS 84 reading of the point in each hemisphere that the text allows. */
function listHemisphereCandidates({ zone, zoneLetter, hasSouthMark }, point) {
  const [north, south] = [false, true].map((isSouth) =>
    buildPointCandidate(
      createUtmGrid(DEFAULT_GRID_SYSTEM, zone, isSouth),
      point,
    ),
  );
  if (zoneLetter === "SOUTH") return [south];
  if (zoneLetter === "NORTH" || zoneLetter === "N") return [north];
  if (!zoneLetter || zoneLetter === "S") {
    const isOutsideBandS =
      zoneLetter === "S" && !isBetweenLatitudes(north, getBandLatitudes("S"));
    return hasSouthMark || isOutsideBandS ? [south] : [north, south];
  }

  if ("IO".includes(zoneLetter))
    throw new QueryError("invalid_letter", {
      part: "square",
      text: zoneLetter,
    });
  const candidate = zoneLetter < "N" ? south : north;
  if (
    !BAND_LETTERS.includes(zoneLetter) ||
    !isBetweenLatitudes(candidate, getBandLatitudes(zoneLetter))
  ) {
    throw new QueryError("band_mismatch", {
      part: "northing",
      text: zoneLetter,
    });
  }
  return [candidate];
}

/** The hemisphere is decided by a named grid, then a reference within 1,000 km, then the chosen grid. */
function narrowHemispheres(
  candidates,
  { gridName },
  { gridSystem, reference },
) {
  const tests = [
    (candidate) => gridName && isInGridRegion(gridName.gridSystem, candidate),
    (candidate) =>
      reference &&
      measureDistanceM(reference, candidate) <= REGIONAL_DISTANCE_M,
    (candidate) => gridSystem && isInGridRegion(gridSystem, candidate),
  ];
  return (
    tests
      .map((isLikely) => candidates.filter(isLikely))
      .find(({ length }) => length === 1) ?? candidates
  );
}

function resolveInZone(reading, point, gridSystem, options) {
  const { zone, zoneLetter } = reading;
  if (!isValidZone(zone, zoneLetter))
    throw new QueryError("invalid_zone", {
      text: `${zone}${zoneLetter?.[0] ?? ""}`,
      zone,
    });
  validateUtmPoint(point);

  const candidates = listHemisphereCandidates(reading, point).filter(
    (candidate) =>
      isBetweenLatitudes(candidate, {
        south: MIN_UTM_LATITUDE,
        north: MAX_UTM_LATITUDE,
      }),
  );
  if (candidates.length === 0)
    throw new QueryError("outside_grid", {
      part: "northing",
      text: String(point.northing),
    });

  return narrowHemispheres(candidates, reading, options).map((candidate) => {
    // The region is tested after the datum shift, as the formatter tests it.
    const { isSouth } = candidate.grid;
    const position = unprojectFromGrid(
      createUtmGrid(gridSystem, zone, isSouth),
      point,
    );
    return buildPointCandidate(
      createUtmGrid(
        chooseGridSystem(reading, options, position),
        zone,
        isSouth,
      ),
      point,
    );
  });
}

/** Rules out most unrelated numbers in a message before the cost of unprojecting them. */
function isNorthingInRange(grid, { northing }, reference) {
  const differenceM = northing - estimateUtmNorthing(grid, reference.lat);
  return Math.abs(differenceM) <= REGIONAL_DISTANCE_M + SQUARE_SIZE_M;
}

function resolveInNearestZone(reading, point, options) {
  validateUtmPoint(point);
  const reference = requireReference(options);

  const candidates = listNearbyUtmGrids(
    chooseGridSystem(reading, options, reference),
    reference,
  )
    .flatMap((grid) => [grid, { ...grid, isSouth: !grid.isSouth }])
    .filter((grid) => isNorthingInRange(grid, point, reference))
    .map((grid) => buildPointCandidate(grid, point))
    .filter((candidate) => isInOwnZone(candidate.grid, candidate, 1, options))
    // Further away, a dropped digit is likelier than the position, and the zone is a guess.
    .filter(
      (candidate) =>
        measureDistanceM(reference, candidate) <= REGIONAL_DISTANCE_M,
    );

  if (candidates.length === 0)
    throw new QueryError("outside_grid", { part: "nearby" });
  return selectNearest(candidates, reference);
}

/** Returns the point with NZTM's axes in order. Labels fix the order; otherwise the ranges do. */
function orderNztmAxes(point, { isLabelled }) {
  return isLabelled || point.easting < point.northing
    ? point
    : { easting: point.northing, northing: point.easting };
}

/** Recognises national figures that cannot be UTM near the reference, when no grid is chosen. */
function inferGridSystem(reading, point, { reference }) {
  const isNearNewZealand = !reference || isInGridRegion("nztm", reference);
  if (isNearNewZealand && isOnNztmGrid(orderNztmAxes(point, reading)))
    return "nztm";
  if (reference && isInGridRegion("bng", reference) && isOnBritishGrid(point))
    return "bng";
  return DEFAULT_GRID_SYSTEM;
}

function resolveOnNationalGrid(grid, point, isOnGrid) {
  if (!isOnGrid(point))
    throw new QueryError("outside_grid", {
      part: "national",
      gridSystem: grid.gridSystem,
    });
  return [buildPointCandidate(grid, point)];
}

/** Resolves a full easting and northing, with or without a zone. */
export function resolveEastingNorthing(reading, options) {
  const point = { easting: reading.easting, northing: reading.northing };
  const chosenSystem =
    reading.gridName?.gridSystem ?? options.gridSystem ?? DEFAULT_GRID_SYSTEM;
  if (reading.zone !== undefined)
    return resolveInZone(reading, point, chosenSystem, options);

  const canInfer = !reading.gridName && chosenSystem === DEFAULT_GRID_SYSTEM;
  const gridSystem = canInfer
    ? inferGridSystem(reading, point, options)
    : chosenSystem;
  if (gridSystem === "nztm")
    return resolveOnNationalGrid(
      NZTM_GRID,
      orderNztmAxes(point, reading),
      isOnNztmGrid,
    );
  if (gridSystem === "bng")
    return resolveOnNationalGrid(BRITISH_GRID, point, isOnBritishGrid);
  return resolveInNearestZone(reading, point, options);
}

/** Resolves a polar band with its Universal Polar Stereographic easting and northing. */
export function resolvePolarPoint({ band, easting, northing }) {
  const { isSouth } = POLAR_BANDS[band];
  const grid = createPolarGrid(isSouth);
  const point = { easting, northing };

  const cap = isSouth
    ? { south: -90, north: MIN_UTM_LATITUDE }
    : { south: MAX_UTM_LATITUDE, north: 90 };
  if (
    !isBetweenLatitudes(unprojectFromGrid(grid, point), cap) ||
    getPolarSquare(isSouth, point).band !== band
  ) {
    throw new QueryError("band_mismatch", { part: "northing", text: band });
  }
  return [buildPointCandidate(grid, point)];
}
