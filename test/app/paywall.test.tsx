import { fireEvent, screen } from "@testing-library/react-native";

import { PRODUCT_QUERY_TIMEOUT_MS, STORE_DIALOG_TIMEOUT_MS } from "@/constants/premium";
import { createFakeWidgetBridge } from "@/test/fakes/fakeWidgetBridge";
import { setOwnedPlan } from "@/test/helpers/premium";
import { flushEffects, pressButton, pressControl, renderApp } from "@/test/helpers/renderApp";
import { createServicesWithData } from "@/test/helpers/stores";

const BUY_YEARLY = "Buy yearly · $19.99";
const NEVER_MS = 3_600_000;

async function openPaywall(billingSettings = {}, serviceOverrides = {}) {
  const services = await createServicesWithData({}, serviceOverrides);
  services.billing.configure(billingSettings);
  await renderApp(services);
  await pressButton("Settings");
  await pressButton(/See Premium plans|Change plan/);
  return services;
}

describe("plans", () => {
  test("lists the three plans with the store's prices", async () => {
    await openPaywall();
    expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)).toEqual([
      "Yearly, Renews every year, $19.99",
      "Monthly, Renews every month, $2.99",
      "Lifetime, One payment, $49.99",
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("with supportsLockScreen %p mentions the Lock Screen %i times", async (flag, count) => {
    const widgetBridge = { ...createFakeWidgetBridge(), supportsLockScreen: flag };
    await openPaywall({}, { widgetBridge });
    expect(screen.queryAllByText(/Lock Screen slots/)).toHaveLength(count);
  });

  test("loads the prices on Retry after the connection returns", async () => {
    const { billing } = await openPaywall({ billingOutcome: "offline" });
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    billing.configure({ billingOutcome: "success" });
    await pressButton("Retry");
    expect(screen.getByRole("button", { name: BUY_YEARLY })).toBeEnabled();
  });

  test("offers Retry when the price query times out", async () => {
    await openPaywall({ billingDelayMs: NEVER_MS });
    expect(screen.getByRole("button", { name: "Loading prices…" })).toBeBusy();
    await flushEffects(PRODUCT_QUERY_TIMEOUT_MS);
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  test.each([
    ["Terms", "Renewal and cancelling"],
    ["Privacy", "What you write stays here"],
  ])("opens the bundled %s page", async (linkName, expectedHeading) => {
    await openPaywall();
    await pressButton(linkName);
    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  test("returns to Settings, where the status reads yearly", async () => {
    await openPaywall();
    await pressButton(BUY_YEARLY);
    expect(screen.getByText("Premium · Yearly")).toBeOnTheScreen();
  });

  test("buys the selected plan", async () => {
    await openPaywall();
    await pressControl("radio", /^Lifetime/);
    await pressButton("Buy lifetime · $49.99");
    expect(screen.getByText("Premium · Lifetime")).toBeOnTheScreen();
  });

  test("sends one request for a double tap", async () => {
    const { billing } = await openPaywall();
    billing.configure({ billingDelayMs: 1000 });
    const purchase = jest.spyOn(billing, "purchase");
    const buyButton = screen.getByRole("button", { name: BUY_YEARLY });
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await flushEffects(1000);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test("shows progress until the timeout, then a notice", async () => {
    const { billing } = await openPaywall();
    billing.configure({ billingDelayMs: NEVER_MS });
    await pressButton(BUY_YEARLY);
    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeBusy();
    await flushEffects(STORE_DIALOG_TIMEOUT_MS);
    expect(screen.getByText("The store hasn’t answered")).toBeOnTheScreen();
  });

  test("shows the store's message after a failure", async () => {
    await openPaywall({ billingOutcome: "fail" });
    await pressButton(BUY_YEARLY);
    expect(screen.getByRole("alert")).toHaveTextContent("Your payment method was declined.");
  });

  test("removes the failure notice when another plan is selected", async () => {
    await openPaywall({ billingOutcome: "fail" });
    await pressButton(BUY_YEARLY);
    await pressControl("radio", /^Monthly/);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("shows no error after a cancellation", async () => {
    await openPaywall({ billingOutcome: "cancel" });
    await pressButton(BUY_YEARLY);
    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByRole("button", { name: BUY_YEARLY })).toBeEnabled();
  });

  test("unlocks a pending purchase when the store reports its approval", async () => {
    const services = await openPaywall({ billingOutcome: "pending" });
    await pressButton(BUY_YEARLY);
    expect(screen.getByText("Your purchase is pending")).toBeOnTheScreen();
    await setOwnedPlan(services, "yearly");
    expect(screen.getByText("Premium · Yearly")).toBeOnTheScreen();
  });
});

test("shows the spec's message when there is nothing to restore", async () => {
  await openPaywall({ billingOutcome: "empty" });
  await pressButton("Restore purchases");
  expect(screen.getByText("No purchases found for this store account")).toBeOnTheScreen();
});

describe("for a subscriber", () => {
  test("selects the current plan", async () => {
    await openPaywall({ ownedPlan: "monthly" });
    expect(screen.getByRole("radio", { name: /^Monthly, Your plan/ })).toBeChecked();
  });

  test("switches from monthly to yearly", async () => {
    await openPaywall({ ownedPlan: "monthly" });
    await pressControl("radio", /^Yearly/);
    await pressButton("Switch to yearly · $19.99");
    expect(screen.getByRole("radio", { name: /^Yearly, Your plan/ })).toBeChecked();
  });

  test("warns that lifetime does not cancel the subscription", async () => {
    await openPaywall({ ownedPlan: "monthly" });
    await pressControl("radio", /^Lifetime/);
    expect(screen.getByText(/Lifetime doesn’t cancel your subscription/)).toBeOnTheScreen();
  });
});
