import { createStoreBilling } from "@/services/device/billing/storeBilling";

export const MONTHLY_ID = "app.mornleaf.premium.monthly";
export const YEARLY_ID = "app.mornleaf.premium.yearly";
export const LIFETIME_ID = "app.mornleaf.premium.lifetime";

export function createResponse(code, items = [], message = "") {
  return JSON.stringify({ code, message, items });
}

/**
 * Returns the release `Billing` over a mocked native module, whose queries answer `successCode`
 * with the items in `purchases.subs` and `purchases.inapp`.
 */
export function createBillingOverFakeModule(protocol, successCode, purchases = {}) {
  const createSuccess = (items = []) => createResponse(successCode, items);
  const nativeModule = {
    queryProducts: jest.fn(async (_, productIds) =>
      createSuccess(productIds.map((productId) => ({ productId, displayPrice: "¥300" }))),
    ),
    queryPurchases: jest.fn(async (productType) => createSuccess(purchases[productType])),
    purchaseProduct: jest.fn(async () => createSuccess()),
    acknowledgePurchase: jest.fn(async () => createSuccess()),
    syncPurchases: jest.fn(async () => createSuccess()),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  const networkStatus = { isOnline: jest.fn(async () => true) };
  const openUrl = jest.fn(async () => true);
  const billing = createStoreBilling({ nativeModule, protocol, networkStatus, openUrl });
  return { billing, nativeModule, networkStatus, openUrl };
}
