import { addMonths } from "date-fns/addMonths";

/** In ascending rank: of several owned plans, the last one here applies. */
export const PLAN_IDS = ["monthly", "yearly", "lifetime"] as const;

export type PlanId = (typeof PLAN_IDS)[number];
export type SubscriptionPlanId = Exclude<PlanId, "lifetime">;

export interface PlanProduct {
  planId: PlanId;
  /** Formatted by the store, in the currency of the store account. */
  displayPrice: string;
}

const BILLING_PERIOD_MONTHS: Record<SubscriptionPlanId, number> = { monthly: 1, yearly: 12 };

export function getPlanRank(status: PlanId | "free"): number {
  return status === "free" ? -1 : PLAN_IDS.indexOf(status);
}

export function addBillingPeriod(date: Date, planId: SubscriptionPlanId): Date {
  return addMonths(date, BILLING_PERIOD_MONTHS[planId]);
}
