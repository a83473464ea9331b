import { Platform } from "react-native";

import { devSettings } from "@/dev/devSettings";
import type { Clock } from "@/services/clock";
import type { Services } from "@/services/services";

import { createFakeBilling } from "./fakeBilling";

/** The preview reads `ownedPlan` from its URL at launch, so a purchase survives a reload. */
function writeOwnedPlanToUrl(): void {
  const url = new URL(window.location.href);
  url.searchParams.set("ownedPlan", devSettings.getState().ownedPlan);
  window.history.replaceState(null, "", url);
}

export function createDevBillingServices(clock: Clock): Partial<Services> {
  const services = createFakeBilling(clock, devSettings);
  if (Platform.OS === "web") services.billing.addChangeListener(writeOwnedPlanToUrl);
  return services;
}
