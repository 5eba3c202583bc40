import { detectImageType } from "../../tiles/tile-image.js";
import { readTimestamp } from "../upstream/record-fields.js";
import { createUpstreamClient } from "../upstream/upstream-client.js";

const REFRESH_INTERVAL_MS = 30_000;
const TIMEOUT_MS = 10_000;
const MAX_IMAGE_BYTES = 5_000_000;

/**
 * Returns a function that gives the cache entry of a camera's image. The address comes from the
 * provider's list, and must be on one of that provider's configured `imageOrigins`.
 */
export function createCameraImageReader({ feedCache, layerConfig }) {
  const client = createUpstreamClient({
    userAgent: layerConfig.userAgent,
    redirect: "error",
    timeoutMs: TIMEOUT_MS,
    maxBytes: MAX_IMAGE_BYTES,
  });

  async function fetchImage(provider, imageUrl) {
    const { origin } = new URL(imageUrl);
    if (!layerConfig.providers[provider.id].imageOrigins.includes(origin)) {
      throw new RangeError(
        `origin ${origin} is not in the imageOrigins of ${provider.id}`,
      );
    }

    // Content-Type is unreliable: hosts send images as octet streams, and error pages with status 200.
    const { headers, body } = await client.getBytes(imageUrl);
    return {
      bytes: body,
      type: await detectImageType(body),
      takenAt: readTimestamp(headers.get("Last-Modified")),
    };
  }

  return (provider, camera) =>
    feedCache.readEntry({
      key: `${provider.id}:${camera.id}`,
      intervalMs: REFRESH_INTERVAL_MS,
      fetchValue: () => fetchImage(provider, camera.imageUrl),
    });
}
