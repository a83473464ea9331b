import { devSettings } from "@/dev/devSettings";
import type { Clock } from "@/services/clock";
import type { Services } from "@/services/services";

import { createFakeBilling } from "./fakeBilling";

export function createDevBillingServices(clock: Clock): Partial<Services> {
  return createFakeBilling(clock, devSettings);
}
