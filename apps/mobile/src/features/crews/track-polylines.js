import { darkColors, lightColors } from "@flankline/core/design";
import {
  getCoordinateBounds,
  intersectsBounds,
} from "@flankline/core/measurement";
import { splitHistoryAtGaps } from "@flankline/core/sync";

const CASING_STROKE = { token: "colorSurface", widthPt: 6.5, zIndex: 0 };
const LINE_STROKE = { token: "colorSuccess", widthPt: 3.5, zIndex: 1 };

/** Splits a position history at its gaps. Every crew's newest segment comes first, then every crew's second newest, and so on. */
export function listTrackSegments({ tracks, intervalMs }) {
  return tracks
    .flatMap(({ userId, points }) =>
      splitHistoryAtGaps(points, intervalMs)
        .filter((segment) => segment.length > 1)
        .map((segment) => segment.map(({ lon, lat }) => [lon, lat]))
        .reverse()
        .map((coordinates, rank) => ({
          key: `${userId}:${rank}`,
          rank,
          coordinates,
          bounds: getCoordinateBounds(coordinates),
        })),
    )
    .sort((first, second) => first.rank - second.rank);
}

/**
 * Draws `segments` as at most `maxPolylineCount` scene polylines. Over budget, it omits the casings,
 * then the segments outside `bounds`, then the last ones, which `omittedCount` counts.
 */
export function buildTrackScene(segments, { bounds, tone, maxPolylineCount }) {
  const colors = tone === "dark" ? darkColors : lightColors;
  const strokes =
    2 * segments.length <= maxPolylineCount
      ? [CASING_STROKE, LINE_STROKE]
      : [LINE_STROKE];

  const isInView = (segment) => intersectsBounds(segment.bounds, bounds);
  const visibleSegments = segments.filter(isInView);
  const drawnSegments = [
    ...visibleSegments,
    ...segments.filter((segment) => !isInView(segment)),
  ].slice(0, maxPolylineCount);

  return {
    omittedCount: Math.max(0, visibleSegments.length - maxPolylineCount),
    polylines: drawnSegments.flatMap(({ key, coordinates }) =>
      strokes.map(({ token, ...stroke }) => ({
        ...stroke,
        key: `${key}:${token}`,
        coordinates,
        colour: colors[token],
        opacity: 1,
      })),
    ),
  };
}
