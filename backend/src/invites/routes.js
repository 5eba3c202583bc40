import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import { authorizeMapAction } from "../authority/index.js";
import { defineRoute } from "../http/route-definition.js";
import { timestampSchema } from "../http/schemas.js";
import { changeMap, getMapRequest } from "../maps/map-request.js";
import { updateMap } from "../maps/queries.js";
import { mapParamsSchema } from "../maps/schemas.js";
import { generateInvite } from "./invite-code.js";

const inviteSchema = z
  .object({
    code: z.string(),
    url: z.url(),
    expiresAt: timestampSchema,
    isExpired: z.boolean(),
  })
  .openapi("Invite");

/** A map's invite: reading, rotating and expiring it. */
export function registerInviteRoutes(app, dependencies) {
  const { config, database, clock } = dependencies;
  const inviteRoute = {
    path: "/maps/{mapId}/invite",
    middleware: requireSession(dependencies),
    params: mapParamsSchema,
    response: inviteSchema,
    errors: [403, 404],
  };

  function serializeInvite({ inviteCode, inviteExpiresAt }) {
    return {
      code: inviteCode,
      url: `${config.PUBLIC_URL}/join/${inviteCode}`,
      expiresAt: inviteExpiresAt,
      isExpired: inviteExpiresAt <= clock.now(),
    };
  }

  async function changeInvite(c, changes) {
    const request = getMapRequest(c, "administer");
    const map = await changeMap(database, request, (transaction) =>
      updateMap(transaction, request.mapId, changes),
    );
    return c.json(serializeInvite(map));
  }

  app.openapi(
    defineRoute({
      ...inviteRoute,
      method: "get",
      operationId: "getInvite",
      summary: "Get a map's invite",
    }),
    async (c) => {
      const { map } = await authorizeMapAction(
        database,
        getMapRequest(c, "read"),
      );
      return c.json(serializeInvite(map));
    },
  );

  app.openapi(
    defineRoute({
      ...inviteRoute,
      method: "post",
      operationId: "rotateInvite",
      summary: "Replace the invite with one that is valid for 7 days",
    }),
    (c) => changeInvite(c, generateInvite(clock.now())),
  );

  app.openapi(
    defineRoute({
      ...inviteRoute,
      method: "delete",
      operationId: "expireInvite",
      summary: "Expire the invite now",
    }),
    (c) => changeInvite(c, { inviteExpiresAt: clock.now() }),
  );
}
