import type { BillingFailure } from "@/domain/premium/billingOutcome";
import type { PlanId, PlanProduct } from "@/domain/premium/plan";
import type { PlanTransaction, StoreAnswer } from "@/domain/premium/storeAnswer";

export type PurchaseResult =
  | { status: "purchased"; transaction: PlanTransaction }
  /** The purchase waits for approval or payment. Its completion calls the change listeners. */
  | { status: "pending" };

/** The platform store. An expected failure, a cancellation included, is a `BillingError`. */
export interface Billing {
  /** Omits a plan that the store does not know. */
  getProducts(): Promise<PlanProduct[]>;
  /** For a switch that starts at the next renewal, the transaction is that of the current plan. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<StoreAnswer>;
  /** Shows no store dialog. */
  getCurrentEntitlements(): Promise<StoreAnswer>;
  /** Reports renewals, refunds and approvals. Returns the function that removes `listener`. */
  addChangeListener(listener: () => void): () => void;
  openSubscriptionPage(): Promise<void>;
}

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure) {
    super(`Billing request ended with failure.type "${failure.type}"`);
    this.failure = failure;
  }
}
