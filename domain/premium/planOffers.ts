import type { PlanId, PlanProduct } from "./plan";

/** "included" is a subscription that the lifetime plan makes needless. */
export type PlanState = "available" | "current" | "pending" | "included" | "unavailable";

export interface PlanOffer {
  planId: PlanId;
  state: PlanState;
  /** Null until the store has given a price. */
  displayPrice: string | null;
}

interface PlanContext {
  /** Null while the prices are loading or could not be loaded. */
  products: readonly PlanProduct[] | null;
  activePlanId: PlanId | null;
  pendingPlanId: PlanId | null;
}

const DISPLAY_ORDER: readonly PlanId[] = ["yearly", "monthly", "lifetime"];

function getPlanState(planId: PlanId, context: PlanContext): PlanState {
  const { products, activePlanId, pendingPlanId } = context;
  if (planId === activePlanId) return "current";
  if (activePlanId === "lifetime") return "included";
  if (products && !products.some((product) => product.planId === planId)) return "unavailable";
  return planId === pendingPlanId ? "pending" : "available";
}

export function getPlanOffers(context: PlanContext): PlanOffer[] {
  return DISPLAY_ORDER.map((planId) => ({
    planId,
    state: getPlanState(planId, context),
    displayPrice:
      context.products?.find((product) => product.planId === planId)?.displayPrice ?? null,
  }));
}

export function isOfferSelectable({ state }: PlanOffer): boolean {
  return state !== "included" && state !== "unavailable";
}

/** Returns the offer of `chosenPlanId`, or else the current, the pending or the first open plan. */
export function getSelectedOffer(
  offers: readonly PlanOffer[],
  chosenPlanId: PlanId | null,
): PlanOffer | undefined {
  const selectableOffers = offers.filter(isOfferSelectable);
  return (
    selectableOffers.find(({ planId }) => planId === chosenPlanId) ??
    selectableOffers.find(({ state }) => state === "current") ??
    selectableOffers.find(({ state }) => state === "pending") ??
    selectableOffers[0]
  );
}
