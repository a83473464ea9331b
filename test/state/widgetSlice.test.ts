import { createAppStore } from "@/state/appStore";
import { launchPremiumStore } from "@/test/helpers/premiumStore";
import { createAffirmations } from "@/test/helpers/records";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

function createServices() {
  return createServicesWithData({ affirmations: createAffirmations(["I am calm"]) });
}

async function launchSyncedStore(ownedPlan = "yearly") {
  const services = await createServices();
  const store = await launchPremiumStore(services, ownedPlan);
  await store.getState().syncWidgets();
  return { store, widgetBridge: services.widgetBridge };
}

test("writes no snapshot before the entitlement is known", async () => {
  const services = await createServices();
  const store = await launchStore(services);
  await store.getState().syncWidgets({ isForced: true });
  expect(services.widgetBridge.snapshots).toEqual([]);
});

test("writes no snapshot before the sections are loaded", async () => {
  const services = await createServices();
  const store = createAppStore(services);
  await store.getState().refreshEntitlement();
  await store.getState().syncWidgets({ isForced: true });
  expect(services.widgetBridge.snapshots).toEqual([]);
});

test("skips a snapshot that equals the last one", async () => {
  const { store, widgetBridge } = await launchSyncedStore();
  await store.getState().syncWidgets();
  expect(widgetBridge.snapshots).toHaveLength(1);
});

test("writes an unchanged snapshot when isForced is true", async () => {
  const { store, widgetBridge } = await launchSyncedStore();
  await store.getState().syncWidgets({ isForced: true });
  expect(widgetBridge.snapshots).toHaveLength(2);
});

test("repeats a failed write at the next sync", async () => {
  const { store, widgetBridge } = await launchSyncedStore();
  widgetBridge.writeSnapshot.mockRejectedValueOnce(new Error("No space left"));
  await store.getState().syncWidgets({ isForced: true });
  await store.getState().syncWidgets();
  expect(widgetBridge.snapshots).toHaveLength(2);
});

test("a subscription gives an integer premiumUntil after its expiry", async () => {
  const { store, widgetBridge } = await launchSyncedStore("monthly");
  const [{ premiumUntil }] = widgetBridge.snapshots;
  expect(Number.isInteger(premiumUntil)).toBe(true);
  expect(premiumUntil * 1000).toBeGreaterThan(Date.parse(store.getState().entitlement.expiresAt));
});

test("lifetime access gives premium slots with no premiumUntil", async () => {
  const { widgetBridge } = await launchSyncedStore("lifetime");
  expect(widgetBridge.snapshots[0]).toMatchObject({
    premiumSlots: expect.any(Array),
    premiumUntil: null,
  });
});
