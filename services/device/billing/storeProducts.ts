import type { PlanId } from "@/domain/premium/plan";
import type { ProductType } from "@/modules/store-billing";

interface StoreProduct {
  planId: PlanId;
  productId: string;
  productType: ProductType;
}

/** The same ids in both stores. A Play purchase names no base plan, so each plan is a product. */
export const STORE_PRODUCTS: Record<PlanId, StoreProduct> = {
  monthly: { planId: "monthly", productId: "app.mornleaf.premium.monthly", productType: "subs" },
  yearly: { planId: "yearly", productId: "app.mornleaf.premium.yearly", productType: "subs" },
  lifetime: {
    planId: "lifetime",
    productId: "app.mornleaf.premium.lifetime",
    productType: "inapp",
  },
};

export const PRODUCT_TYPES: readonly ProductType[] = ["subs", "inapp"];

export function getProductIds(productType: ProductType): string[] {
  return Object.values(STORE_PRODUCTS)
    .filter((product) => product.productType === productType)
    .map(({ productId }) => productId);
}

export function findPlanId(productId: string): PlanId | undefined {
  return Object.values(STORE_PRODUCTS).find((product) => product.productId === productId)?.planId;
}
