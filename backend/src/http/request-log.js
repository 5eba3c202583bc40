import { routePath } from "hono/route";

/** Logs the route pattern and never the URL, which can hold a ticket, an invite code or a position. */
export function logRequests(logger) {
  return async (c, next) => {
    const startTime = performance.now();
    await next();

    const durationMs = Math.round(performance.now() - startTime);
    logger.info(
      {
        method: c.req.method,
        route: routePath(c),
        status: c.res.status,
        durationMs,
        userId: c.get("user")?.id,
      },
      "request",
    );
  };
}
