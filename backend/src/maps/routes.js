import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import { authorizeMapAction } from "../authority/index.js";
import { defineRoute } from "../http/route-definition.js";
import { idSchema } from "../http/schemas.js";
import {
  archiveMap,
  createMap,
  deleteMap,
  restoreMap,
} from "./map-lifecycle.js";
import { changeMap, getMapRequest } from "./map-request.js";
import { findUserMap, listUserMaps, updateMap } from "./queries.js";
import {
  mapParamsSchema,
  mapSchema,
  mapSettingsSchema,
  symbolSetSchema,
} from "./schemas.js";

/** Shared maps. Private maps stay on the phone. */
export function registerMapRoutes(app, dependencies) {
  const { database, clock } = dependencies;
  const middleware = requireSession(dependencies);
  const mapRoute = { middleware, params: mapParamsSchema, errors: [403, 404] };

  app.openapi(
    defineRoute({
      method: "get",
      path: "/maps",
      operationId: "listMaps",
      summary: "List the user's maps",
      middleware,
      response: z.object({ maps: z.array(mapSchema) }),
    }),
    async (c) =>
      c.json({
        maps: await listUserMaps(dependencies, { userId: c.get("user").id }),
      }),
  );

  app.openapi(
    defineRoute({
      method: "post",
      path: "/maps",
      operationId: "createMap",
      summary: "Create a map; idempotent by id",
      middleware,
      body: mapSettingsSchema.extend({
        id: idSchema,
        symbolSet: symbolSetSchema.default("AAHS"),
      }),
      response: mapSchema,
      errors: [402, 403],
    }),
    async (c) => {
      const map = c.req.valid("json");
      const userId = c.get("user").id;

      await createMap(dependencies, { ...map, userId });
      return c.json(await findUserMap(dependencies, { userId, mapId: map.id }));
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "get",
      path: "/maps/{mapId}",
      operationId: "getMap",
      summary: "Get a map with the user's role and its limits",
      response: mapSchema,
    }),
    async (c) => {
      const request = getMapRequest(c, "read");
      await authorizeMapAction(database, request);
      return c.json(await findUserMap(dependencies, request));
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "patch",
      path: "/maps/{mapId}",
      operationId: "updateMap",
      summary: "Change a map's name or default symbol set",
      body: mapSettingsSchema.partial(),
      response: mapSchema,
    }),
    async (c) => {
      const request = getMapRequest(c, "configure");
      const changes = { ...c.req.valid("json"), updatedAt: clock.now() };

      await changeMap(database, request, (transaction, map) =>
        updateMap(transaction, map.id, changes),
      );
      return c.json(await findUserMap(dependencies, request));
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "post",
      path: "/maps/{mapId}/archive",
      operationId: "archiveMap",
      summary: "Make a map read-only",
      response: mapSchema,
    }),
    async (c) => {
      const request = getMapRequest(c, "administer");
      await archiveMap(dependencies, request);
      return c.json(await findUserMap(dependencies, request));
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "post",
      path: "/maps/{mapId}/restore",
      operationId: "restoreMap",
      summary: "Make an archived map active",
      response: mapSchema,
      errors: [402, 403, 404],
    }),
    async (c) => {
      const request = getMapRequest(c, "administer");
      await restoreMap(dependencies, request);
      return c.json(await findUserMap(dependencies, request));
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "delete",
      path: "/maps/{mapId}",
      operationId: "deleteMap",
      summary: "Delete a map for everyone",
    }),
    async (c) => {
      await deleteMap(dependencies, getMapRequest(c, "administer"));
      return c.body(null, 204);
    },
  );
}
