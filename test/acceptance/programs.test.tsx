import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { STEP_CHANGE_DELAY_MS } from "@/constants/programs";
import { renderPremiumApp } from "@/test/helpers/premium";
import {
  enterText,
  flushEffects,
  openTab,
  pressButton,
  renderAppWithData,
} from "@/test/helpers/renderApp";

function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

async function openBuilder() {
  await openTab("Widgets");
  await pressButton(/^Design Medium/);
}

async function openProgram() {
  await openTab("Practice");
  await pressButton(/^A Kinder Voice/);
}

describe("a free user", () => {
  beforeEach(() => renderAppWithData());

  test("acceptance 8: opening the Builder shows the Paywall", async () => {
    await openBuilder();
    expect(queryHeading("Mornleaf Premium")).toBeOnTheScreen();
  });

  test("acceptance 8: opening a program shows the Paywall", async () => {
    await openProgram();
    expect(queryHeading("Mornleaf Premium")).toBeOnTheScreen();
  });

  if (Platform.OS === "ios") {
    test("acceptance 8: Lock Screen slot 2 is locked and opens the Paywall", async () => {
      await openTab("Widgets");
      await pressButton("Slot 2, Unlock with Premium");
      expect(queryHeading("Mornleaf Premium")).toBeOnTheScreen();
    });
  } else {
    test("acceptance 8: Lock Screen slots are absent on Android", async () => {
      await openTab("Widgets");
      expect(queryHeading("Home Screen")).toBeOnTheScreen();
      expect(screen.queryAllByText(/Lock Screen|Slot \d/)).toEqual([]);
    });
  }
});

describe("after buying the yearly plan from a program's Paywall", () => {
  beforeEach(async () => {
    await renderAppWithData();
    await openProgram();
    await pressButton(/^Buy yearly/);
  });

  test("acceptance 9: the program opens", () => {
    expect(screen.getByRole("button", { name: "Begin day 1" })).toBeOnTheScreen();
  });

  test("acceptance 9: the Builder opens", async () => {
    await pressButton("Back");
    await openBuilder();
    expect(queryHeading("Widget builder")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });

  test("acceptance 9: the status reads yearly", async () => {
    await pressButton("Back");
    await openTab("Today");
    await pressButton("Settings");
    expect(screen.getByText("Premium · Yearly")).toBeOnTheScreen();
  });

  if (Platform.OS === "ios") {
    test("acceptance 9: Lock Screen slot 2 is unlocked", async () => {
      await pressButton("Back");
      await openTab("Widgets");
      expect(screen.getByRole("button", { name: "Design Slot 2" })).toBeOnTheScreen();
    });
  }
});

test("acceptance 11: a saved reflection is in the Journal with the program's name", async () => {
  await renderPremiumApp();
  await openProgram();
  await pressButton("Begin day 1");
  await enterText("Your reflection", "I called myself careless.");
  await pressButton("Save to journal");
  await flushEffects(STEP_CHANGE_DELAY_MS);
  await pressButton("Back");
  await pressButton("Back");
  await openTab("Journal");

  const row = screen.getByRole("button", { name: /2027, I called myself careless/ });
  expect(row).toHaveTextContent(/A Kinder Voice · Day 1/);
});
