import {
  createInvalidReceiptError,
  createStoreUnavailableError,
} from "./errors.js";
import { authorizeGoogleRequests } from "./google-client.js";

const PUBLISHER_API_URL =
  "https://androidpublisher.googleapis.com/androidpublisher/v3";
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,2000}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription stays paid for until it expires.
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

function assertSuccess(response) {
  if (!response.isOk)
    throw createStoreUnavailableError(
      `Google Play returned status ${response.status}`,
    );
}

/**
 * Verifies Google Play purchase tokens with the Android Publisher API.
 *
 * @returns {import("./receipt-verifiers.js").ReceiptVerifier}
 */
export function createGoogleVerifier({
  packageName,
  productId,
  acceptTestPurchases,
  serviceAccount,
  clock,
  apiUrl = PUBLISHER_API_URL,
}) {
  const purchasesUrl = `${apiUrl}/applications/${packageName}/purchases`;

  function findLineItem(subscription) {
    if (subscription.testPurchase && !acceptTestPurchases)
      throw createInvalidReceiptError("Test purchases are not accepted");

    const lineItem = subscription.lineItems?.find(
      (item) => item.productId === productId,
    );
    if (!lineItem)
      throw createInvalidReceiptError(
        `The purchase does not include productId ${productId}`,
      );
    return lineItem;
  }

  return {
    async verifyReceipt(token) {
      if (!PURCHASE_TOKEN_PATTERN.test(token))
        throw createInvalidReceiptError("receipt must be a purchase token");

      const now = clock.now();
      const sendRequest = await authorizeGoogleRequests(serviceAccount, now);
      const response = await sendRequest(
        `${purchasesUrl}/subscriptionsv2/tokens/${token}`,
      );
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status))
        throw createInvalidReceiptError(
          "Google Play does not know the purchase token",
        );
      assertSuccess(response);

      const subscription = response.body;
      const { expiryTime } = findLineItem(subscription);
      const isEntitled = ENTITLED_STATES.includes(
        subscription.subscriptionState,
      );

      // Google refunds a purchase that is not acknowledged within 3 days.
      if (
        isEntitled &&
        subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING"
      ) {
        const acknowledgeUrl = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
        assertSuccess(
          await sendRequest(acknowledgeUrl, { method: "POST", body: "{}" }),
        );
      }

      return {
        purchaseId: token,
        expiresAt: expiryTime ? Date.parse(expiryTime) : now,
        isRevoked: !isEntitled,
        statusAt: now,
        replacedPurchaseId: isEntitled
          ? subscription.linkedPurchaseToken
          : undefined,
      };
    },
  };
}
