import { formatDateTime } from "../units/index.js";
import { describeAge, getConnectionLockReason } from "./feed-freshness.js";

// Flood cameras update only every 30 minutes.
const MAX_IMAGE_AGE_MS = 3_600_000;

/** How often an open camera asks for a new image. */
export const CAMERA_REFRESH_INTERVAL_MS = 30_000;

/** Returns the API path of a camera's status. */
export function buildCameraPath(camera) {
  return `/feeds/cameras/${encodeURIComponent(camera.id)}`;
}

/** Returns `{ region, cameras }` for each region, in alphabetical order. */
export function groupCamerasByRegion(cameras) {
  const regions = [...new Set(cameras.map(({ region }) => region))].sort();
  return regions.map((region) => ({
    region,
    cameras: cameras.filter((camera) => camera.region === region),
  }));
}

/** Names the region of some cameras, or counts their regions. */
export function describeCameraRegions(cameras, t) {
  const groups = groupCamerasByRegion(cameras);
  return groups.length === 1
    ? groups[0].region
    : t("cameras.regionCount", { count: groups.length });
}

function describeMissingImage(camera, { body, hasFailed }, context) {
  const { t, nowMs } = context;
  if (!camera.isInService) return t("cameras.outOfService");
  if (hasFailed) return t(`lockReasons.${getConnectionLockReason(context)}`);
  if (!body) return t("status.loading");

  const imageTime = body.takenAt ?? body.status.fetchedAt;
  if (imageTime === null) return t("cameras.noImage");
  const isStopped = nowMs - imageTime > MAX_IMAGE_AGE_MS;
  return isStopped
    ? t("cameras.noImageSince", { time: formatDateTime(imageTime, nowMs) })
    : null;
}

/**
 * Describes a camera's image. One over an hour old is withheld, so that it is not taken for now.
 *
 * @param {{ body?: object, hasFailed: boolean }} result Of the request to `buildCameraPath`.
 * @returns {{ imageUrl: string | null, caption: string, summary: string }}
 */
export function describeCameraImage(camera, result, context) {
  const { t, apiUrl } = context;
  const missingReason = describeMissingImage(camera, result, context);
  if (missingReason)
    return { imageUrl: null, caption: missingReason, summary: missingReason };

  const { takenAt, status } = result.body;
  const age = describeAge(takenAt ?? status.fetchedAt, context);
  const direction =
    camera.direction && t("cameras.looking", { direction: camera.direction });
  return {
    imageUrl: `${apiUrl}${buildCameraPath(camera)}/image?version=${takenAt ?? status.fetchedAt}`,
    caption: t(takenAt ? "cameras.taken" : "cameras.received", { age }),
    summary: [direction, age].filter(Boolean).join(" · "),
  };
}
