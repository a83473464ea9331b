import { z } from "zod";

import { findPlanId } from "./storeProducts";
import type { ResponseStatus, StoreProtocol } from "./storeProtocol";

const transactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  /** Milliseconds since the epoch. In the past during a billing grace period. */
  expirationDate: z.number().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean(),
  /** Absent for a non-consumable, and when StoreKit cannot read the renewal info. */
  willAutoRenew: z.boolean().optional(),
  verificationError: z.string().optional(),
});

/** By case name of `Product.PurchaseResult`, `StoreKitError` and `Product.PurchaseError`. */
const RESPONSE_STATUSES: Record<string, ResponseStatus> = {
  success: "success",
  pending: "pending",
  userCancelled: "cancelled",
  networkError: "offline",
  productUnavailable: "unavailable",
};

export const APP_STORE_PROTOCOL: StoreProtocol = {
  subscriptionPageUrl: "https://apps.apple.com/account/subscriptions",

  getResponseStatus: (code) => RESPONSE_STATUSES[code] ?? "failed",

  parsePurchase(item) {
    const transaction = transactionSchema.parse(item);
    const { transactionId, expirationDate, verificationError } = transaction;
    const planId = findPlanId(transaction.productId);
    if (!planId || transaction.isUpgraded || transaction.revocationDate !== undefined) return null;
    return {
      planId,
      transactionId,
      expiresAt: expirationDate === undefined ? null : new Date(expirationDate).toISOString(),
      isAutoRenewing: transaction.willAutoRenew ?? planId !== "lifetime",
      state: verificationError === undefined ? "purchased" : "unverified",
      verificationError,
      purchaseToken: null,
      needsAcknowledgement: false,
    };
  },
};
