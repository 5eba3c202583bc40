import { getMetresPerPoint, measureLengthM } from "@flankline/core/measurement";

/** iOS makes one style span per dash and gap, and freezes on many thousands. */
const MAX_IOS_SPAN_COUNT = 2000;

/** Converts a polyline primitive's `dashPt` to `lineDashPattern`: metres on iOS, pixels on Android. */
export function convertDashPattern(
  { dashPt, coordinates },
  { platform, zoom, pixelRatio },
) {
  if (platform !== "ios")
    return dashPt.map((lengthPt) => lengthPt * pixelRatio);

  const meanSpanPt =
    dashPt.reduce((sum, lengthPt) => sum + lengthPt) / dashPt.length;
  const minMetresPerPoint =
    measureLengthM(coordinates) / (MAX_IOS_SPAN_COUNT * meanSpanPt);
  const metresPerPoint = Math.max(
    getMetresPerPoint(coordinates[0][1], zoom),
    minMetresPerPoint,
  );
  return dashPt.map((lengthPt) => lengthPt * metresPerPoint);
}
