import { z } from "zod";

import { findPlanId } from "./storeProducts";
import type { ResponseStatus, StoreProtocol } from "./storeProtocol";

const purchaseSchema = z.object({
  products: z.array(z.string()),
  purchaseToken: z.string(),
  orderId: z.string().optional(),
  purchaseState: z.number(),
  isAcknowledged: z.boolean(),
  isAutoRenewing: z.boolean(),
});

/** `Purchase.PurchaseState` */
const PURCHASED_STATE = 1;

/** `BillingFlowParams.SubscriptionUpdateParams.ReplacementMode` */
export const REPLACEMENT_MODES = { none: 0, chargeFullPrice: 5, deferred: 6 } as const;

const BILLING_UNAVAILABLE = 3;

/** By `BillingClient.BillingResponseCode`. */
const RESPONSE_STATUSES: Record<string, ResponseStatus> = {
  [-3]: "unavailable", // SERVICE_TIMEOUT
  [-2]: "unavailable", // FEATURE_NOT_SUPPORTED
  [-1]: "unavailable", // SERVICE_DISCONNECTED
  0: "success", // OK
  1: "cancelled", // USER_CANCELED
  2: "unavailable", // SERVICE_UNAVAILABLE
  [BILLING_UNAVAILABLE]: "unavailable",
  4: "unavailable", // ITEM_UNAVAILABLE
  7: "alreadyOwned", // ITEM_ALREADY_OWNED
  12: "offline", // NETWORK_ERROR
};

export const PLAY_PROTOCOL: StoreProtocol = {
  subscriptionPageUrl: "https://play.google.com/store/account/subscriptions",

  getResponseStatus(code, isPurchaseFlow) {
    // In a purchase flow this code reports a declined payment, and elsewhere a missing store.
    if (code === BILLING_UNAVAILABLE && isPurchaseFlow) return "failed";
    return RESPONSE_STATUSES[code] ?? "failed";
  },

  parsePurchase(item) {
    const purchase = purchaseSchema.parse(item);
    const planId = purchase.products.map(findPlanId).find(Boolean);
    if (!planId) return null;
    const isPurchased = purchase.purchaseState === PURCHASED_STATE;
    return {
      planId,
      transactionId: purchase.orderId ?? purchase.purchaseToken,
      expiresAt: null,
      isAutoRenewing: purchase.isAutoRenewing,
      state: isPurchased ? "purchased" : "pending",
      purchaseToken: purchase.purchaseToken,
      needsAcknowledgement: isPurchased && !purchase.isAcknowledged,
    };
  },
};
