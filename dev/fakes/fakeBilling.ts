import type { DevSettings } from "@/dev/devSettings";
import { addBillingPeriod, type PlanId, type PlanProduct } from "@/domain/premium/plan";
import type { PlanTransaction, StoreAnswer } from "@/domain/premium/storeAnswer";
import { BillingError } from "@/services/billing";
import type { Clock } from "@/services/clock";
import type { Services } from "@/services/services";

import { waitFor } from "./delay";

type BillingSettings = Pick<
  DevSettings,
  "billingOutcome" | "billingDelayMs" | "missingProduct" | "ownedPlan"
>;

/** The part of a zustand store that the fake uses. `ownedPlan` is the fake store account. */
interface BillingSettingsStore {
  getState(): BillingSettings;
  setState(changes: Partial<BillingSettings>): void;
  subscribe(listener: (settings: BillingSettings, previous: BillingSettings) => void): () => void;
}

const PRODUCTS: PlanProduct[] = [
  { planId: "monthly", displayPrice: "$2.99" },
  { planId: "yearly", displayPrice: "$19.99" },
  { planId: "lifetime", displayPrice: "$49.99" },
];

/** A change of `ownedPlan` acts as a change outside the app: an approval, a refund or an expiry. */
export function createFakeBilling(
  clock: Clock,
  settings: BillingSettingsStore,
): Pick<Services, "billing" | "networkStatus"> {
  const isOnline = (): boolean => settings.getState().billingOutcome !== "offline";

  function createTransaction(planId: PlanId): PlanTransaction {
    const isSubscription = planId !== "lifetime";
    return {
      planId,
      transactionId: `fake-${planId}`,
      expiresAt: isSubscription ? addBillingPeriod(clock.getNow(), planId).toISOString() : null,
      isAutoRenewing: isSubscription,
    };
  }

  function getAnswer(): StoreAnswer {
    const { billingOutcome, ownedPlan } = settings.getState();
    const isEmpty = ownedPlan === "none" || billingOutcome === "empty" || !isOnline();
    return { transactions: isEmpty ? [] : [createTransaction(ownedPlan)], isConfirmed: isOnline() };
  }

  async function simulateRequest(): Promise<void> {
    const delayMs = Number(settings.getState().billingDelayMs);
    if (delayMs > 0) await waitFor(delayMs);
    if (!isOnline()) throw new BillingError({ type: "offline" });
  }

  async function simulateDialog(storeMessage: string): Promise<void> {
    await simulateRequest();
    const { billingOutcome } = settings.getState();
    if (billingOutcome === "cancel") throw new BillingError({ type: "cancelled" });
    if (billingOutcome === "fail") throw new BillingError({ type: "failed", storeMessage });
  }

  return {
    networkStatus: { isOnline: async () => isOnline() },
    billing: {
      async getProducts() {
        await simulateRequest();
        return PRODUCTS.filter(({ planId }) => planId !== settings.getState().missingProduct);
      },

      async purchase(planId) {
        await simulateDialog("Your payment method was declined.");
        const { billingOutcome, ownedPlan } = settings.getState();
        if (billingOutcome === "pending") return { status: "pending" };
        if (billingOutcome === "empty") throw new BillingError({ type: "unavailable" });
        // Both stores start a switch from yearly to monthly at the next renewal.
        const activePlanId = ownedPlan === "yearly" && planId === "monthly" ? ownedPlan : planId;
        settings.setState({ ownedPlan: activePlanId });
        return { status: "purchased", transaction: createTransaction(activePlanId) };
      },

      async restore() {
        await simulateDialog("Your store account could not be verified.");
        return getAnswer();
      },

      // Both stores answer this from the device, so it has no delay.
      getCurrentEntitlements: async () => getAnswer(),

      addChangeListener: (listener) =>
        settings.subscribe(({ ownedPlan }, previous) => {
          if (ownedPlan !== previous.ownedPlan) listener();
        }),

      openSubscriptionPage: async () => console.info("Opened the store's subscription page"),
    },
  };
}
