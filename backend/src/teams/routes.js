import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import { authorizeTeamAction } from "../authority/index.js";
import { ApiError } from "../http/api-error.js";
import { defineRoute } from "../http/route-definition.js";
import { emailSchema, idSchema } from "../http/schemas.js";
import { createAdditionLimiter } from "../members/addition-limiter.js";
import { findOrCreateUser } from "../users/queries.js";
import {
  deleteTeam,
  deleteTeamMember,
  insertTeam,
  insertTeamMember,
  listTeamMapPeople,
  listUserTeams,
  loadTeamDetail,
  updateTeam,
} from "./queries.js";
import {
  teamDetailSchema,
  teamParamsSchema,
  teamSchema,
  teamSettingsSchema,
} from "./schemas.js";
import { changeTeam, getTeamRequest } from "./team-request.js";

/** Teams and their members. A team's role on a map is set through that map. */
export function registerTeamRoutes(app, dependencies) {
  const { database, clock } = dependencies;
  const additionLimiter = createAdditionLimiter(database);
  const middleware = requireSession(dependencies);
  const teamRoute = {
    middleware,
    path: "/teams/{teamId}",
    params: teamParamsSchema,
    errors: [403, 404],
  };
  const memberRoute = {
    ...teamRoute,
    path: "/teams/{teamId}/members/{userId}",
    params: teamParamsSchema.extend({ userId: idSchema }),
  };

  app.openapi(
    defineRoute({
      method: "get",
      path: "/teams",
      operationId: "listTeams",
      summary: "List the user's teams",
      middleware,
      response: z.object({ teams: z.array(teamSchema) }),
    }),
    async (c) =>
      c.json({ teams: await listUserTeams(database, c.get("user").id) }),
  );

  app.openapi(
    defineRoute({
      method: "post",
      path: "/teams",
      operationId: "createTeam",
      summary: "Create a team",
      middleware,
      body: teamSettingsSchema,
      response: teamDetailSchema,
    }),
    async (c) => {
      const ownerId = c.get("user").id;
      await additionLimiter.consume(ownerId);

      const team = await insertTeam(database, {
        ...c.req.valid("json"),
        ownerId,
        now: clock.now(),
      });
      return c.json(await loadTeamDetail(database, team));
    },
  );

  app.openapi(
    defineRoute({
      ...teamRoute,
      method: "get",
      operationId: "getTeam",
      summary: "Get a team with its members and maps",
      response: teamDetailSchema,
    }),
    async (c) => {
      const team = await authorizeTeamAction(
        database,
        getTeamRequest(c, "read"),
      );
      return c.json(await loadTeamDetail(database, team));
    },
  );

  app.openapi(
    defineRoute({
      ...teamRoute,
      method: "patch",
      operationId: "renameTeam",
      summary: "Rename a team",
      body: teamSettingsSchema,
      response: teamDetailSchema,
    }),
    async (c) => {
      const renamedTeam = await changeTeam(
        database,
        getTeamRequest(c, "manage"),
        (transaction, team) =>
          updateTeam(transaction, team.id, c.req.valid("json")),
      );
      return c.json(await loadTeamDetail(database, renamedTeam));
    },
  );

  app.openapi(
    defineRoute({
      ...teamRoute,
      method: "delete",
      operationId: "deleteTeam",
      summary: "Delete a team and its grants",
    }),
    async (c) => {
      await changeTeam(
        database,
        getTeamRequest(c, "manage"),
        (transaction, team) => deleteTeam(transaction, team.id),
      );
      return c.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      ...teamRoute,
      method: "post",
      path: "/teams/{teamId}/members",
      operationId: "addTeamMember",
      summary: "Add a person to a team by email",
      body: z.object({ email: emailSchema }),
      response: teamDetailSchema,
    }),
    async (c) => {
      await additionLimiter.consume(c.get("user").id);

      const teamDetail = await changeTeam(
        database,
        getTeamRequest(c, "manage"),
        async (transaction, team) => {
          const user = await findOrCreateUser(
            transaction,
            c.req.valid("json").email,
          );
          await insertTeamMember(transaction, {
            teamId: team.id,
            userId: user.id,
            createdAt: clock.now(),
          });
          return loadTeamDetail(transaction, team);
        },
      );
      return c.json(teamDetail);
    },
  );

  app.openapi(
    defineRoute({
      ...memberRoute,
      method: "put",
      operationId: "addTeamCandidate",
      summary: "Add a person who is on one of the team's active maps",
      response: teamDetailSchema,
    }),
    async (c) => {
      const { teamId, userId } = c.req.valid("param");
      await additionLimiter.consume(c.get("user").id);

      const teamDetail = await changeTeam(
        database,
        getTeamRequest(c, "manage"),
        async (transaction, team) => {
          const mapPeople = await listTeamMapPeople(transaction, teamId);
          if (!mapPeople.some((person) => person.userId === userId))
            throw new ApiError(
              404,
              "member_not_found",
              `User ${userId} is on no active map of team ${teamId}`,
            );
          await insertTeamMember(transaction, {
            teamId,
            userId,
            createdAt: clock.now(),
          });
          return loadTeamDetail(transaction, team);
        },
      );
      return c.json(teamDetail);
    },
  );

  app.openapi(
    defineRoute({
      ...memberRoute,
      method: "delete",
      operationId: "removeTeamMember",
      summary: "Remove a member, or leave the team",
      errors: [403, 404, 409],
    }),
    async (c) => {
      const member = c.req.valid("param");
      const isLeaving = member.userId === c.get("user").id;
      const request = getTeamRequest(c, isLeaving ? "read" : "manage");

      await changeTeam(database, request, async (transaction, team) => {
        if (team.ownerId === member.userId)
          throw new ApiError(
            409,
            "last_owner",
            `Team ${team.id} must keep its owner`,
          );
        await deleteTeamMember(transaction, member);
      });
      return c.body(null, 204);
    },
  );
}
