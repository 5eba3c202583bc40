import { measureDistanceM, wrapLongitude } from "../measurement/index.js";
import {
  isLongGap,
  isUsableFix,
  shouldRecordPoint,
} from "./recording-rules.js";

/**
 * @typedef {{ lat: number, lon: number, alt: number | null, t: number, acc: number }} TrackPoint
 *
 * @typedef {object} LineFields
 * @property {number} pointIndex
 * @property {number} segmentIndex
 * @property {number} smoothedLat The moving average at this point, through which the line is drawn.
 * @property {number} smoothedLon
 * @property {boolean} isVertex
 * @typedef {TrackPoint & LineFields} RecordedPoint
 *
 * @typedef {object} TrackSummary All that is needed to extend a track. Its size is constant.
 * @property {number} pointCount
 * @property {number} segmentCount
 * @property {number} movingSegmentCount The segments that have a length.
 * @property {number} lengthM
 * @property {object | null} openSegment Null before the first point and after a pause.
 */

// Points are kept as received, but length is measured only between vertices. A point becomes a
// vertex when a moving average of the fixes has travelled further than GPS error explains.
const AVERAGE_WEIGHT = 0.3;
const MAX_LAG_ACCURACY_FACTOR = 2;
const MIN_MOVEMENT_M = 10;
const MOVING_ACCURACY_FACTOR = 3;
const STATIONARY_ACCURACY_FACTOR = 6;
const MAX_STATIONARY_SPEED_MPS = 0.3;

/** @type {TrackSummary} */
export const EMPTY_TRACK_SUMMARY = {
  pointCount: 0,
  segmentCount: 0,
  movingSegmentCount: 0,
  lengthM: 0,
  openSegment: null,
};

/** The lag behind the fix is limited, or the average would cut a vehicle's corners. */
function updateAverage(average, fix) {
  const maxLagM = Math.max(1, MAX_LAG_ACCURACY_FACTOR * fix.acc);
  const weight = Math.max(
    AVERAGE_WEIGHT,
    1 - maxLagM / measureDistanceM(average, fix),
  );
  return {
    lat: average.lat + weight * (fix.lat - average.lat),
    lon: wrapLongitude(
      average.lon + weight * wrapLongitude(fix.lon - average.lon),
    ),
    acc: average.acc + weight * (fix.acc - average.acc),
  };
}

/** Android reports a speed of 0 when it has none, so a low speed only raises the threshold. */
function getMovementThresholdM(average, fix) {
  const isStationary =
    Number.isFinite(fix.speed) && fix.speed <= MAX_STATIONARY_SPEED_MPS;
  const factor = isStationary
    ? STATIONARY_ACCURACY_FACTOR
    : MOVING_ACCURACY_FACTOR;
  return Math.max(MIN_MOVEMENT_M, factor * average.acc);
}

function startSegment(summary, fix) {
  const openSegment = {
    lastFix: fix,
    lastPoint: fix,
    average: fix,
    vertex: fix,
    lengthAtVertexM: summary.lengthM,
    hasMoved: false,
  };
  return {
    ...summary,
    pointCount: summary.pointCount + 1,
    segmentCount: summary.segmentCount + 1,
    openSegment,
  };
}

function smoothSegment(summary, fix) {
  const average = updateAverage(summary.openSegment.average, fix);
  return {
    ...summary,
    openSegment: { ...summary.openSegment, lastFix: fix, average },
  };
}

function extendSegment(summary, fix) {
  const pointCount = summary.pointCount + 1;
  const segment = { ...summary.openSegment, lastPoint: fix };
  const distanceFromVertexM = measureDistanceM(segment.vertex, segment.average);
  const lengthM = segment.lengthAtVertexM + distanceFromVertexM;

  if (distanceFromVertexM < getMovementThresholdM(segment.average, fix)) {
    return {
      ...summary,
      pointCount,
      lengthM: segment.hasMoved ? lengthM : summary.lengthM,
      openSegment: segment,
    };
  }

  const openSegment = {
    ...segment,
    vertex: segment.average,
    lengthAtVertexM: lengthM,
    hasMoved: true,
  };
  const movingSegmentCount =
    summary.movingSegmentCount + (segment.hasMoved ? 0 : 1);
  return { ...summary, pointCount, movingSegmentCount, lengthM, openSegment };
}

function buildRecordedPoint({ pointCount, segmentCount, openSegment }) {
  const { lat, lon, alt, t, acc } = openSegment.lastPoint;
  return {
    lat,
    lon,
    alt: alt ?? null,
    t,
    acc,
    pointIndex: pointCount - 1,
    segmentIndex: segmentCount - 1,
    smoothedLat: openSegment.average.lat,
    smoothedLon: openSegment.average.lon,
    isVertex: openSegment.vertex === openSegment.average,
  };
}

/**
 * Applies the recording rules to new fixes. The cost does not depend on the length of the track.
 *
 * @param {TrackSummary} initialSummary
 * @param {(TrackPoint & { speed?: number | null })[]} fixes Oldest first.
 * @returns {{ summary: TrackSummary, points: RecordedPoint[] }} `points` are the fixes to keep.
 */
export function appendFixes(initialSummary, fixes) {
  let summary = initialSummary;
  const points = [];

  for (const fix of fixes) {
    const previousPoint = summary.openSegment?.lastPoint;
    if (!isUsableFix(fix, previousPoint)) continue;

    if (!previousPoint || isLongGap(fix, previousPoint)) {
      summary = startSegment(summary, fix);
    } else {
      summary = smoothSegment(summary, fix);
      if (!shouldRecordPoint(fix, previousPoint)) continue;
      summary = extendSegment(summary, fix);
    }

    points.push(buildRecordedPoint(summary));
  }
  return { summary, points };
}

/**
 * Ends the open segment at its latest fix, so that the distance covered during a pause is not counted.
 *
 * @returns {{ summary: TrackSummary, points: RecordedPoint[] }} `points` holds that fix unless it was already kept.
 */
export function closeSegment(summary) {
  const { lastFix, lastPoint } = summary.openSegment ?? {};
  if (lastFix?.t === lastPoint?.t)
    return { summary: { ...summary, openSegment: null }, points: [] };

  const extended = extendSegment(
    { ...summary, openSegment: { ...summary.openSegment, average: lastFix } },
    lastFix,
  );
  return {
    summary: { ...extended, openSegment: null },
    points: [buildRecordedPoint(extended)],
  };
}
