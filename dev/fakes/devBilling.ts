import type { Clock } from "@/services/clock";
import type { Services } from "@/services/services";

export function createDevBillingServices(_clock: Clock): Partial<Services> {
  return {};
}
