import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fakes/fakeServices";
import { enterText, pressButton, renderApp, restartApp } from "@/test/helpers/renderApp";

async function openFirstAffirmationForm() {
  const services = await renderApp(createFakeServices());
  for (let slideIndex = 0; slideIndex < 3; slideIndex += 1) await pressButton("Continue");
  return services;
}

test("shows the first affirmation on Today", async () => {
  await openFirstAffirmationForm();
  await enterText("Affirmation", "  I trust my pace ");
  await pressButton("Make it my card");
  expect(screen.getByRole("button", { name: /^I trust my pace, Today’s card/ })).toBeOnTheScreen();
});

test("does not show again after Skip and a restart", async () => {
  const services = await openFirstAffirmationForm();
  await pressButton("Skip");
  await restartApp(services);
  expect(screen.getByText("Your collection is empty")).toBeOnTheScreen();
});

test("asks before Skip discards typed text", async () => {
  await openFirstAffirmationForm();
  await enterText("Affirmation", "I am");
  await pressButton("Skip");
  await pressButton("Keep writing");
  expect(screen.getByLabelText("Affirmation")).toHaveDisplayValue("I am");
});
