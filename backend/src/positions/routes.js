import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import {
  assertHistoryAllowed,
  authorizeMapAction,
  getHistoryStart,
} from "../authority/index.js";
import { defineRoute } from "../http/route-definition.js";
import { getMapRequest } from "../maps/map-request.js";
import { mapParamsSchema } from "../maps/schemas.js";
import { readHistory } from "./history.js";
import { recordFixes, stopSharing } from "./position-sharing.js";
import { listLivePositions } from "./queries.js";
import {
  fixBatchSchema,
  historyQuerySchema,
  historySchema,
  livePositionSchema,
} from "./schemas.js";

/** Live positions and track history. */
export function registerPositionRoutes(app, dependencies) {
  const { database, clock } = dependencies;
  const mapRoute = {
    path: "/maps/{mapId}/positions",
    middleware: requireSession(dependencies),
    params: mapParamsSchema,
    errors: [403, 404],
  };

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "get",
      operationId: "listPositions",
      summary: "List each member's last position",
      response: z.object({ positions: z.array(livePositionSchema) }),
    }),
    async (c) => {
      const { map } = await authorizeMapAction(
        database,
        getMapRequest(c, "read"),
      );
      return c.json({ positions: await listLivePositions(database, map.id) });
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "post",
      operationId: "publishPositions",
      summary: "Publish fixes; the newest becomes the live position",
      body: fixBatchSchema,
    }),
    async (c) => {
      await recordFixes(dependencies, {
        ...c.req.valid("param"),
        ...c.req.valid("json"),
        user: c.get("user"),
      });
      return c.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "delete",
      operationId: "stopSharingPosition",
      summary: "End location sharing on a map",
    }),
    async (c) => {
      const { map } = await authorizeMapAction(
        database,
        getMapRequest(c, "read"),
      );
      await stopSharing(database, {
        user: c.get("user"),
        mapId: map.id,
        now: clock.now(),
      });
      return c.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "get",
      path: "/maps/{mapId}/history",
      operationId: "getHistory",
      summary: "Get members' tracks in a time range",
      query: historyQuerySchema,
      response: historySchema,
      errors: [402, 403, 404],
    }),
    async (c) => {
      const { map } = await authorizeMapAction(
        database,
        getMapRequest(c, "read"),
      );
      const query = c.req.valid("query");
      assertHistoryAllowed(c.get("user"), query.from, clock.now());

      const from = Math.max(
        query.from,
        getHistoryStart(c.get("user"), clock.now()),
      );
      return c.json(
        await readHistory(database, { ...query, from, mapId: map.id }),
      );
    },
  );
}
