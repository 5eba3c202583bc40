import { measureDistanceM } from "../measurement/index.js";
import {
  getMovementThresholdM,
  startFilter,
  updateFilter,
} from "./position-filter.js";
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
 * @property {number} smoothedLat The filtered position, through which the line is drawn.
 * @property {number} smoothedLon
 * @property {boolean} isVertex Whether it is further from the last vertex than GPS error explains.
 * @typedef {TrackPoint & LineFields} RecordedPoint
 *
 * @typedef {object} TrackSummary All that is needed to extend a track. Its size is constant.
 * @property {number} pointCount
 * @property {number} segmentCount
 * @property {number} movingSegmentCount The segments that have a length.
 * @property {number} lengthM Along each segment's vertices, to its last point.
 * @property {object | null} openSegment Null before the first point and after a pause.
 */

/** A segment's first fix is often its worst, and the better ones that follow are not movement. */
const VERTEX_ACCURACY_FACTOR = 2;

/** @type {TrackSummary} */
export const EMPTY_TRACK_SUMMARY = {
  pointCount: 0,
  segmentCount: 0,
  movingSegmentCount: 0,
  lengthM: 0,
  openSegment: null,
};

function startSegment(summary, fix) {
  const openSegment = {
    filter: startFilter(fix),
    lastPoint: fix,
    isLastPointVertex: true,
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

function filterFix(summary, fix) {
  const filter = updateFilter(summary.openSegment.filter, fix);
  return { ...summary, openSegment: { ...summary.openSegment, filter } };
}

function recordLastFix(summary) {
  const { filter, vertex, lengthAtVertexM, hasMoved } = summary.openSegment;
  const distanceFromVertexM = measureDistanceM(vertex, filter.position);
  const thresholdM = Math.max(
    getMovementThresholdM(filter),
    VERTEX_ACCURACY_FACTOR * vertex.acc,
  );
  const pointCount = summary.pointCount + 1;
  const lengthM = lengthAtVertexM + distanceFromVertexM;
  const segment = {
    ...summary.openSegment,
    lastPoint: filter.lastFix,
    isLastPointVertex: distanceFromVertexM >= thresholdM,
  };

  if (!segment.isLastPointVertex) {
    return {
      ...summary,
      pointCount,
      lengthM: hasMoved ? lengthM : summary.lengthM,
      openSegment: segment,
    };
  }

  const openSegment = {
    ...segment,
    vertex: filter.position,
    lengthAtVertexM: lengthM,
    hasMoved: true,
  };
  const movingSegmentCount = summary.movingSegmentCount + (hasMoved ? 0 : 1);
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
    smoothedLat: openSegment.filter.position.lat,
    smoothedLon: openSegment.filter.position.lon,
    isVertex: openSegment.isLastPointVertex,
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
      summary = filterFix(summary, fix);
      if (!shouldRecordPoint(fix, previousPoint)) continue;
      summary = recordLastFix(summary);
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
  const { filter, lastPoint } = summary.openSegment ?? {};
  if (filter?.lastFix.t === lastPoint?.t)
    return { summary: { ...summary, openSegment: null }, points: [] };

  const extended = recordLastFix(summary);
  return {
    summary: { ...extended, openSegment: null },
    points: [buildRecordedPoint(extended)],
  };
}
