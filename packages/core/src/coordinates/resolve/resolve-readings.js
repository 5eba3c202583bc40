import {
  computeDestination,
  measureDistanceM,
} from "../../measurement/index.js";
import { LOCAL_DISTANCE_M } from "../parsers/readings.js";
import { resolveAngles, resolveLink } from "./angles.js";
import {
  resolveEastingNorthing,
  resolvePolarPoint,
} from "./eastings-northings.js";
import { applyNamedDatum, resolveOnOtherDatum } from "./named-datums.js";
import {
  resolveBritishSquare,
  resolveMgrs,
  resolvePolarMgrs,
  resolveTopo50,
} from "./named-squares.js";
import { resolvePlusCode } from "./plus-codes.js";
import { QueryError } from "./query-error.js";
import {
  resolveLocalReference,
  resolveTruncatedMgrs,
} from "./truncated-references.js";

const GRID_RESOLVERS = {
  mgrs: resolveMgrs,
  "polar-mgrs": resolvePolarMgrs,
  "truncated-mgrs": resolveTruncatedMgrs,
  british: resolveBritishSquare,
  topo50: resolveTopo50,
  local: resolveLocalReference,
  "easting-northing": resolveEastingNorthing,
  ups: resolvePolarPoint,
};
const WGS84_RESOLVERS = {
  angles: resolveAngles,
  link: resolveLink,
  "plus-code": resolvePlusCode,
};

const CHOSEN_GRID_KINDS = ["local", "truncated-mgrs", "easting-northing"];

/** Resolving stops after this many positions, which bounds the time for a pasted list. */
const MAX_POSITION_COUNT = 6;

// These mean that part of a message could not be used, not that a position in it is mistyped.
const MINOR_REASONS = ["link_without_coordinates", "reference_required"];

// A shared position is often given twice, in two formats with different rounding.
const DUPLICATE_DISTANCE_M = 3;

function resolveReading(reading, options) {
  const { kind, gridName } = reading;
  if (kind === "invalid")
    throw new QueryError(reading.reason, { text: reading.faultText });
  if (reading.hasUnclearEnd) throw new QueryError("unclear_figures");

  if (kind in WGS84_RESOLVERS)
    return applyNamedDatum(WGS84_RESOLVERS[kind](reading, options), reading);
  if (gridName?.gridSystem === null)
    return resolveOnOtherDatum(reading, options, GRID_RESOLVERS[kind]);

  const usesChosenGrid = !gridName && CHOSEN_GRID_KINDS.includes(kind);
  return GRID_RESOLVERS[kind](reading, options).map((candidate) => ({
    ...candidate,
    usesChosenGrid,
  }));
}

/** Returns the place at a reading's `offset` from `candidate`. It is a point, on no grid. */
function applyOffset(candidate, offset) {
  if (!offset) return candidate;

  const { isAlternative, usesReference, usesChosenGrid } = candidate;
  return {
    ...computeDestination(candidate, offset.distanceM, offset.bearingDeg),
    format: "offset",
    text: `${offset.text} ${candidate.text}`,
    isAlternative,
    usesReference,
    usesChosenGrid,
  };
}

/** Returns `{ candidates }`, with an `error` if the reading is invalid. */
function attemptReading(reading, options) {
  const { reference } = options;
  const addDistance = (candidate) =>
    reference
      ? { ...candidate, distanceM: measureDistanceM(reference, candidate) }
      : candidate;

  try {
    const candidates = resolveReading(reading, options).map((candidate) =>
      addDistance(applyOffset(candidate, reading.offset)),
    );
    return { candidates };
  } catch (error) {
    if (!(error instanceof QueryError)) throw error;

    const { reason, fault } = error;
    // A suggestion replaces the whole query, so it must keep the datum.
    if (fault.suggestion && reading.gridName)
      fault.suggestion = `${reading.gridName.text} ${fault.suggestion}`;
    return { candidates: [], error: { reason, fault } };
  }
}

function hasCandidateWithin({ candidates }, maxDistanceM) {
  return candidates.some(
    ({ distanceM = Infinity }) => distanceM <= maxDistanceM,
  );
}

function attemptTentativeReading(reading, options) {
  const resolution = attemptReading(reading, options);
  if (hasCandidateWithin(resolution, reading.maxDistanceM)) return resolution;

  // Faulty figures after the letters of a nearby square are a mistyped reference, not a word.
  const isMistyped =
    resolution.error &&
    reading.groups?.length === 2 &&
    hasCandidateWithin(
      attemptReading({ ...reading, groups: [], hasUnclearEnd: false }, options),
      LOCAL_DISTANCE_M,
    );
  return isMistyped ? resolution : { candidates: [] };
}

function removeDuplicates(candidates) {
  return candidates.filter((candidate, index) =>
    candidates
      .slice(0, index)
      .every(
        (earlier) =>
          measureDistanceM(earlier, candidate) > DUPLICATE_DISTANCE_M,
      ),
  );
}

/** Returns the result for a query that gives no position. */
export function buildInvalidResult({ reason, fault = {} }) {
  return { status: "invalid", candidates: [], alternatives: [], reason, fault };
}

/** Resolves the `Reading`s of one query to its result. */
export function resolveReadings(readings, options) {
  const resolvedPositions = [];
  let minorError;
  let hasMorePositions = false;

  for (const reading of readings) {
    const attempt =
      reading.maxDistanceM === undefined
        ? attemptReading
        : attemptTentativeReading;
    const { candidates, error } = attempt(reading, {
      ...options,
      needsAlternatives: resolvedPositions.length === 0,
    });

    // One mistyped position fails the whole message: the valid one beside it may be the wrong place.
    if (error && !reading.isErrorMinor && !MINOR_REASONS.includes(error.reason))
      return buildInvalidResult(error);
    minorError ??= error;
    if (candidates.length === 0) continue;

    hasMorePositions = resolvedPositions.length === MAX_POSITION_COUNT;
    if (hasMorePositions) break;
    resolvedPositions.push(candidates);
  }
  if (resolvedPositions.length === 0)
    return buildInvalidResult(minorError ?? { reason: "no_coordinate" });

  const candidates = removeDuplicates(
    resolvedPositions.flat().filter(({ isAlternative }) => !isAlternative),
  );
  if (options.reference)
    candidates.sort((first, second) => first.distanceM - second.distanceM);

  return {
    status: candidates.length === 1 && !hasMorePositions ? "ok" : "ambiguous",
    candidates,
    alternatives:
      resolvedPositions.length === 1
        ? resolvedPositions[0].filter(({ isAlternative }) => isAlternative)
        : [],
    positionCount: resolvedPositions.length,
    hasMorePositions,
  };
}
