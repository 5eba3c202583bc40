import { measureDistanceM } from "../../measurement/index.js";
import { formatCoordinate } from "../format/format-coordinate.js";
import { EAST_OR_WEST, getAngleAxes, getAngleAxis } from "../parsers/angle.js";
import { REGIONAL_DISTANCE_M } from "../parsers/readings.js";
import { QueryError } from "./query-error.js";

const FORMATS_BY_NUMBER_COUNT = { 1: "dd", 2: "ddm", 3: "dms" };

const isInRange = ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

function validateRange({ lat, lon }) {
  const formatDegrees = (angleDeg) => String(Number(angleDeg.toFixed(5)));
  if (Math.abs(lat) > 90)
    throw new QueryError("latitude_out_of_range", { text: formatDegrees(lat) });
  if (Math.abs(lon) > 180)
    throw new QueryError("longitude_out_of_range", {
      text: formatDegrees(lon),
    });
}

function validateAxes(angles) {
  const [firstAxis, secondAxis] = angles.map(getAngleAxis);
  if (firstAxis && firstAxis === secondAxis)
    throw new QueryError("hemisphere_conflict", { part: firstAxis });

  for (const angle of angles) {
    const { hemisphereAxis, labelAxis } = getAngleAxes(angle);
    if (hemisphereAxis && labelAxis && hemisphereAxis !== labelAxis) {
      throw new QueryError("hemisphere_conflict", {
        part: "label",
        text: angle.hemisphere,
      });
    }
    if (angle.minus === "certain" && ["N", "E"].includes(angle.hemisphere)) {
      throw new QueryError("hemisphere_conflict", {
        part: "sign",
        text: angle.hemisphere,
      });
    }
  }
}

function getMagnitudeDeg({ numbers }) {
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  if (minutes >= 60)
    throw new QueryError("minutes_out_of_range", { text: numbers[1] });
  // In "33 39 042" the three digits are decimals of a minute.
  if (seconds >= 60 || /^\d{3}$/.test(numbers[2]))
    throw new QueryError("seconds_out_of_range", { text: numbers[2] });
  return degrees + minutes / 60 + seconds / 3600;
}

/** Lists the values that an angle has as written: two if its letter or hyphen has two meanings. */
function listWrittenValues(angle) {
  const magnitudeDeg = getMagnitudeDeg(angle);
  if (angle.hemisphere === EAST_OR_WEST)
    return angle.minus ? [-magnitudeDeg] : [-magnitudeDeg, magnitudeDeg];
  if (angle.hemisphere)
    return ["S", "W"].includes(angle.hemisphere)
      ? [-magnitudeDeg]
      : [magnitudeDeg];
  if (angle.minus === "possible") return [-magnitudeDeg, magnitudeDeg];
  return angle.minus ? [-magnitudeDeg] : [magnitudeDeg];
}

/** Lists the values that an angle has if its minus sign may have been left out. */
function listIntendedValues(angle) {
  return listWrittenValues({ ...angle, minus: angle.minus ?? "possible" });
}

function listPositions([latAngle, lonAngle], listValues) {
  return listValues(latAngle).flatMap((lat) =>
    listValues(lonAngle).map((lon) => ({ lat, lon })),
  );
}

/** Returns the angles as latitude and longitude. */
function orderAngles([first, second]) {
  if (getAngleAxis(first) === "lon" || getAngleAxis(second) === "lat")
    return [second, first];
  if (getAngleAxis(first) || getAngleAxis(second)) return [first, second];

  const [firstDeg, secondDeg] = [first, second].map(getMagnitudeDeg);
  const isOnlySwapInRange =
    firstDeg > 90 && isInRange({ lat: secondDeg, lon: firstDeg });
  return isOnlySwapInRange ? [second, first] : [first, second];
}

/** For a pair far from `reference`, finds a near one with an omitted minus sign or swapped axes. */
function findNearbyCorrection(orderedAngles, writtenPositions, reference) {
  const measureFromReference = (position) =>
    measureDistanceM(reference, position);
  const isNear = (position) =>
    measureFromReference(position) <= REGIONAL_DISTANCE_M;
  if (!reference || writtenPositions.some(isNear)) return undefined;

  const canSwap = !orderedAngles.some(getAngleAxis);
  const orders = canSwap
    ? [orderedAngles, [...orderedAngles].reverse()]
    : [orderedAngles];
  return orders
    .flatMap((order) => listPositions(order, listIntendedValues))
    .filter((position) => isInRange(position) && isNear(position))
    .sort(
      (first, second) =>
        measureFromReference(first) - measureFromReference(second),
    )[0];
}

/** Resolves a latitude and longitude. A likely correction is offered beside it, never in its place. */
export function resolveAngles({ angles }, { reference }) {
  validateAxes(angles);
  const orderedAngles = orderAngles(angles);
  const writtenPositions = listPositions(orderedAngles, listWrittenValues);
  writtenPositions.forEach(validateRange);

  const format =
    FORMATS_BY_NUMBER_COUNT[
      Math.max(...angles.map(({ numbers }) => numbers.length))
    ];
  const buildCandidate = (position) => ({
    ...position,
    format,
    text: formatCoordinate(position, format),
  });
  const candidates = writtenPositions.map(buildCandidate);

  const correction = findNearbyCorrection(
    orderedAngles,
    writtenPositions,
    reference,
  );
  return correction
    ? [{ ...buildCandidate(correction), isCorrection: true }, ...candidates]
    : candidates;
}

/** Resolves a link's decimal degrees, which are never reordered. */
export function resolveLink({ lat, lon, isViewport }) {
  validateRange({ lat, lon });
  return [
    {
      lat,
      lon,
      format: isViewport ? "link-viewport" : "link",
      text: formatCoordinate({ lat, lon }, "dd"),
    },
  ];
}
