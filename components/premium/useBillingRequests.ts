import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import type { BillingOutcome } from "@/domain/premium/billingOutcome";
import type { PlanId } from "@/domain/premium/plan";

export interface BillingRequests {
  /** The outcome of this screen's last request. */
  outcome: BillingOutcome | null;
  clearOutcome: () => void;
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
  openSubscriptionPage: () => void;
}

export function useBillingRequests(): BillingRequests {
  const { billing } = useServices();
  const purchasePlan = useAppStore((state) => state.purchasePlan);
  const restorePurchases = useAppStore((state) => state.restorePurchases);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  function trackRequest(request: Promise<BillingOutcome | null>): void {
    setOutcome(null);
    void request.then(setOutcome);
  }

  return {
    outcome,
    clearOutcome: () => setOutcome(null),
    startPurchase: (planId) => trackRequest(purchasePlan(planId)),
    startRestore: () => trackRequest(restorePurchases()),
    openSubscriptionPage: () =>
      void billing.openSubscriptionPage().catch(() => setOutcome({ type: "unavailable" })),
  };
}
