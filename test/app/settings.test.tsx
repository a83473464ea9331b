import { screen } from "@testing-library/react-native";
import { addYears } from "date-fns/addYears";

import { TEST_NOW } from "@/test/fakes/fakeServices";
import { renderPremiumApp, setOwnedPlan } from "@/test/helpers/premium";
import { pressButton, renderApp, renderAppWithData, setAppStatus } from "@/test/helpers/renderApp";
import { createServicesWithData } from "@/test/helpers/stores";

jest.mock("expo-constants", () => ({ expoConfig: { version: "3.1.4" } }));

/** Returns to the foreground with a store that confirms only `transaction`. */
async function reportTransaction({ billing }, transaction) {
  const answer = { transactions: [{ transactionId: "1", ...transaction }], isConfirmed: true };
  jest.spyOn(billing, "getCurrentEntitlements").mockResolvedValue(answer);
  await setAppStatus("active");
}

test("launches while the store does not answer", async () => {
  const services = await createServicesWithData();
  services.billing.getCurrentEntitlements = () => new Promise(() => {});
  await renderApp(services);
  await pressButton("Settings");
  expect(screen.getByText("Free plan")).toBeOnTheScreen();
});

test.each([
  [true, "2027-06-15T12:00:00Z", "Renews on June 15, 2027."],
  [false, "2027-06-15T12:00:00Z", "Ends on June 15, 2027."],
  [true, null, "Renews until you cancel."],
])(
  "describes isAutoRenewing %p and expiresAt %p as %p",
  async (isAutoRenewing, expiresAt, expectedText) => {
    const services = await renderAppWithData();
    await pressButton("Settings");
    await reportTransaction(services, { planId: "yearly", isAutoRenewing, expiresAt });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("shows the free plan after a refund event", async () => {
  const services = await renderPremiumApp();
  await pressButton("Settings");
  await setOwnedPlan(services, "none");
  expect(screen.getByText("Free plan")).toBeOnTheScreen();
});

test("shows premium as paused after an offline lapse", async () => {
  const { billing, clock } = await renderPremiumApp();
  await pressButton("Settings");
  billing.configure({ billingOutcome: "offline" });
  clock.setNow(addYears(TEST_NOW, 2));
  await setAppStatus("active");
  expect(screen.getByText("Premium is paused")).toBeOnTheScreen();
});

test("opens the store's subscription page", async () => {
  const { billing } = await renderPremiumApp();
  await pressButton("Settings");
  await pressButton("Manage subscription");
  expect(billing.openSubscriptionPage).toHaveBeenCalledTimes(1);
});

test("shows the version of the app config", async () => {
  await renderAppWithData();
  await pressButton("Settings");
  expect(screen.getByText("3.1.4")).toBeOnTheScreen();
});

test("shows the license text of a bundled font", async () => {
  await renderAppWithData();
  await pressButton("Settings");
  await pressButton("Licenses");
  await pressButton(/^Lora/);
  expect(screen.getByText(/The Lora Project Authors.*SIL Open Font License/)).toBeOnTheScreen();
});
