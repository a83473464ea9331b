import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fakes/fakeServices";
import { tapCard } from "@/test/helpers/cardGestures";
import { createAffirmations } from "@/test/helpers/records";
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  renderAppWithData,
  restartApp,
} from "@/test/helpers/renderApp";

async function addAffirmationOnFreshInstall(text) {
  const services = await renderApp(createFakeServices());
  for (const label of ["Continue", "Continue", "Continue", "Skip"]) await pressButton(label);
  await openTab("Collection");
  await pressButton("Write an affirmation");
  await enterText("Affirmation", text);
  await pressButton("Save");
  return services;
}

test("acceptance 1: an affirmation added from Collection is listed and shows on Today", async () => {
  await addAffirmationOnFreshInstall("I am calm");

  expect(screen.getByText("1 affirmation")).toBeOnTheScreen();
  await openTab("Today");
  expect(screen.getByText("I am calm")).toBeOnTheScreen();
});

test("acceptance 1: the added affirmation shows after a restart", async () => {
  const services = await addAffirmationOnFreshInstall("I am calm");

  await restartApp(services);

  expect(screen.getByText("I am calm")).toBeOnTheScreen();
});

test("acceptance 6: three taps on a collection of three wrap to the first card shown", async () => {
  await renderAppWithData({ affirmations: createAffirmations(["One", "Two", "Three"]) });
  expect(screen.getByText("Three")).toBeOnTheScreen();

  for (const expectedText of ["One", "Two", "Three"]) {
    await tapCard();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});
