import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";

import { PRODUCT_QUERY_TIMEOUT_MS, STORE_DIALOG_TIMEOUT_MS } from "@/constants/premium";
import { isPremiumActive } from "@/domain/premium/entitlement";
import { createAppStore } from "@/state/appStore";
import { createFakeServices, TEST_NOW } from "@/test/fakes/fakeServices";

const EMPTY_ANSWER = { transactions: [], isConfirmed: true };

let services;

/** Creates a store and refreshes it as a launch does, with `settings` applied to the fake Billing. */
async function launchWith(settings = {}) {
  services.billing.configure(settings);
  const store = createAppStore(services);
  await store.getState().refreshEntitlement();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

function getStatus(store) {
  return store.getState().entitlement.status;
}

function isPremium(store) {
  return isPremiumActive(store.getState().entitlement, services.clock.getNow());
}

/** Makes the next call of `object[methodName]` wait, and returns the function that resolves it. */
function deferNextCall(object, methodName) {
  let resolveCall;
  const promise = new Promise((resolve) => (resolveCall = resolve));
  jest.spyOn(object, methodName).mockReturnValueOnce(promise);
  return resolveCall;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

describe("refreshEntitlement", () => {
  test("applies the cache before the store answers", async () => {
    await launchWith({ ownedPlan: "yearly" });
    deferNextCall(services.billing, "getCurrentEntitlements");
    const store = createAppStore(services);
    void store.getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState()).toMatchObject({
      entitlement: { status: "yearly" },
      isEntitlementKnown: true,
    });
  });

  test("trusts lifetime offline after 10 years", async () => {
    await launchWith({ ownedPlan: "lifetime" });
    services.clock.setNow(addYears(TEST_NOW, 10));
    expect(isPremium(await launchWith({ billingOutcome: "offline" }))).toBe(true);
  });

  test.each([
    [6, true],
    [8, false],
  ])("offline %i days after expiresAt, premium is %p", async (dayCount, isExpectedActive) => {
    const { expiresAt } = (await launchWith({ ownedPlan: "monthly" })).getState().entitlement;
    services.clock.setNow(addDays(expiresAt, dayCount));
    expect(isPremium(await launchWith({ billingOutcome: "offline" }))).toBe(isExpectedActive);
  });

  test("keeps a lapse after the clock is set back", async () => {
    await launchWith({ ownedPlan: "monthly" });
    services.clock.setNow(addDays(TEST_NOW, 60));
    await launchWith({ billingOutcome: "offline" });
    services.clock.setNow(TEST_NOW);
    expect(isPremium(await launchWith())).toBe(false);
  });

  test("caches a refund", async () => {
    await launchWith({ ownedPlan: "lifetime" });
    await launchWith({ ownedPlan: "none" });
    expect(getStatus(await launchWith({ billingOutcome: "offline" }))).toBe("free");
  });

  test("keeps the cache when the query rejects", async () => {
    await launchWith({ ownedPlan: "yearly" });
    jest.spyOn(services.billing, "getCurrentEntitlements").mockRejectedValue(new Error("No store"));
    expect(getStatus(await launchWith())).toBe("yearly");
  });

  test("keeps the entitlement in memory when the cache write fails", async () => {
    services.secureStorage.setItem.mockRejectedValue(new Error("Keychain write failed"));
    expect(getStatus(await launchWith({ ownedPlan: "yearly" }))).toBe("yearly");
  });
});

describe("after a failed cache read", () => {
  beforeEach(async () => {
    await launchWith({ ownedPlan: "lifetime" });
    services.secureStorage.getItem.mockRejectedValueOnce(new Error("Keychain read failed"));
    services.secureStorage.setItem.mockClear();
  });

  test("the entitlement is unknown while offline", async () => {
    const store = await launchWith({ billingOutcome: "offline" });
    expect(store.getState().isEntitlementKnown).toBe(false);
  });

  test("an unconfirmed answer does not overwrite the cache", async () => {
    const transaction = { planId: "monthly", transactionId: "1", expiresAt: null };
    jest
      .spyOn(services.billing, "getCurrentEntitlements")
      .mockResolvedValue({ transactions: [transaction], isConfirmed: false });
    await launchWith();
    expect(services.secureStorage.setItem).not.toHaveBeenCalled();
  });

  test("the next refresh reads the cache again", async () => {
    const store = await launchWith({ billingOutcome: "offline" });
    await store.getState().refreshEntitlement();
    expect(getStatus(store)).toBe("lifetime");
  });

  test("a confirmed answer makes the entitlement known", async () => {
    expect((await launchWith()).getState().isEntitlementKnown).toBe(true);
  });
});

test("treats a cached value that fails validation as a failed read", async () => {
  services.secureStorage.getItem.mockResolvedValue('{"status":"platinum"}');
  const store = await launchWith({ billingOutcome: "offline" });
  expect(store.getState().isEntitlementKnown).toBe(false);
});

describe("purchasePlan", () => {
  test("caches the purchased plan", async () => {
    await (await launchWith()).getState().purchasePlan("yearly");
    expect(getStatus(await launchWith({ billingOutcome: "offline" }))).toBe("yearly");
  });

  test.each([
    ["cancel", { type: "cancelled" }],
    ["fail", { type: "failed", storeMessage: "Your payment method was declined." }],
    ["offline", { type: "offline" }],
    ["pending", { type: "pending", planId: "yearly" }],
  ])("with outcome %s leaves the entitlement unchanged", async (billingOutcome, expected) => {
    const store = await launchWith({ billingOutcome, ownedPlan: "monthly" });
    const { entitlement, purchasePlan } = store.getState();
    expect(await purchasePlan("yearly")).toEqual(expected);
    expect(store.getState().entitlement).toBe(entitlement);
  });

  test("clears pendingPlanId when the store reports the plan", async () => {
    const store = await launchWith({ billingOutcome: "pending" });
    await store.getState().purchasePlan("yearly");
    services.billing.configure({ ownedPlan: "yearly" });
    await store.getState().refreshEntitlement();
    expect(store.getState().pendingPlanId).toBeNull();
  });

  test("reports a switch from yearly to monthly as deferred", async () => {
    const { purchasePlan } = (await launchWith({ ownedPlan: "yearly" })).getState();
    expect(await purchasePlan("monthly")).toEqual({ type: "deferred", planId: "monthly" });
  });

  test("sends one request for two concurrent calls", async () => {
    const { purchasePlan } = (await launchWith()).getState();
    const purchase = jest.spyOn(services.billing, "purchase");
    await Promise.all([purchasePlan("yearly"), purchasePlan("yearly")]);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test("is not undone by a launch query that returns later", async () => {
    const resolveLaunchQuery = deferNextCall(services.billing, "getCurrentEntitlements");
    const store = createAppStore(services);
    const refresh = store.getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);
    await store.getState().purchasePlan("yearly");
    await jest.advanceTimersByTimeAsync(0);
    resolveLaunchQuery(EMPTY_ANSWER);
    await refresh;
    expect(getStatus(store)).toBe("yearly");
  });

  test("is not undone by a cache read that returns later", async () => {
    const resolveRead = deferNextCall(services.secureStorage, "getItem");
    const store = createAppStore(services);
    const refresh = store.getState().refreshEntitlement();
    await store.getState().purchasePlan("yearly");
    services.billing.configure({ billingOutcome: "offline" });
    resolveRead(null);
    await refresh;
    expect(getStatus(store)).toBe("yearly");
  });

  test("is not undone by a following query that does not list it yet", async () => {
    const store = await launchWith();
    jest.spyOn(services.billing, "getCurrentEntitlements").mockResolvedValue(EMPTY_ANSWER);
    await store.getState().purchasePlan("yearly");
    await jest.advanceTimersByTimeAsync(0);
    expect(getStatus(store)).toBe("yearly");
  });
});

describe("restorePurchases", () => {
  test("applies the plan of the store account", async () => {
    const store = await launchWith();
    services.billing.configure({ ownedPlan: "yearly" });
    expect(await store.getState().restorePurchases()).toEqual({ type: "restored" });
    expect(getStatus(store)).toBe("yearly");
  });

  test("is not undone by an empty query during the store's sign-in", async () => {
    const store = await launchWith();
    const resolveRestore = deferNextCall(services.billing, "restore");
    const restore = store.getState().restorePurchases();
    await store.getState().refreshEntitlement();
    const transaction = { planId: "lifetime", transactionId: "1", expiresAt: null };
    resolveRestore({ transactions: [transaction], isConfirmed: true });
    await restore;
    expect(getStatus(store)).toBe("lifetime");
  });

  test.each([
    [true, "nothingToRestore"],
    [false, "unavailable"],
  ])("reports an empty answer with isConfirmed %p as %s", async (isConfirmed, type) => {
    jest.spyOn(services.billing, "restore").mockResolvedValue({ transactions: [], isConfirmed });
    expect(await (await launchWith()).getState().restorePurchases()).toEqual({ type });
  });
});

describe("with a store that does not answer", () => {
  let store;
  beforeEach(async () => {
    store = await launchWith({ billingDelayMs: 2 * STORE_DIALOG_TIMEOUT_MS });
  });

  test("queryPlanProducts times out", async () => {
    const query = store.getState().queryPlanProducts();
    await jest.advanceTimersByTimeAsync(PRODUCT_QUERY_TIMEOUT_MS);
    expect(await query).toEqual({ type: "timeout" });
  });

  test("purchasePlan times out and allows another request", async () => {
    const purchase = store.getState().purchasePlan("yearly");
    await jest.advanceTimersByTimeAsync(STORE_DIALOG_TIMEOUT_MS);
    expect(await purchase).toEqual({ type: "timeout" });
    expect(store.getState().activeBillingRequest).toBeNull();
  });

  test("a purchase that completes after the timeout still applies", async () => {
    void store.getState().purchasePlan("yearly");
    await jest.advanceTimersByTimeAsync(2 * STORE_DIALOG_TIMEOUT_MS);
    expect(getStatus(store)).toBe("yearly");
  });
});
