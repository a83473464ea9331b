import { PRODUCT_QUERY_TIMEOUT_MS, STORE_DIALOG_TIMEOUT_MS } from "@/constants/premium";
import type { BillingFailure, BillingOutcome } from "@/domain/premium/billingOutcome";
import { type Entitlement, FREE_ENTITLEMENT, isPremiumActive } from "@/domain/premium/entitlement";
import type { PlanId, PlanProduct } from "@/domain/premium/plan";
import {
  applyStoreAnswer,
  type PlanTransaction,
  type StoreAnswer,
} from "@/domain/premium/storeAnswer";
import { BillingError } from "@/services/billing";
import { createEntitlementCache } from "@/storage/entitlementCache";

import type { SliceContext } from "./appState";

export type ProductQueryResult = { type: "loaded"; products: PlanProduct[] } | BillingFailure;

type BillingRequest = "purchase" | "restore";

export interface PremiumSlice {
  entitlement: Entitlement;
  /** False until the cache has been read or the store has confirmed an answer. */
  isEntitlementKnown: boolean;
  activeBillingRequest: BillingRequest | null;
  /** The plan whose purchase waits for approval or payment. */
  pendingPlanId: PlanId | null;
  /** Reads the cache if the entitlement is not known, then queries the store. Never rejects. */
  refreshEntitlement(): Promise<void>;
  queryPlanProducts(): Promise<ProductQueryResult>;
  /** Resolves to null, and does nothing, while another purchase or restore is active. */
  purchasePlan(planId: PlanId): Promise<BillingOutcome | null>;
  /** Resolves to null, and does nothing, while another purchase or restore is active. */
  restorePurchases(): Promise<BillingOutcome | null>;
}

const NO_ANSWER: StoreAnswer = { transactions: [], isConfirmed: false };

/** Turns a rejection or a timeout into a failure. A timeout does not cancel `request`. */
function settleRequest<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result | BillingFailure> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve({ type: "timeout" }), timeoutMs);
    void request
      .then(resolve, (error: unknown) =>
        resolve(error instanceof BillingError ? error.failure : { type: "unavailable" }),
      )
      .finally(() => clearTimeout(timeoutId));
  });
}

export function createPremiumSlice({ services, getState, setState }: SliceContext): PremiumSlice {
  const { billing, clock } = services;
  const cache = createEntitlementCache(services.secureStorage);
  // A query is numbered when it starts and a purchase when it ends. An answer older than the last
  // confirmed one is dropped, so a slow query cannot undo a purchase.
  let nextSequenceNumber = 1;
  let confirmedSequenceNumber = 0;

  function commitAnswer(answer: StoreAnswer, sequenceNumber: number): void {
    if (sequenceNumber < confirmedSequenceNumber) return;
    if (answer.isConfirmed) confirmedSequenceNumber = sequenceNumber;
    const state = getState();
    const entitlement = applyStoreAnswer(state.entitlement, answer, clock.getNow());
    if (entitlement === state.entitlement) return;
    const isEntitlementKnown = state.isEntitlementKnown || answer.isConfirmed;
    const isStillPending = !answer.transactions.some(
      ({ planId }) => planId === state.pendingPlanId,
    );
    const pendingPlanId = isStillPending ? state.pendingPlanId : null;
    setState({ entitlement, isEntitlementKnown, pendingPlanId });
    // An unread cache may hold more than an unconfirmed answer does.
    if (isEntitlementKnown) cache.writeEntitlement(entitlement);
  }

  async function loadCachedEntitlement(): Promise<void> {
    const entitlement = await cache.readEntitlement().catch(() => null);
    if (entitlement && !getState().isEntitlementKnown) {
      setState({ entitlement, isEntitlementKnown: true });
    }
  }

  /** The store's list can lag behind a purchase, so `newTransactions` are added to its answer. */
  async function queryEntitlements(newTransactions: PlanTransaction[] = []): Promise<void> {
    const sequenceNumber = nextSequenceNumber++;
    const answer = await billing.getCurrentEntitlements().catch(() => NO_ANSWER);
    const transactions = [...answer.transactions, ...newTransactions];
    commitAnswer({ ...answer, transactions }, sequenceNumber);
  }

  async function requestPurchase(planId: PlanId): Promise<BillingOutcome> {
    const result = await billing.purchase(planId);
    if (result.status === "pending") {
      setState({ pendingPlanId: planId });
      return { type: "pending", planId };
    }
    const { transaction } = result;
    setState({ pendingPlanId: null });
    commitAnswer({ transactions: [transaction], isConfirmed: true }, nextSequenceNumber++);
    void queryEntitlements([transaction]);
    return { type: transaction.planId === planId ? "purchased" : "deferred", planId };
  }

  async function requestRestore(): Promise<BillingOutcome> {
    const sequenceNumber = nextSequenceNumber++;
    const answer = await billing.restore();
    // The store's sign-in dialog triggers a foreground query, which must not outrank its result.
    commitAnswer(answer, answer.transactions.length > 0 ? nextSequenceNumber++ : sequenceNumber);
    if (answer.transactions.length > 0 && isPremiumActive(getState().entitlement, clock.getNow())) {
      return { type: "restored" };
    }
    return { type: answer.isConfirmed ? "nothingToRestore" : "unavailable" };
  }

  async function runExclusiveRequest(
    activeBillingRequest: BillingRequest,
    startRequest: () => Promise<BillingOutcome>,
  ): Promise<BillingOutcome | null> {
    if (getState().activeBillingRequest) return null;
    setState({ activeBillingRequest });
    const outcome = await settleRequest(startRequest(), STORE_DIALOG_TIMEOUT_MS);
    setState({ activeBillingRequest: null });
    return outcome;
  }

  return {
    entitlement: FREE_ENTITLEMENT,
    isEntitlementKnown: false,
    activeBillingRequest: null,
    pendingPlanId: null,

    async refreshEntitlement() {
      if (!getState().isEntitlementKnown) await loadCachedEntitlement();
      await queryEntitlements();
    },

    async queryPlanProducts() {
      const result = await settleRequest(billing.getProducts(), PRODUCT_QUERY_TIMEOUT_MS);
      if (!Array.isArray(result)) return result;
      return result.length > 0 ? { type: "loaded", products: result } : { type: "unavailable" };
    },

    purchasePlan: (planId) => runExclusiveRequest("purchase", () => requestPurchase(planId)),

    restorePurchases: () => runExclusiveRequest("restore", requestRestore),
  };
}
