import { isPremiumActive } from "@/domain/premium/entitlement";
import { APP_STORE_PROTOCOL } from "@/services/device/billing/appStoreProtocol";
import { createAppStore } from "@/state/appStore";
import { createFakeServices, TEST_NOW } from "@/test/fakes/fakeServices";
import {
  createBillingOverFakeModule,
  createResponse,
  LIFETIME_ID,
  YEARLY_ID,
} from "@/test/fakes/fakeStoreModule";

const YEARLY = {
  transactionId: "2000000123",
  productId: YEARLY_ID,
  expirationDate: Date.parse("2027-06-01T08:00:00.000Z"),
  isUpgraded: false,
  willAutoRenew: true,
};
const LIFETIME = { transactionId: "2000000124", productId: LIFETIME_ID, isUpgraded: false };
const UNVERIFIED = { ...YEARLY, verificationError: "The signature is invalid." };

function createAppStoreBilling(purchases) {
  return createBillingOverFakeModule(APP_STORE_PROTOCOL, "success", purchases);
}

function purchaseYearly(response) {
  const { billing, nativeModule } = createAppStoreBilling();
  nativeModule.purchaseProduct.mockResolvedValue(response);
  return billing.purchase("yearly");
}

describe("purchase", () => {
  test("returns a verified transaction with the store's expiry", async () => {
    expect(await purchaseYearly(createResponse("success", [YEARLY]))).toEqual({
      status: "purchased",
      transaction: {
        planId: "yearly",
        transactionId: "2000000123",
        expiresAt: "2027-06-01T08:00:00.000Z",
        isAutoRenewing: true,
      },
    });
  });

  test("returns pending for Ask to Buy", async () => {
    expect(await purchaseYearly(createResponse("pending"))).toEqual({ status: "pending" });
  });

  test.each([
    ["userCancelled", { type: "cancelled" }],
    ["networkError", { type: "offline" }],
    ["productUnavailable", { type: "unavailable" }],
    ["purchaseNotAllowed", { type: "failed", storeMessage: "Store message" }],
    ["notAvailableInStorefront", { type: "failed", storeMessage: "Store message" }],
    ["systemError", { type: "failed", storeMessage: "Store message" }],
    ["unknown", { type: "failed", storeMessage: "Store message" }],
  ])("rejects code %s with %j", async (code, failure) => {
    const purchase = purchaseYearly(createResponse(code, [], "Store message"));
    await expect(purchase).rejects.toMatchObject({ failure });
  });

  test("rejects an unverified transaction with the verification error", async () => {
    await expect(purchaseYearly(createResponse("success", [UNVERIFIED]))).rejects.toMatchObject({
      failure: { type: "failed", storeMessage: "The signature is invalid." },
    });
  });

  test("returns the yearly transaction for a downgrade to monthly", async () => {
    const { billing, nativeModule } = createAppStoreBilling({ subs: [YEARLY] });
    nativeModule.purchaseProduct.mockResolvedValue(createResponse("success", [YEARLY]));
    expect((await billing.purchase("monthly")).transaction.planId).toBe("yearly");
  });
});

describe("getCurrentEntitlements", () => {
  test("returns a non-consumable without expiry or renewal", async () => {
    const { billing } = createAppStoreBilling({ inapp: [LIFETIME] });
    expect((await billing.getCurrentEntitlements()).transactions).toEqual([
      { planId: "lifetime", transactionId: "2000000124", expiresAt: null, isAutoRenewing: false },
    ]);
  });

  test("neither grants nor confirms an unverified transaction", async () => {
    const { billing } = createAppStoreBilling({ subs: [UNVERIFIED] });
    expect(await billing.getCurrentEntitlements()).toEqual({
      transactions: [],
      isConfirmed: false,
    });
  });

  test.each([
    ["revoked", { revocationDate: 1_799_000_000_000 }],
    ["upgraded", { isUpgraded: true }],
    ["of another product", { productId: "app.mornleaf.other" }],
  ])("omits a transaction that is %s", async (_, fields) => {
    const { billing } = createAppStoreBilling({ subs: [{ ...YEARLY, ...fields }] });
    expect(await billing.getCurrentEntitlements()).toEqual({ transactions: [], isConfirmed: true });
  });

  test("keeps premium active on day 20 of a billing grace period", async () => {
    const expirationDate = TEST_NOW.getTime() - 20 * 24 * 3_600_000;
    const { billing } = createAppStoreBilling({ subs: [{ ...YEARLY, expirationDate }] });
    const store = createAppStore(createFakeServices({ billing }));
    await store.getState().refreshEntitlement();
    expect(isPremiumActive(store.getState().entitlement, TEST_NOW)).toBe(true);
  });

  test("does not call AppStore.sync", async () => {
    const { billing, nativeModule } = createAppStoreBilling();
    await billing.getCurrentEntitlements();
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe("restore", () => {
  test("restores yearly as yearly on a fresh install, after the sync", async () => {
    const purchases = {};
    const { billing, nativeModule } = createAppStoreBilling(purchases);
    nativeModule.syncPurchases.mockImplementation(async () => {
      purchases.subs = [YEARLY];
      return createResponse("success");
    });
    const store = createAppStore(createFakeServices({ billing }));
    await store.getState().restorePurchases();
    expect(store.getState().entitlement.status).toBe("yearly");
  });

  test("rejects as cancelled when the user dismisses the sign-in", async () => {
    const { billing, nativeModule } = createAppStoreBilling();
    nativeModule.syncPurchases.mockResolvedValue(createResponse("userCancelled"));
    await expect(billing.restore()).rejects.toMatchObject({ failure: { type: "cancelled" } });
  });
});
