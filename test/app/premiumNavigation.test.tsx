import { screen } from "@testing-library/react-native";

import { renderPremiumApp, setOwnedPlan } from "@/test/helpers/premium";
import { openTab, pressButton, renderAppWithData } from "@/test/helpers/renderApp";

const PROGRAM_ROW = /^A Kinder Voice/;
const FIRST_DAY_TITLE = /Listen first/;

async function openProgram() {
  await openTab("Practice");
  await pressButton(PROGRAM_ROW);
}

function isProgramOpen() {
  return screen.queryAllByText(FIRST_DAY_TITLE).length > 0;
}

test("Back from the destination after a purchase skips the Paywall", async () => {
  await renderAppWithData();
  await openProgram();
  await pressButton(/^Buy yearly/);
  await pressButton("Back");
  expect(screen.getByRole("button", { name: PROGRAM_ROW })).toBeOnTheScreen();
});

test("a restore opens the destination", async () => {
  const { billing } = await renderAppWithData();
  await openProgram();
  const transaction = { planId: "lifetime", transactionId: "1", expiresAt: null };
  billing.restore = async () => ({ transactions: [transaction], isConfirmed: true });
  await pressButton("Restore purchases");
  expect(isProgramOpen()).toBe(true);
});

test("an approval while Terms is open leads to the destination after Back", async () => {
  const services = await renderAppWithData();
  await openProgram();
  await pressButton("Terms");
  await setOwnedPlan(services, "yearly");
  expect(isProgramOpen()).toBe(false);
  await pressButton("Back");
  expect(isProgramOpen()).toBe(true);
});

test("a purchase from the locked state returns to the unlocked screen", async () => {
  const services = await renderPremiumApp();
  await openProgram();
  await setOwnedPlan(services, "none");
  await pressButton("See Premium plans");
  await pressButton(/^Buy yearly/);
  expect(isProgramOpen()).toBe(true);
});
