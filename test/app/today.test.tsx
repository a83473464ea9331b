import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { swipeCard, tapCard } from "@/test/helpers/cardGestures";
import { createAffirmations, createNumberedAffirmations } from "@/test/helpers/records";
import {
  flushEffects,
  pressButton,
  pressControl,
  renderApp,
  renderAppWithData,
  restartApp,
  setAppStatus,
} from "@/test/helpers/renderApp";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

// Day 11 modulo 3 selects "Three".
const affirmations = createAffirmations(["One", "Two", "Three"]);

describe("card", () => {
  test("offers Add when the collection is empty", async () => {
    await renderAppWithData();
    expect(screen.getByText("Your collection is empty")).toBeOnTheScreen();
    await pressButton("Add an affirmation");
    expect(screen.getByLabelText("Affirmation")).toBeOnTheScreen();
  });

  test.each([
    ["right", 120, "Two"],
    ["left", -120, "One"],
    ["under the distance threshold", 20, "Three"],
  ])("shows the expected card after a swipe %s", async (_name, translationX, expectedText) => {
    await renderAppWithData({ affirmations });
    await swipeCard(translationX);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("shows the previous card through its accessibility action", async () => {
    await renderAppWithData({ affirmations });
    fireEvent(screen.getByRole("button", { name: /^Three/ }), "accessibilityAction", {
      nativeEvent: { actionName: "previous" },
    });
    await flushEffects();
    expect(screen.getByText("Two")).toBeOnTheScreen();
  });

  test("keeps the selected card after a restart", async () => {
    const services = await renderAppWithData({ affirmations });
    await tapCard();
    await restartApp(services);
    expect(screen.getByText("One")).toBeOnTheScreen();
  });

  test("returns from a selected card to the daily card", async () => {
    await renderAppWithData({ affirmations });
    await tapCard();
    await pressButton("Back to today’s card");
    expect(screen.getByText("Today’s card · 3 of 3")).toBeOnTheScreen();
  });

  test("shows the new daily card when the app returns to the foreground on a later date", async () => {
    const services = await renderAppWithData({ affirmations });
    await tapCard();
    services.clock.setNow(new Date(2027, 0, 13, 7));
    await setAppStatus("active");
    expect(screen.getByText("Today’s card · 2 of 3")).toBeOnTheScreen();
  });

  test("shows the new daily card at midnight while the app stays open", async () => {
    const services = await createServicesWithData({ affirmations });
    services.clock.setNow(new Date(2027, 0, 11, 23, 59));
    await renderApp(services);
    services.clock.setNow(new Date(2027, 0, 12, 0, 0));
    await flushEffects(60_000);
    expect(screen.getByText("Today’s card · 1 of 3")).toBeOnTheScreen();
  });

  test.each([
    [4, true],
    [5, false],
  ])("with %d affirmations, offering starter packs is %s", async (affirmationCount, isOffered) => {
    await renderAppWithData({ affirmations: createNumberedAffirmations(affirmationCount) });
    expect(screen.queryByRole("button", { name: "Starter packs" }) !== null).toBe(isOffered);
  });

  test("stores a favorite", async () => {
    const services = await renderAppWithData({ affirmations });
    await pressButton("Add to favorites");
    await restartApp(services);
    expect(screen.getByRole("button", { name: "Remove from favorites" })).toBeOnTheScreen();
  });

  test("passes the captured image to the share sheet", async () => {
    const services = await renderAppWithData({ affirmations });
    await pressButton("Share card");
    await pressButton("Share image");
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      "file:///cache/capture.png",
      "image/png",
    );
  });
});

describe("Customize", () => {
  async function openCustomize() {
    const services = await renderAppWithData({ affirmations });
    await pressButton("Customize");
    return services;
  }

  async function getStoredCardStyle(services) {
    return (await launchStore(services)).getState().cardStyle;
  }

  test("applies the chosen font to the card", async () => {
    await openCustomize();
    await pressControl("radio", "Garamond");
    await pressButton("Done");
    expect(screen.getByText("Three")).toHaveStyle({ fontFamily: "EBGaramond_400Regular" });
  });

  test("stores a 32-bit slider minimum as 0.7", async () => {
    const services = await openCustomize();
    fireEvent(screen.getByLabelText("Card size"), "valueChange", Math.fround(0.7));
    await flushEffects();
    expect((await getStoredCardStyle(services)).cardScale).toBe(0.7);
  });

  test("stores a typed hex color", async () => {
    const services = await openCustomize();
    await pressControl("radio", "Custom color");
    fireEvent.changeText(screen.getByLabelText("Hex color"), "a1b2c3");
    await flushEffects();
    expect((await getStoredCardStyle(services)).cardColor).toBe("#A1B2C3");
  });

  test("stores a picked photo by its file name", async () => {
    const services = await openCustomize();
    await pressControl("radio", "Your photo");
    const { background } = await getStoredCardStyle(services);
    expect(services.fileStorage.listFileNames("photos")).toEqual([background]);
  });

  test("keeps the background and reports the failure when the photo copy fails", async () => {
    const services = await openCustomize();
    services.photoLibrary.createScaledCopy.mockRejectedValue(new Error("ENOSPC"));
    await pressControl("radio", "Your photo");
    expect(screen.getByText(/couldn’t be copied/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Dawn" })).toBeChecked();
  });

  test("closes on the Android back key", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await openCustomize();
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());
    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  });

  test("restores the default background on Reset", async () => {
    await openCustomize();
    await pressControl("radio", "Night");
    await pressButton("Reset");
    expect(screen.getByRole("radio", { name: "Dawn" })).toBeChecked();
  });
});
