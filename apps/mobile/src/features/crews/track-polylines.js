import { darkColors, lightColors } from "@flankline/core/design";
import { splitHistoryAtGaps } from "@flankline/core/sync";

// The rest of the map's budget of native children stays with the items.
const MAX_POLYLINE_COUNT = 120;

const CASING_STROKE = { token: "colorSurface", widthPt: 6.5, zIndex: 0 };
const LINE_STROKE = { token: "colorSuccess", widthPt: 3.5, zIndex: 1 };

/** Returns the scene polylines of a position history. Over budget, it omits the casings and then the oldest segments. */
export function buildTrackPolylines({ tracks, intervalMs }, tone) {
  const colors = tone === "dark" ? darkColors : lightColors;
  const segments = tracks
    .flatMap(({ points }) => splitHistoryAtGaps(points, intervalMs))
    .filter((points) => points.length > 1)
    .sort((first, second) => first.at(-1).t - second.at(-1).t)
    .slice(-MAX_POLYLINE_COUNT);
  const strokes =
    2 * segments.length <= MAX_POLYLINE_COUNT
      ? [CASING_STROKE, LINE_STROKE]
      : [LINE_STROKE];

  return segments.flatMap((points, index) => {
    const coordinates = points.map(({ lon, lat }) => [lon, lat]);
    return strokes.map(({ token, ...stroke }) => ({
      ...stroke,
      key: `${index}:${token}`,
      coordinates,
      colour: colors[token],
      opacity: 1,
    }));
  });
}
