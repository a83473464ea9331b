import { screen } from "@testing-library/react-native";

import { renderPremiumApp } from "@/test/helpers/premium";
import { pressButton } from "@/test/helpers/renderApp";

test("acceptance 10: Restore offline shows a network error and keeps the cached status", async () => {
  const { billing, secureStorage } = await renderPremiumApp();
  const expectedCache = new Map(secureStorage.values);
  billing.configure({ billingOutcome: "offline" });

  await pressButton("Settings");
  await pressButton("Restore purchases");

  expect(screen.getByText("No internet connection")).toBeOnTheScreen();
  expect(screen.getByText("Premium · Yearly")).toBeOnTheScreen();
  expect(secureStorage.values).toEqual(expectedCache);
});
