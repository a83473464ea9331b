import type { PlanId } from "@/domain/premium/plan";
import type { PlanOffer, PlanState } from "@/domain/premium/planOffers";

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: "Monthly",
  yearly: "Yearly",
  lifetime: "Lifetime",
};

const BILLING_DESCRIPTIONS: Record<PlanId, string> = {
  monthly: "Renews every month",
  yearly: "Renews every year",
  lifetime: "One payment",
};

const STATE_DESCRIPTIONS: Record<Exclude<PlanState, "available">, string> = {
  current: "Your plan",
  pending: "Waiting for approval",
  included: "Included in Lifetime",
  unavailable: "Not available right now",
};

export function getOfferDescription({ planId, state }: PlanOffer): string {
  return state === "available" ? BILLING_DESCRIPTIONS[planId] : STATE_DESCRIPTIONS[state];
}

/** Returns the line under the Buy button. `activePlanId` is the plan that the user already has. */
export function getPaymentTerms(planId: PlanId, activePlanId: PlanId | null): string {
  if (planId === "lifetime") {
    return activePlanId === "lifetime" ? "Premium is yours to keep." : "Pay once. Nothing renews.";
  }
  if (planId === activePlanId) return "Change or cancel it in your store account.";
  if (activePlanId === "yearly") return "Starts when your year ends, and renews until you cancel.";
  return "Renews until you cancel in your store account.";
}
