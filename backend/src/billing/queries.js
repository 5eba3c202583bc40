import { and, eq, sql } from "drizzle-orm";
import { runTransaction } from "../database/database.js";
import { ApiError } from "../http/api-error.js";
import { publishMemberChanges } from "../members/events.js";
import { listUserMapIds } from "../members/queries.js";
import { updateUser } from "../users/queries.js";
import { purchases } from "./tables.js";

// Later than any receipt, so that a superseded purchase is never granted again.
const FINAL_STATUS_TIME = Date.UTC(9999, 0, 1);

function matchPurchase(store, purchaseId) {
  return and(eq(purchases.store, store), eq(purchases.purchaseId, purchaseId));
}

async function refreshSubscription(transaction, userId) {
  const latestExpiry = sql`(select max(expires_at) from purchases where user_id = ${userId})`;

  await publishMemberChanges(
    transaction,
    await listUserMapIds(transaction, userId),
  );
  return updateUser(transaction, userId, {
    subscriptionExpiresAt: latestExpiry,
  });
}

async function retirePurchase(transaction, { store, purchaseId, userId, now }) {
  const status = { expiresAt: now, statusAt: FINAL_STATUS_TIME };

  const [retired] = await transaction
    .insert(purchases)
    .values({ store, purchaseId, userId, ...status })
    .onConflictDoUpdate({
      target: [purchases.store, purchases.purchaseId],
      set: status,
    })
    .returning();
  await refreshSubscription(transaction, retired.userId);
}

/**
 * Binds a verified purchase to the first account that presents it, and updates that account's plan.
 *
 * @param {object} database
 * @param {{ store: string, purchase: import("./receipt-verifiers.js").Purchase, userId: string, now: number }} request
 * @returns {Promise<object>} The updated row of `users`.
 */
export function recordPurchase(database, { store, purchase, userId, now }) {
  const { purchaseId, statusAt, isRevoked, replacedPurchaseId } = purchase;

  return runTransaction(database, async (transaction) => {
    await transaction
      .insert(purchases)
      .values({ store, purchaseId, userId, statusAt, expiresAt: 0 })
      .onConflictDoNothing();
    const [stored] = await transaction
      .select()
      .from(purchases)
      .where(matchPurchase(store, purchaseId))
      .for("update");
    if (stored.userId !== userId)
      throw new ApiError(
        409,
        "purchase_already_bound",
        "The purchase belongs to another account",
      );

    if (statusAt >= stored.statusAt) {
      // Restoring purchases sends earlier years' transactions too, which must not shorten the plan.
      const expiresAt = isRevoked
        ? now
        : Math.max(stored.expiresAt, purchase.expiresAt);
      await transaction
        .update(purchases)
        .set({ expiresAt, statusAt })
        .where(matchPurchase(store, purchaseId));
    }
    if (replacedPurchaseId)
      await retirePurchase(transaction, {
        store,
        purchaseId: replacedPurchaseId,
        userId,
        now,
      });

    return refreshSubscription(transaction, userId);
  });
}
