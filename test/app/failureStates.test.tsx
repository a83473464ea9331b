import { screen } from "@testing-library/react-native";

import { DEFAULT_CARD_STYLE } from "@/domain/card/cardStyle";
import { createAffirmations } from "@/test/helpers/records";
import { pressButton, renderApp, renderAppWithData, restartApp } from "@/test/helpers/renderApp";
import { createServicesWithData } from "@/test/helpers/stores";

const affirmations = createAffirmations(["I am calm"]);

test("shows the card after Retry on a failed read", async () => {
  const services = await createServicesWithData({ affirmations });
  services.keyValueStorage.failingReadPattern = "affirmations";
  await renderApp(services);
  services.keyValueStorage.failingReadPattern = null;
  await pressButton("Retry");
  expect(screen.getByText("I am calm")).toBeOnTheScreen();
});

test("stores a change on Retry after a failed write", async () => {
  const services = await renderAppWithData({ affirmations });
  services.keyValueStorage.remainingWriteCount = 0;
  await pressButton("Add to favorites");
  expect(screen.getByText("Your changes aren’t saved yet")).toBeOnTheScreen();

  services.keyValueStorage.remainingWriteCount = Infinity;
  await pressButton("Retry");
  await restartApp(services);
  expect(screen.getByRole("button", { name: "Remove from favorites" })).toBeOnTheScreen();
});

test("reports an invalid record", async () => {
  await renderAppWithData({ affirmations: createAffirmations(["I am calm", { text: 7 }]) });
  expect(screen.getByText("1 saved item couldn’t be read")).toBeOnTheScreen();
});

test("returns to Today from the error boundary", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const cardStyle = { ...DEFAULT_CARD_STYLE, background: "photo.jpg" };
  const services = await createServicesWithData({ affirmations, cardStyle });
  const getFileUri = jest.spyOn(services.fileStorage, "getFileUri").mockImplementation(() => {
    throw new Error("Render failure");
  });
  await renderApp(services);
  getFileUri.mockRestore();
  await pressButton("Back to Today");
  consoleError.mockRestore();
  expect(screen.getByText("I am calm")).toBeOnTheScreen();
});
