import { z } from "@hono/zod-openapi";
import { runTransaction } from "../database/database.js";
import { getClientAddress } from "../http/client-address.js";
import { defineRoute } from "../http/route-definition.js";
import { emailSchema, timestampSchema } from "../http/schemas.js";
import { stopSharing } from "../positions/position-sharing.js";
import { createRateLimiter } from "../rate-limits/rate-limiter.js";
import { publishEvent } from "../realtime/event-bus.js";
import { findOrCreateUser, updateUser } from "../users/queries.js";
import { serializeUser, userSchema } from "../users/schemas.js";
import { requireSession } from "./middleware.js";
import { createSession, deleteSession } from "./sessions.js";
import {
  consumeSignInCode,
  RESEND_DELAY_MS,
  sendSignInCode,
} from "./sign-in-codes.js";
import { signTicket } from "./tickets.js";

const HOUR_SECONDS = 3600;

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{8}$/, "must be 8 digits");

const resourceSchema = z.string().regex(/^(socket|photos|tiles):\S{1,100}$/);

/** Sign-in, sign-out and tickets. */
export function registerAuthRoutes(app, dependencies) {
  const { config, database, clock } = dependencies;
  const middleware = requireSession(dependencies);

  // A whole base camp can share one address, so the tight limit is the one per email.
  const createHourlyLimiter = (name, points) =>
    createRateLimiter(database, {
      name,
      points,
      durationSeconds: HOUR_SECONDS,
    });
  const codesPerEmail = createHourlyLimiter("codes_per_email", 10);
  const codesPerAddress = createHourlyLimiter("codes_per_address", 500);
  const attemptsPerAddress = createHourlyLimiter("attempts_per_address", 1500);

  app.openapi(
    defineRoute({
      method: "post",
      path: "/auth/code",
      operationId: "requestCode",
      summary: "Email an 8-digit sign-in code",
      security: [],
      body: z.object({ email: emailSchema }),
      response: z.object({ retryAfterMs: z.int(), expiresAt: timestampSchema }),
      errors: [429, 503],
    }),
    async (c) => {
      const { email } = c.req.valid("json");
      await codesPerAddress.consume(getClientAddress(c, config));
      await codesPerEmail.consume(email);

      try {
        const expiresAt = await sendSignInCode(dependencies, email);
        return c.json({ retryAfterMs: RESEND_DELAY_MS, expiresAt });
      } catch (error) {
        await codesPerEmail.refund(email);
        throw error;
      }
    },
  );

  app.openapi(
    defineRoute({
      method: "post",
      path: "/auth/verify",
      operationId: "verifyCode",
      summary: "Exchange a sign-in code for a session token",
      security: [],
      body: z.object({ email: emailSchema, code: codeSchema }),
      response: z.object({
        token: z.string(),
        user: userSchema,
        isNewUser: z.boolean(),
      }),
      errors: [400, 429],
    }),
    async (c) => {
      const { email, code } = c.req.valid("json");
      await attemptsPerAddress.consume(getClientAddress(c, config));
      await consumeSignInCode(dependencies, { email, code });

      const user = await findOrCreateUser(database, email);
      const isNewUser = user.firstSignInAt === null;
      if (isNewUser)
        await updateUser(database, user.id, { firstSignInAt: clock.now() });

      const token = await createSession(dependencies, user.id);
      return c.json({
        token,
        user: serializeUser(user, clock.now()),
        isNewUser,
      });
    },
  );

  app.openapi(
    defineRoute({
      method: "post",
      path: "/auth/sign-out",
      operationId: "signOut",
      summary: "Revoke the session, close its sockets and end location sharing",
      middleware,
    }),
    async (c) => {
      const user = c.get("user");
      const sessionId = c.get("sessionId");

      await runTransaction(database, async (transaction) => {
        await deleteSession(transaction, sessionId);
        await publishEvent(transaction, {
          type: "sessions.revoked",
          userId: user.id,
          sessionId,
        });
        await stopSharing(transaction, { user, now: clock.now() });
      });
      return c.body(null, 204);
    },
  );

  app.openapi(
    defineRoute({
      method: "post",
      path: "/tickets",
      operationId: "createTicket",
      summary: "Get a short-lived ticket for one resource, for use in a URL",
      middleware,
      body: z.object({ resource: resourceSchema }),
      response: z.object({ ticket: z.string(), expiresAt: timestampSchema }),
    }),
    async (c) => {
      const { resource } = c.req.valid("json");
      return c.json(
        await signTicket(dependencies, {
          sessionId: c.get("sessionId"),
          resource,
        }),
      );
    },
  );
}
