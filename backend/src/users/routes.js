import { requireSession } from "../auth/middleware.js";
import { defineRoute } from "../http/route-definition.js";
import { publishMemberChanges } from "../members/events.js";
import { listUserMapIds } from "../members/queries.js";
import { deleteAccount } from "./delete-account.js";
import { updateUser } from "./queries.js";
import { profileSchema, serializeUser, userSchema } from "./schemas.js";

/** The signed-in user's own account. */
export function registerUserRoutes(app, dependencies) {
  const { database, clock } = dependencies;
  const middleware = requireSession(dependencies);

  app.openapi(
    defineRoute({
      method: "get",
      path: "/me",
      operationId: "getMe",
      summary: "Get the profile, plan and limits",
      middleware,
      response: userSchema,
    }),
    (c) => c.json(serializeUser(c.get("user"), clock.now())),
  );

  app.openapi(
    defineRoute({
      method: "patch",
      path: "/me",
      operationId: "updateMe",
      summary: "Change the profile",
      middleware,
      body: profileSchema.partial(),
      response: userSchema,
    }),
    async (c) => {
      const { id, displayName, callsign, vehicleType } = {
        ...c.get("user"),
        ...c.req.valid("json"),
      };

      const user = await updateUser(database, id, {
        displayName,
        callsign: callsign || null,
        vehicleType,
      });
      await publishMemberChanges(database, await listUserMapIds(database, id));
      return c.json(serializeUser(user, clock.now()));
    },
  );

  app.openapi(
    defineRoute({
      method: "delete",
      path: "/me",
      operationId: "deleteMe",
      summary: "Delete the account",
      middleware,
    }),
    async (c) => {
      await deleteAccount(dependencies, c.get("user").id);
      return c.body(null, 204);
    },
  );
}
