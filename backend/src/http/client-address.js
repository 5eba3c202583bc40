import { getConnInfo } from "@hono/node-server/conninfo";

/**
 * The caller's IP address. Each trusted proxy appends one `X-Forwarded-For` entry;
 * anything before those entries was written by the caller and is ignored.
 */
export function getClientAddress(c, { TRUSTED_PROXY_COUNT }) {
  const socketAddress = getConnInfo(c).remote.address ?? "unknown";
  if (TRUSTED_PROXY_COUNT === 0) return socketAddress;

  const forwardedAddresses = c.req.header("X-Forwarded-For")?.split(",") ?? [];
  return forwardedAddresses.at(-TRUSTED_PROXY_COUNT)?.trim() ?? socketAddress;
}
