import { z } from "zod";

import type { BillingFailure } from "@/domain/premium/billingOutcome";
import type { PlanId, PlanProduct } from "@/domain/premium/plan";
import type { PlanTransaction, StoreAnswer } from "@/domain/premium/storeAnswer";
import type { ProductType, StoreBillingModule } from "@/modules/store-billing";
import { type Billing, BillingError, type PurchaseResult } from "@/services/billing";
import type { NetworkStatus } from "@/services/networkStatus";

import { REPLACEMENT_MODES } from "./playProtocol";
import { findPlanId, getProductIds, PRODUCT_TYPES, STORE_PRODUCTS } from "./storeProducts";
import type { ResponseStatus, StoreProtocol, StorePurchase } from "./storeProtocol";

const responseSchema = z.object({
  code: z.union([z.string(), z.number()]),
  message: z.string(),
  items: z.array(z.unknown()),
});

const productSchema = z.object({ productId: z.string(), displayPrice: z.string() });

interface StoreResponse {
  status: ResponseStatus;
  items: unknown[];
}

interface Dependencies {
  /** Null in a binary without the native module, where every request fails as "unavailable". */
  nativeModule: StoreBillingModule | null;
  protocol: StoreProtocol;
  networkStatus: NetworkStatus;
  openUrl: (url: string) => Promise<unknown>;
}

function toTransaction(purchase: StorePurchase): PlanTransaction {
  const { planId, transactionId, expiresAt, isAutoRenewing } = purchase;
  return { planId, transactionId, expiresAt, isAutoRenewing };
}

function toPurchaseResult(purchase: StorePurchase | undefined): PurchaseResult {
  if (purchase?.state === "pending") return { status: "pending" };
  if (purchase?.state === "purchased") {
    return { status: "purchased", transaction: toTransaction(purchase) };
  }
  throw new BillingError({ type: "failed", storeMessage: purchase?.verificationError ?? "" });
}

/** The `Billing` of a release build: all policy over the native adapter's raw results. */
export function createStoreBilling(dependencies: Dependencies): Billing {
  const { nativeModule, protocol, networkStatus, openUrl } = dependencies;

  /** Resolves unless the response is a failure. Offline, stores report many unrelated codes. */
  async function callStore(
    sendRequest: (store: StoreBillingModule) => Promise<string>,
    { isPurchaseFlow = false } = {},
  ): Promise<StoreResponse> {
    if (!nativeModule) throw new BillingError({ type: "unavailable" });
    const json = await sendRequest(nativeModule);
    const { code, message, items } = responseSchema.parse(JSON.parse(json));
    const status = protocol.getResponseStatus(code, isPurchaseFlow);
    if (status === "success" || status === "pending" || status === "alreadyOwned") {
      return { status, items };
    }
    const failure: BillingFailure =
      status === "failed" ? { type: status, storeMessage: message } : { type: status };
    if (status !== "cancelled") await assertOnline();
    throw new BillingError(failure);
  }

  async function assertOnline(): Promise<void> {
    if (!(await networkStatus.isOnline())) throw new BillingError({ type: "offline" });
  }

  /** Play refunds a purchase not acknowledged in 3 days. The next query repeats a failed attempt. */
  function acceptPurchases(items: readonly unknown[]): StorePurchase[] {
    const purchases = items.flatMap((item) => protocol.parsePurchase(item) ?? []);
    for (const { needsAcknowledgement, purchaseToken } of purchases) {
      if (!needsAcknowledgement || purchaseToken === null) continue;
      callStore((store) => store.acknowledgePurchase(purchaseToken)).catch(() => null);
    }
    return purchases;
  }

  async function queryPurchases(productType: ProductType): Promise<StorePurchase[]> {
    return acceptPurchases((await callStore((store) => store.queryPurchases(productType))).items);
  }

  async function queryProducts(productType: ProductType): Promise<PlanProduct[]> {
    const productIds = getProductIds(productType);
    const { items } = await callStore((store) => store.queryProducts(productType, productIds));
    return items.flatMap((item) => {
      const { productId, displayPrice } = productSchema.parse(item);
      const planId = findPlanId(productId);
      return planId ? [{ planId, displayPrice }] : [];
    });
  }

  /** Rejects if a query failed and the other found no purchase to report. */
  async function getCurrentEntitlements(): Promise<StoreAnswer> {
    const wasOnline = await networkStatus.isOnline();
    const results = await Promise.allSettled(PRODUCT_TYPES.map(queryPurchases));
    const purchases = results.flatMap((result) =>
      result.status === "fulfilled" ? result.value : [],
    );
    const transactions = purchases.filter(({ state }) => state === "purchased").map(toTransaction);
    const failedQuery = results.find((result) => result.status === "rejected");
    if (failedQuery && transactions.length === 0) throw failedQuery.reason;
    const isVerified = purchases.every(({ state }) => state !== "unverified");
    return { transactions, isConfirmed: wasOnline && !failedQuery && isVerified };
  }

  /** A failed query rejects: without the old token, Play would start a second subscription. */
  async function getReplacement(planId: PlanId): Promise<{ token: string | null; mode: number }> {
    const subscriptions = planId === "lifetime" ? [] : await queryPurchases("subs");
    const token = subscriptions.find(
      (purchase) => purchase.state === "purchased" && purchase.planId !== planId,
    )?.purchaseToken;
    if (!token) return { token: null, mode: REPLACEMENT_MODES.none };
    const { chargeFullPrice, deferred } = REPLACEMENT_MODES;
    return { token, mode: planId === "yearly" ? chargeFullPrice : deferred };
  }

  return {
    getCurrentEntitlements,

    async getProducts() {
      const products = (await Promise.all(PRODUCT_TYPES.map(queryProducts))).flat();
      if (products.length === 0) await assertOnline();
      return products;
    },

    async purchase(planId) {
      const { productType, productId } = STORE_PRODUCTS[planId];
      const { token, mode } = await getReplacement(planId);
      const { status, items } = await callStore(
        (store) => store.purchaseProduct(productType, productId, token, mode),
        { isPurchaseFlow: true },
      );
      if (status === "pending") return { status };
      // Play sends no purchase with ITEM_ALREADY_OWNED, and may send none for a deferred switch.
      const purchases =
        items.length > 0 ? acceptPurchases(items) : await queryPurchases(productType);
      const requestedPurchase = purchases.find((purchase) => purchase.planId === planId);
      const deferringPurchase = status === "success" ? purchases[0] : undefined;
      return toPurchaseResult(requestedPurchase ?? deferringPurchase);
    },

    async restore() {
      await assertOnline();
      await callStore((store) => store.syncPurchases());
      return getCurrentEntitlements();
    },

    addChangeListener(listener) {
      const subscription = nativeModule?.addListener("onPurchasesChanged", listener);
      return () => subscription?.remove();
    },

    async openSubscriptionPage() {
      await openUrl(protocol.subscriptionPageUrl);
    },
  };
}
