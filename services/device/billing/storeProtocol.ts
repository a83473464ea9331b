import type { BillingFailure } from "@/domain/premium/billingOutcome";
import type { PlanTransaction } from "@/domain/premium/storeAnswer";

export type ResponseStatus =
  "success" | "pending" | "alreadyOwned" | Exclude<BillingFailure["type"], "timeout">;

export interface StorePurchase extends PlanTransaction {
  state: "purchased" | "pending" | "unverified";
  /** The store's description of an "unverified" state. */
  verificationError?: string;
  /** Google Play's handle for acknowledging or replacing the purchase. */
  purchaseToken: string | null;
  needsAcknowledgement: boolean;
}

/** Interprets the raw codes and purchases of one store. */
export interface StoreProtocol {
  subscriptionPageUrl: string;
  getResponseStatus(code: string | number, isPurchaseFlow: boolean): ResponseStatus;
  /** Returns null for a purchase of another product, or one that has ended. */
  parsePurchase(item: unknown): StorePurchase | null;
}
