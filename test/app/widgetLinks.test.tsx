import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeServices } from "@/test/fakes/fakeServices";
import { tapCard } from "@/test/helpers/cardGestures";
import { createAffirmations } from "@/test/helpers/records";
import {
  flushEffects,
  openTab,
  pressButton,
  renderApp,
  renderAppWithData,
} from "@/test/helpers/renderApp";

// The daily card is "Three".
const affirmations = createAffirmations(["One", { id: "a/b c", text: "Two" }, "Three"]);

async function openUrl(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await flushEffects();
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

test("a cold start shows the linked affirmation", async () => {
  Linking.getInitialURL.mockResolvedValue("mornleaf://affirmation/a%2Fb%20c");
  await renderAppWithData({ affirmations });
  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
});

test("a warm start shows the linked affirmation from a pushed screen", async () => {
  await renderAppWithData({ affirmations });
  await openTab("Collection");
  await pressButton("Add affirmation");
  await openUrl("mornleaf://affirmation/affirmation-0");
  expect(screen.getByRole("button", { name: "One, 1 of 3" })).toBeOnTheScreen();
});

test("a warm start closes the sheet of another tab", async () => {
  await renderAppWithData({ affirmations });
  await openTab("Collection");
  await pressButton("Collection menu");
  await openUrl("mornleaf://affirmation/affirmation-0");
  expect(screen.getByRole("button", { name: "One, 1 of 3" })).toBeOnTheScreen();
});

test("a warm start cancels an open confirmation", async () => {
  await renderAppWithData({ affirmations });
  await openTab("Collection");
  await pressButton("Options for One");
  await pressButton("Delete");
  await openUrl("mornleaf://affirmation/affirmation-0");
  expect(screen.getByRole("button", { name: "One, 1 of 3" })).toBeOnTheScreen();
});

test("a premium link opens the Paywall", async () => {
  await renderAppWithData({ affirmations });
  await openUrl("mornleaf://premium");
  expect(screen.getByText("Mornleaf Premium")).toBeOnTheScreen();
});

test("a deleted id shows the daily card", async () => {
  await renderAppWithData({ affirmations });
  await tapCard();
  await openUrl("mornleaf://affirmation/deleted");
  expect(screen.getByText("Today’s card · 3 of 3")).toBeOnTheScreen();
});

test("a link does not skip onboarding", async () => {
  Linking.getInitialURL.mockResolvedValue("mornleaf://affirmation/affirmation-0");
  await renderApp(createFakeServices());
  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});
