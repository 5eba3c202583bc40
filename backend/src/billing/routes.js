import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import { ApiError } from "../http/api-error.js";
import { defineRoute } from "../http/route-definition.js";
import { createRateLimiter } from "../rate-limits/rate-limiter.js";
import { serializeUser, userSchema } from "../users/schemas.js";
import { createStoreUnavailableError } from "./errors.js";
import { recordPurchase } from "./queries.js";
import { appStore } from "./tables.js";

const MAX_RECEIPT_LENGTH = 20_000;

/** Store purchases. */
export function registerBillingRoutes(app, dependencies) {
  const { database, clock, receiptVerifiers } = dependencies;
  const receiptsPerUser = createRateLimiter(database, {
    name: "receipts_per_user",
    points: 60,
    durationSeconds: 3600,
  });

  app.openapi(
    defineRoute({
      method: "post",
      path: "/billing/verify",
      operationId: "verifyPurchase",
      summary:
        "Verify Apple's signed transaction or Google's purchase token, and set the plan",
      middleware: requireSession(dependencies),
      body: z.object({
        store: z.enum(appStore.enumValues),
        receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
      }),
      response: userSchema,
      errors: [400, 409, 503],
    }),
    async (c) => {
      const { store, receipt } = c.req.valid("json");
      const userId = c.get("user").id;
      await receiptsPerUser.consume(userId);

      const verifier = receiptVerifiers[store];
      if (!verifier)
        throw createStoreUnavailableError(
          `store ${store} is not configured on this server`,
        );
      const purchase = await verifier.verifyReceipt(receipt);

      const now = clock.now();
      const user = await recordPurchase(database, {
        store,
        purchase,
        userId,
        now,
      });
      if (user.subscriptionExpiresAt <= now)
        throw new ApiError(
          400,
          "purchase_expired",
          "The purchase has expired or was revoked",
        );
      return c.json(serializeUser(user, now));
    },
  );
}
