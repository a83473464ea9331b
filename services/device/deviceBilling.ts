import { type Billing, BillingError } from "@/services/billing";
import type { Services } from "@/services/services";

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError({ type: "unavailable" }));
}

export function createDeviceBilling(_services: Pick<Services, "clock" | "networkStatus">): Billing {
  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getCurrentEntitlements: rejectAsUnavailable,
    addChangeListener: () => () => {},
    openSubscriptionPage: rejectAsUnavailable,
  };
}
