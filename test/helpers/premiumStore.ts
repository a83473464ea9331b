import { launchStore } from "./stores";

/** Like `launchStore`, with the entitlement refreshed from an account that owns `ownedPlan`. */
export async function launchPremiumStore(services, ownedPlan = "yearly") {
  services.billing.configure({ ownedPlan });
  const store = await launchStore(services);
  await store.getState().refreshEntitlement();
  return store;
}
