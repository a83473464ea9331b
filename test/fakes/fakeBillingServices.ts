import { createStore } from "zustand/vanilla";

import { createFakeBilling } from "@/dev/fakes/fakeBilling";

function createFakeSecureStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
  };
}

/** `billing.configure` takes the dev settings `billingOutcome`, `billingDelayMs` and `ownedPlan`. */
export function createFakeBillingServices(clock) {
  const settings = createStore(() => ({
    billingOutcome: "success",
    billingDelayMs: 0,
    ownedPlan: "none",
  }));
  const { billing, networkStatus } = createFakeBilling(clock, settings);
  return {
    billing: {
      ...billing,
      configure: settings.setState,
      openSubscriptionPage: jest.fn(async () => {}),
    },
    networkStatus,
    secureStorage: createFakeSecureStorage(),
  };
}
