import { APP_STORE_PROTOCOL } from "@/services/device/billing/appStoreProtocol";
import { PLAY_PROTOCOL } from "@/services/device/billing/playProtocol";
import { createStoreBilling } from "@/services/device/billing/storeBilling";
import {
  createBillingOverFakeModule,
  createResponse,
  YEARLY_ID,
} from "@/test/fakes/fakeStoreModule";

const OFFLINE_ERROR = { failure: { type: "offline" } };

describe.each([
  ["the App Store", APP_STORE_PROTOCOL, "success", "systemError", "apps.apple.com"],
  ["Google Play", PLAY_PROTOCOL, 0, 6, "play.google.com"],
])("on %s", (_, protocol, successCode, errorCode, expectedHost) => {
  let billing, nativeModule, networkStatus, openUrl;
  beforeEach(() => {
    ({ billing, nativeModule, networkStatus, openUrl } = createBillingOverFakeModule(
      protocol,
      successCode,
    ));
  });

  test("getProducts returns the three plans with the store's price text", async () => {
    expect(await billing.getProducts()).toEqual([
      { planId: "monthly", displayPrice: "¥300" },
      { planId: "yearly", displayPrice: "¥300" },
      { planId: "lifetime", displayPrice: "¥300" },
    ]);
  });

  test("getProducts omits a plan whose product id the store does not know", async () => {
    const items = [{ productId: YEARLY_ID, displayPrice: "¥300" }];
    nativeModule.queryProducts.mockResolvedValueOnce(createResponse(successCode, items));
    expect((await billing.getProducts()).map(({ planId }) => planId)).toEqual([
      "yearly",
      "lifetime",
    ]);
  });

  test("getProducts rejects an empty list as offline without connectivity", async () => {
    networkStatus.isOnline.mockResolvedValue(false);
    nativeModule.queryProducts.mockResolvedValue(createResponse(successCode));
    await expect(billing.getProducts()).rejects.toMatchObject(OFFLINE_ERROR);
  });

  test("purchase rejects a generic error as offline without connectivity", async () => {
    networkStatus.isOnline.mockResolvedValue(false);
    nativeModule.purchaseProduct.mockResolvedValue(createResponse(errorCode));
    await expect(billing.purchase("lifetime")).rejects.toMatchObject(OFFLINE_ERROR);
  });

  test("getCurrentEntitlements does not confirm an empty answer offline", async () => {
    networkStatus.isOnline.mockResolvedValue(false);
    expect((await billing.getCurrentEntitlements()).isConfirmed).toBe(false);
  });

  test("restore rejects as offline without connectivity", async () => {
    networkStatus.isOnline.mockResolvedValue(false);
    await expect(billing.restore()).rejects.toMatchObject(OFFLINE_ERROR);
  });

  test("restore confirms an account without purchases", async () => {
    expect(await billing.restore()).toEqual({ transactions: [], isConfirmed: true });
  });

  test("addChangeListener subscribes to the native event", () => {
    const listener = jest.fn();
    billing.addChangeListener(listener);
    expect(nativeModule.addListener).toHaveBeenCalledWith("onPurchasesChanged", listener);
  });

  test("the function that addChangeListener returns removes the subscription", () => {
    billing.addChangeListener(jest.fn())();
    expect(nativeModule.addListener.mock.results[0].value.remove).toHaveBeenCalled();
  });

  test(`openSubscriptionPage opens ${expectedHost}`, async () => {
    await billing.openSubscriptionPage();
    expect(new URL(openUrl.mock.calls[0][0]).host).toBe(expectedHost);
  });
});

test.each(["getProducts", "purchase", "restore", "getCurrentEntitlements"])(
  "%s rejects as unavailable without the native module",
  async (methodName) => {
    const networkStatus = { isOnline: async () => true };
    const billing = createStoreBilling({
      nativeModule: null,
      protocol: PLAY_PROTOCOL,
      networkStatus,
    });
    await expect(billing[methodName]("yearly")).rejects.toMatchObject({
      failure: { type: "unavailable" },
    });
  },
);
