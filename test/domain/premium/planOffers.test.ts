import { getPlanOffers, getSelectedOffer } from "@/domain/premium/planOffers";

const PRODUCTS = [
  { planId: "monthly", displayPrice: "2,99 €" },
  { planId: "yearly", displayPrice: "19,99 €" },
  { planId: "lifetime", displayPrice: "49,99 €" },
];

function createOffers(context = {}) {
  return getPlanOffers({ products: PRODUCTS, activePlanId: null, pendingPlanId: null, ...context });
}

test.each([
  ["a free user", {}, ["available", "available", "available"]],
  ["a subscriber", { activePlanId: "monthly" }, ["available", "current", "available"]],
  ["a lifetime owner", { activePlanId: "lifetime" }, ["included", "included", "current"]],
  ["a pending purchase", { pendingPlanId: "lifetime" }, ["available", "available", "pending"]],
  ["missing products", { products: [PRODUCTS[0]] }, ["unavailable", "available", "unavailable"]],
])("returns the yearly, monthly and lifetime states for %s", (_, context, expectedStates) => {
  expect(createOffers(context).map(({ state }) => state)).toEqual(expectedStates);
});

test.each([
  ["yearly by default", {}, null, "yearly"],
  ["the chosen plan", { activePlanId: "monthly" }, "lifetime", "lifetime"],
  ["the current plan", { activePlanId: "monthly" }, null, "monthly"],
  ["the pending plan", { pendingPlanId: "lifetime" }, null, "lifetime"],
  ["another plan when the chosen one is missing", { products: [PRODUCTS[0]] }, "yearly", "monthly"],
])("selects %s", (_, context, chosenPlanId, expectedPlanId) => {
  expect(getSelectedOffer(createOffers(context), chosenPlanId).planId).toBe(expectedPlanId);
});
