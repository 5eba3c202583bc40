import { LRUCache } from "lru-cache";
import PQueue from "p-queue";
import { createUpstreamClient } from "../feeds/upstream/upstream-client.js";
import { getTileMercatorBounds } from "./tile-grid.js";
import { detectImageType } from "./tile-image.js";

const MAX_CONCURRENT_REQUESTS = 6;
const MAX_QUEUED_REQUESTS = 500;
const TIMEOUT_MS = 15_000;
const MAX_TILE_BYTES = 2_000_000;
const CACHE_BYTES = 32_000_000;
const PUBLIC_CACHE_TTL_MS = 86_400_000;
const AGENCY_CACHE_TTL_MS = 60_000;
const CACHE_ENTRY_OVERHEAD_BYTES = 200;

function buildTileUrl(urlTemplate, tile) {
  const values = { ...tile, bbox: getTileMercatorBounds(tile).join(",") };
  return urlTemplate.replace(/\{(z|x|y|bbox)\}/g, (_, name) => values[name]);
}

/**
 * Returns a function that reads a tile's bytes from an XYZ or WMS server, or null if it has none.
 * Requests are cached, shared and limited, so that offline downloads do not overload that server.
 */
export function createRemoteTileReader(source, { userAgent }) {
  const client = createUpstreamClient({
    userAgent,
    headers: source.headers,
    timeoutMs: TIMEOUT_MS,
    maxBytes: MAX_TILE_BYTES,
  });
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });

  async function fetchTile(url) {
    if (queue.size >= MAX_QUEUED_REQUESTS) {
      throw new RangeError(
        `${queue.size} requests are already queued for ${source.id}`,
      );
    }
    try {
      const { status, body } = await queue.add(() => client.getBytes(url));
      if (status === 204) return { bytes: null };

      // A WMS reports errors as XML with status 200, and those must not be cached.
      await detectImageType(body);
      return { bytes: body };
    } catch (error) {
      if (error.status === 404) return { bytes: null };
      throw error;
    }
  }

  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) =>
      (bytes?.length ?? 0) + CACHE_ENTRY_OVERHEAD_BYTES,
    ttl: source.role === "agency" ? AGENCY_CACHE_TTL_MS : PUBLIC_CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: fetchTile,
  });

  return async (tile) =>
    (await cache.fetch(buildTileUrl(source.url, tile))).bytes;
}
