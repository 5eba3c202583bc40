import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import { authorizeMapAction } from "../authority/index.js";
import { defineRoute } from "../http/route-definition.js";
import { emailSchema, idSchema } from "../http/schemas.js";
import { changeMap, getMapRequest } from "../maps/map-request.js";
import { mapParamsSchema, roleSchema } from "../maps/schemas.js";
import { findOrCreateUser } from "../users/queries.js";
import { createAdditionLimiter } from "./addition-limiter.js";
import { grantTeam, leaveMap, removeMember, setMemberRole } from "./grants.js";
import {
  deleteTeamGrant,
  listMembers,
  listTeamGrants,
  raiseUserGrant,
} from "./queries.js";
import { memberListSchema } from "./schemas.js";

const roleBodySchema = z.object({ role: roleSchema });

/** Who has access to a map: people and teams with their roles. */
export function registerMemberRoutes(app, dependencies) {
  const { database, clock } = dependencies;
  const additionLimiter = createAdditionLimiter(database);

  const mapRoute = {
    middleware: requireSession(dependencies),
    params: mapParamsSchema,
    errors: [403, 404],
  };
  const memberRoute = {
    ...mapRoute,
    path: "/maps/{mapId}/members/{userId}",
    params: mapParamsSchema.extend({ userId: idSchema }),
    errors: [403, 404, 409],
  };
  const teamRoute = {
    ...mapRoute,
    path: "/maps/{mapId}/teams/{teamId}",
    params: mapParamsSchema.extend({ teamId: idSchema }),
  };

  async function changeAccess(c, action, applyChange) {
    await changeMap(database, getMapRequest(c, action), applyChange);
    return c.body(null, 204);
  }

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "get",
      path: "/maps/{mapId}/members",
      operationId: "listMembers",
      summary: "List a map's people and teams",
      response: memberListSchema,
    }),
    async (c) => {
      const { map } = await authorizeMapAction(
        database,
        getMapRequest(c, "read"),
      );
      return c.json({
        members: await listMembers(database, map.id),
        teams: await listTeamGrants(database, map.id),
      });
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "post",
      path: "/maps/{mapId}/members",
      operationId: "addMember",
      summary: "Add a person by email; never lowers a role",
      body: roleBodySchema.extend({ email: emailSchema }),
    }),
    async (c) => {
      const { email, role } = c.req.valid("json");
      await additionLimiter.consume(c.get("user").id);

      return changeAccess(c, "administer", async (transaction, map) => {
        const user = await findOrCreateUser(transaction, email);
        await raiseUserGrant(transaction, {
          mapId: map.id,
          userId: user.id,
          role,
          source: "added",
          createdAt: clock.now(),
        });
      });
    },
  );

  app.openapi(
    defineRoute({
      ...memberRoute,
      method: "put",
      operationId: "setMemberRole",
      summary: "Set a member's direct role",
      body: roleBodySchema,
    }),
    (c) => {
      const { userId } = c.req.valid("param");
      const { role } = c.req.valid("json");
      return changeAccess(c, "administer", (transaction, map) =>
        setMemberRole(transaction, map, { userId, role, now: clock.now() }),
      );
    },
  );

  app.openapi(
    defineRoute({
      ...memberRoute,
      method: "delete",
      operationId: "removeMember",
      summary: "Remove a member's direct role",
    }),
    (c) =>
      changeAccess(c, "administer", (transaction, map) =>
        removeMember(transaction, map, c.req.valid("param").userId),
      ),
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "post",
      path: "/maps/{mapId}/leave",
      operationId: "leaveMap",
      summary: "Leave a map",
      errors: [403, 404, 409],
    }),
    (c) =>
      changeAccess(c, "read", (transaction, map) =>
        leaveMap(transaction, map, c.get("user").id),
      ),
  );

  app.openapi(
    defineRoute({
      ...teamRoute,
      method: "put",
      operationId: "grantTeam",
      summary: "Set a team's role",
      body: roleBodySchema,
    }),
    (c) => {
      const { teamId } = c.req.valid("param");
      const { role } = c.req.valid("json");
      return changeAccess(c, "administer", (transaction, map) =>
        grantTeam(transaction, map, { teamId, role, userId: c.get("user").id }),
      );
    },
  );

  app.openapi(
    defineRoute({
      ...teamRoute,
      method: "delete",
      operationId: "revokeTeam",
      summary: "Remove a team's role",
    }),
    (c) =>
      changeAccess(c, "administer", (transaction) =>
        deleteTeamGrant(transaction, c.req.valid("param")),
      ),
  );
}
