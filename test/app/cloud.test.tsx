import { fireEvent, screen } from "@testing-library/react-native";

import * as cloudMotion from "@/domain/cloud/cloudMotion";
import { DEFAULT_CLOUD_SETTINGS } from "@/domain/cloud/cloudSettings";
import {
  getPhrasePosition,
  getPhraseTexts,
  measureMovement,
  openCloud,
  pressPhrase,
  setReduceMotion,
} from "@/test/helpers/cloud";
import { createAffirmations, createNumberedAffirmations } from "@/test/helpers/records";
import { flushEffects, pressButton, pressControl, setAppStatus } from "@/test/helpers/renderApp";
import { launchStore } from "@/test/helpers/stores";

const DATA = {
  affirmations: createAffirmations(["I am calm", { text: "I rest", isFavorite: true }]),
};

function withSettings(changes, data = DATA) {
  return { ...data, cloudSettings: { ...DEFAULT_CLOUD_SETTINGS, ...changes } };
}

async function performAccessibilityAction(text, actionName) {
  const phrase = screen.getByRole("button", { name: text });
  fireEvent(phrase, "accessibilityAction", { nativeEvent: { actionName } });
  await flushEffects(400);
}

describe("motion", () => {
  test.each(["drift", "swirl"])("%s moves the phrases", async (motion) => {
    await openCloud(withSettings({ motion }));
    expect(await measureMovement("I am calm")).toBeGreaterThan(0);
  });

  test("still does not move the phrases", async () => {
    await openCloud(withSettings({ motion: "still" }));
    expect(await measureMovement("I am calm")).toBe(0);
  });

  test("stops when reduce motion is switched on", async () => {
    await openCloud(DATA);
    await setReduceMotion(true);
    expect(await measureMovement("I am calm")).toBe(0);
  });

  test("stops while the app is in the background", async () => {
    await openCloud(DATA);
    await setAppStatus("background");
    expect(await measureMovement("I am calm")).toBe(0);
  });

  test("stops while the expanded card covers the cloud", async () => {
    await openCloud(DATA);
    await pressPhrase("affirmation-0", "long-press");
    expect(await measureMovement("I am calm")).toBe(0);
  });

  test("does not render the phrase list per frame", async () => {
    await openCloud(DATA);
    const getPhrasePath = jest.spyOn(cloudMotion, "getPhrasePath");
    await flushEffects(1000);
    expect(getPhrasePath).not.toHaveBeenCalled();
  });
});

describe("phrases", () => {
  test("a tap moves the highlight to that phrase", async () => {
    await openCloud(DATA);
    await pressPhrase("affirmation-0", "tap");
    await pressPhrase("affirmation-1", "tap");
    expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("I rest");
  });

  test("the expanded card shows a shortened affirmation whole", async () => {
    const text = "I keep going. ".repeat(20).trim();
    await openCloud({ affirmations: createAffirmations([text]) });
    await pressPhrase("affirmation-0", "long-press");
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("the expanded card stores a favorite", async () => {
    const services = await openCloud(DATA);
    await pressPhrase("affirmation-0", "long-press");
    await pressButton("Add to favorites");
    expect((await launchStore(services)).getState().affirmations[0].isFavorite).toBe(true);
  });

  test("the activate action opens the expanded card", async () => {
    await openCloud(DATA);
    await performAccessibilityAction("I rest", "activate");
    expect(screen.getByRole("button", { name: "Close card" })).toBeOnTheScreen();
  });

  test("the moveDown action moves a phrase down", async () => {
    await openCloud(DATA, { isMotionReduced: true });
    const { y } = getPhrasePosition("I rest");
    await performAccessibilityAction("I rest", "moveDown");
    await flushEffects();
    expect(getPhrasePosition("I rest").y).toBeGreaterThan(y);
  });

  test("Shuffle shows every affirmation of a larger source before it repeats one", async () => {
    await openCloud({ affirmations: createNumberedAffirmations(40) }, { isMotionReduced: true });
    const shownTexts = getPhraseTexts();
    while (shownTexts.length < 40) {
      await pressButton("Shuffle");
      shownTexts.push(...getPhraseTexts());
    }
    expect(new Set(shownTexts).size).toBe(40);
  });
});

describe("source", () => {
  test("choosing Favorites shows only favorites", async () => {
    await openCloud(DATA);
    await pressButton("Source: All affirmations");
    await pressControl("radio", /^Favorites/);
    expect(getPhraseTexts()).toEqual(["I rest"]);
  });

  test("an empty source offers to show all affirmations", async () => {
    const data = { affirmations: createAffirmations(["I am calm"]) };
    await openCloud(withSettings({ sourceFilter: { type: "favorites" } }, data));
    await pressButton("Show all affirmations");
    expect(getPhraseTexts()).toEqual(["I am calm"]);
  });

  test("an empty collection offers the editor", async () => {
    await openCloud({});
    await pressButton("Write an affirmation");
    expect(screen.getByLabelText("Affirmation")).toBeOnTheScreen();
  });
});

describe("settings", () => {
  test("the theme and the motion are stored", async () => {
    const services = await openCloud(DATA);
    await pressButton("Cloud settings");
    await pressControl("radio", "Night");
    await pressControl("radio", "Swirl");
    const { cloudSettings } = (await launchStore(services)).getState();
    expect(cloudSettings).toMatchObject({ theme: "night", motion: "swirl" });
  });

  test("the nearest readable color removes the contrast warning", async () => {
    await openCloud(withSettings({ color: "#E08A9B" }));
    await pressButton("Cloud settings");
    expect(screen.getByText("Hard to read on this sky")).toBeOnTheScreen();
    await pressButton("Use nearest readable color");
    expect(screen.queryByText("Hard to read on this sky")).toBeNull();
  });
});
