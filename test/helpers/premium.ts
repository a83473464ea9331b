import { act } from "@testing-library/react-native";

import { flushEffects, renderApp } from "./renderApp";
import { createServicesWithData } from "./stores";

/** Renders the app past onboarding for an owner of the yearly plan, and returns its services. */
export async function renderPremiumApp(data = {}, serviceOverrides = {}) {
  const services = await createServicesWithData(data, serviceOverrides);
  services.billing.configure({ ownedPlan: "yearly" });
  return renderApp(services);
}

/** Changes the store account under the running app. An `ownedPlan` of "none" ends premium. */
export async function setOwnedPlan(services, ownedPlan) {
  act(() => services.billing.configure({ ownedPlan }));
  await flushEffects();
}
