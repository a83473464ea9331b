import { addMonths } from "date-fns/addMonths";

import { isPremiumActive } from "@/domain/premium/entitlement";
import { PLAY_PROTOCOL } from "@/services/device/billing/playProtocol";
import { createAppStore } from "@/state/appStore";
import { createFakeServices, TEST_NOW } from "@/test/fakes/fakeServices";
import {
  createBillingOverFakeModule,
  createResponse,
  LIFETIME_ID,
  MONTHLY_ID,
  YEARLY_ID,
} from "@/test/fakes/fakeStoreModule";

const OK = 0;
const SERVICE_UNAVAILABLE = 2;
const BILLING_UNAVAILABLE = 3;
const ITEM_ALREADY_OWNED = 7;
const PENDING_FIELDS = { purchaseState: 2, orderId: undefined, isAcknowledged: false };

function createPurchase(productId, fields = {}) {
  return {
    products: [productId],
    purchaseToken: `token-${productId}`,
    orderId: "GPA.3301-1234-5678-90123",
    purchaseState: 1,
    isAcknowledged: true,
    isAutoRenewing: productId !== LIFETIME_ID,
    ...fields,
  };
}

function createPlayBilling(purchases) {
  return createBillingOverFakeModule(PLAY_PROTOCOL, OK, purchases);
}

/** Makes the query for `failingType` fail, and the other one return `items`. */
function failOneQuery(nativeModule, failingType, items) {
  nativeModule.queryPurchases.mockImplementation(async (productType) =>
    productType === failingType ? createResponse(SERVICE_UNAVAILABLE) : createResponse(OK, items),
  );
}

describe("purchase", () => {
  function purchaseYearly(response, purchases) {
    const fake = createPlayBilling(purchases);
    fake.nativeModule.purchaseProduct.mockResolvedValue(response);
    return { ...fake, result: fake.billing.purchase("yearly") };
  }

  test("returns a transaction without an expiry", async () => {
    const { result } = purchaseYearly(createResponse(OK, [createPurchase(YEARLY_ID)]));
    expect((await result).transaction).toEqual({
      planId: "yearly",
      transactionId: "GPA.3301-1234-5678-90123",
      expiresAt: null,
      isAutoRenewing: true,
    });
  });

  test("acknowledges the new purchase", async () => {
    const purchase = createPurchase(YEARLY_ID, { isAcknowledged: false });
    const { result, nativeModule } = purchaseYearly(createResponse(OK, [purchase]));
    await result;
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(purchase.purchaseToken);
  });

  test("returns pending for purchaseState PENDING", async () => {
    const purchase = createPurchase(YEARLY_ID, PENDING_FIELDS);
    const { result } = purchaseYearly(createResponse(OK, [purchase]));
    expect(await result).toEqual({ status: "pending" });
  });

  test("returns the owned purchase after ITEM_ALREADY_OWNED", async () => {
    const subs = [createPurchase(YEARLY_ID)];
    const { result } = purchaseYearly(createResponse(ITEM_ALREADY_OWNED), { subs });
    expect((await result).transaction.planId).toBe("yearly");
  });

  test("rejects ITEM_ALREADY_OWNED when the query lists only another plan", async () => {
    const subs = [createPurchase(MONTHLY_ID)];
    const { result } = purchaseYearly(createResponse(ITEM_ALREADY_OWNED), { subs });
    await expect(result).rejects.toMatchObject({ failure: { type: "failed" } });
  });

  test.each([
    ["SERVICE_TIMEOUT", -3, { type: "unavailable" }],
    ["FEATURE_NOT_SUPPORTED", -2, { type: "unavailable" }],
    ["SERVICE_DISCONNECTED", -1, { type: "unavailable" }],
    ["USER_CANCELED", 1, { type: "cancelled" }],
    ["SERVICE_UNAVAILABLE", 2, { type: "unavailable" }],
    ["BILLING_UNAVAILABLE", 3, { type: "failed", storeMessage: "Store message" }],
    ["ITEM_UNAVAILABLE", 4, { type: "unavailable" }],
    ["DEVELOPER_ERROR", 5, { type: "failed", storeMessage: "Store message" }],
    ["ERROR", 6, { type: "failed", storeMessage: "Store message" }],
    ["ITEM_NOT_OWNED", 8, { type: "failed", storeMessage: "Store message" }],
    ["NETWORK_ERROR", 12, { type: "offline" }],
  ])("rejects %s (%i) with %j", async (_, code, failure) => {
    const { result } = purchaseYearly(createResponse(code, [], "Store message"));
    await expect(result).rejects.toMatchObject({ failure });
  });
});

describe("plan switch", () => {
  test.each([
    ["yearly", MONTHLY_ID, ["subs", YEARLY_ID, `token-${MONTHLY_ID}`, 5]],
    ["monthly", YEARLY_ID, ["subs", MONTHLY_ID, `token-${YEARLY_ID}`, 6]],
    ["lifetime", YEARLY_ID, ["inapp", LIFETIME_ID, null, 0]],
  ])("buys %s over %s with the arguments %j", async (planId, ownedId, expectedArguments) => {
    const { billing, nativeModule } = createPlayBilling({ subs: [createPurchase(ownedId)] });
    nativeModule.purchaseProduct.mockImplementation(async (_, productId) =>
      createResponse(OK, [createPurchase(productId)]),
    );
    await billing.purchase(planId);
    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(...expectedArguments);
  });

  test("returns the current plan when a deferred switch sends no purchase", async () => {
    const { billing } = createPlayBilling({ subs: [createPurchase(YEARLY_ID)] });
    expect((await billing.purchase("monthly")).transaction.planId).toBe("yearly");
  });

  test("starts no purchase flow when the subscription query fails", async () => {
    const { billing, nativeModule } = createPlayBilling();
    failOneQuery(nativeModule, "subs", []);
    await expect(billing.purchase("yearly")).rejects.toThrow();
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe("getCurrentEntitlements", () => {
  test("grants a purchase whose acknowledgement fails, and retries at the next query", async () => {
    const inapp = [createPurchase(LIFETIME_ID, { isAcknowledged: false })];
    const { billing, nativeModule } = createPlayBilling({ inapp });
    nativeModule.acknowledgePurchase.mockResolvedValueOnce(createResponse(SERVICE_UNAVAILABLE));
    expect((await billing.getCurrentEntitlements()).transactions).toHaveLength(1);
    await billing.getCurrentEntitlements();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test("does not acknowledge an acknowledged purchase", async () => {
    const { billing, nativeModule } = createPlayBilling({ subs: [createPurchase(YEARLY_ID)] });
    await billing.getCurrentEntitlements();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test("neither grants nor acknowledges a pending purchase", async () => {
    const inapp = [createPurchase(LIFETIME_ID, PENDING_FIELDS)];
    const { billing, nativeModule } = createPlayBilling({ inapp });
    expect((await billing.getCurrentEntitlements()).transactions).toEqual([]);
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test("returns the other query's purchase as unconfirmed when one query fails", async () => {
    const { billing, nativeModule } = createPlayBilling();
    failOneQuery(nativeModule, "inapp", [createPurchase(MONTHLY_ID)]);
    expect(await billing.getCurrentEntitlements()).toMatchObject({
      transactions: [{ planId: "monthly" }],
      isConfirmed: false,
    });
  });

  test("does not downgrade lifetime when only the subscription query succeeds", async () => {
    const { billing, nativeModule } = createPlayBilling({ inapp: [createPurchase(LIFETIME_ID)] });
    const store = createAppStore(createFakeServices({ billing }));
    await store.getState().refreshEntitlement();
    failOneQuery(nativeModule, "inapp", []);
    await store.getState().refreshEntitlement();
    expect(store.getState().entitlement.status).toBe("lifetime");
  });

  test("keeps a monthly subscription active 14 months after its first purchase", async () => {
    const { billing } = createPlayBilling({ subs: [createPurchase(MONTHLY_ID)] });
    const services = createFakeServices({ billing });
    const store = createAppStore(services);
    await store.getState().refreshEntitlement();
    services.clock.setNow(addMonths(TEST_NOW, 14));
    await store.getState().refreshEntitlement();
    expect(isPremiumActive(store.getState().entitlement, services.clock.getNow())).toBe(true);
  });
});

test("restores yearly as yearly on a fresh install", async () => {
  const { billing } = createPlayBilling({ subs: [createPurchase(YEARLY_ID)] });
  const store = createAppStore(createFakeServices({ billing }));
  await store.getState().restorePurchases();
  expect(store.getState().entitlement.status).toBe("yearly");
});

test("reports a device without Google Play as unavailable", async () => {
  const { billing, nativeModule } = createPlayBilling();
  nativeModule.queryProducts.mockResolvedValue(createResponse(BILLING_UNAVAILABLE));
  await expect(billing.getProducts()).rejects.toMatchObject({ failure: { type: "unavailable" } });
});
