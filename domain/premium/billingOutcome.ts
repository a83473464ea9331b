import type { PlanId } from "./plan";

export type BillingFailure =
  | { type: "cancelled" | "offline" | "unavailable" | "timeout" }
  | { type: "failed"; storeMessage: string };

/** How a purchase or a restore ended. "deferred" is a plan switch that starts at the next renewal. */
export type BillingOutcome =
  | BillingFailure
  | { type: "purchased" | "deferred" | "pending"; planId: PlanId }
  | { type: "restored" | "nothingToRestore" };
