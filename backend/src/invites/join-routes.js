import { z } from "@hono/zod-openapi";
import { NONCE, secureHeaders } from "hono/secure-headers";
import { requireSession } from "../auth/middleware.js";
import { loadMapAccess, lockMapAccess } from "../authority/index.js";
import { runTransaction } from "../database/database.js";
import { ApiError } from "../http/api-error.js";
import { getClientAddress } from "../http/client-address.js";
import { defineRoute } from "../http/route-definition.js";
import { idSchema } from "../http/schemas.js";
import { findUserMap } from "../maps/queries.js";
import { mapSchema, roleSchema } from "../maps/schemas.js";
import { publishMemberChanges } from "../members/events.js";
import { listMemberUsers, raiseUserGrant } from "../members/queries.js";
import { createRateLimiter } from "../rate-limits/rate-limiter.js";
import { normalizeInviteCode } from "./invite-code.js";
import { renderInvalidInvitePage, renderInvitePage } from "./landing-page.js";
import { findInvitedMap } from "./queries.js";

const codeSchema = z.object({ code: z.string().max(64) });

const invitePreviewSchema = z
  .object({
    mapId: idSchema,
    mapName: z.string(),
    ownerName: z.string(),
    memberCount: z.int(),
    role: roleSchema.nullable(),
  })
  .openapi("InvitePreview");

const landingPageHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: [NONCE],
    frameAncestors: ["'none'"],
  },
});

/** Using an invite: its landing page, its preview and joining. */
export function registerJoinRoutes(app, dependencies) {
  const { config, database, clock } = dependencies;
  const lookupsPerUser = createRateLimiter(database, {
    name: "invites_per_user",
    points: 60,
    durationSeconds: 600,
  });
  const lookupsPerAddress = createRateLimiter(database, {
    name: "invites_per_address",
    points: 600,
    durationSeconds: 600,
  });
  const codeRoute = {
    method: "post",
    middleware: requireSession(dependencies),
    body: codeSchema,
    errors: [404, 429],
  };

  async function resolveInvite(c) {
    await lookupsPerUser.consume(c.get("user").id);

    const invitedMap = await findInvitedMap(database, {
      code: c.req.valid("json").code,
      now: clock.now(),
    });
    if (!invitedMap)
      throw new ApiError(
        404,
        "invite_invalid",
        "code is unknown, rotated or expired",
      );
    return invitedMap;
  }

  app.openapi(
    defineRoute({
      ...codeRoute,
      path: "/invites/preview",
      operationId: "previewInvite",
      summary: "See which map a code invites to",
      response: invitePreviewSchema,
    }),
    async (c) => {
      const { mapId, mapName, ownerName } = await resolveInvite(c);
      const { role } = await loadMapAccess(database, {
        mapId,
        userId: c.get("user").id,
      });
      const members = await listMemberUsers(database, mapId);
      return c.json({
        mapId,
        mapName,
        ownerName,
        memberCount: members.length,
        role,
      });
    },
  );

  app.openapi(
    defineRoute({
      ...codeRoute,
      path: "/invites/join",
      operationId: "joinMap",
      summary: "Join a map as Viewer; never lowers a role",
      response: mapSchema,
    }),
    async (c) => {
      const { mapId } = await resolveInvite(c);
      const member = { mapId, userId: c.get("user").id };

      await runTransaction(database, async (transaction) => {
        await lockMapAccess(transaction, member);
        await raiseUserGrant(transaction, {
          ...member,
          role: "viewer",
          source: "invite",
          createdAt: clock.now(),
        });
        await publishMemberChanges(transaction, [mapId]);
      });
      return c.json(await findUserMap(dependencies, member));
    },
  );

  app.openapi(
    defineRoute({
      method: "get",
      path: "/join/{code}",
      operationId: "getInvitePage",
      summary: "The invite link's landing page, which opens the app",
      security: [],
      middleware: landingPageHeaders,
      params: codeSchema,
      response: z.string(),
      responseType: "text/html",
    }),
    async (c) => {
      await lookupsPerAddress.consume(getClientAddress(c, config));
      const code = normalizeInviteCode(c.req.valid("param").code);
      const nonce = c.get("secureHeadersNonce");
      c.header("Cache-Control", "no-store");

      const invitedMap = await findInvitedMap(database, {
        code,
        now: clock.now(),
      });
      if (!invitedMap) return c.html(renderInvalidInvitePage({ nonce }), 404);
      return c.html(
        renderInvitePage({
          ...invitedMap,
          code,
          nonce,
          hasDashboard: Boolean(config.DASHBOARD_DIRECTORY),
        }),
      );
    },
  );
}
