import type { Billing } from "@/services/billing";
import type { Services } from "@/services/services";

export function createDeviceBilling(_services: Pick<Services, "clock" | "networkStatus">): Billing {
  return {};
}
