import { z } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import { ApiError } from "../http/api-error.js";
import { defineRoute } from "../http/route-definition.js";
import { timestampSchema } from "../http/schemas.js";

/** `GET /health`, for load balancers and for clients that probe the connection. */
export function registerHealthRoutes(app, { database, clock, logger }) {
  app.openapi(
    defineRoute({
      method: "get",
      path: "/health",
      operationId: "getHealth",
      summary: "Check the server and its database",
      security: [],
      response: z.object({
        status: z.literal("ok"),
        serverTime: timestampSchema,
      }),
      errors: [503],
    }),
    async (c) => {
      try {
        await database.execute(sql`select 1`);
      } catch (err) {
        logger.error({ err }, "health check failed");
        throw new ApiError(
          503,
          "database_unavailable",
          "The database is unreachable",
        );
      }
      return c.json({ status: "ok", serverTime: clock.now() });
    },
  );
}
