import { fireEvent, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { MAX_SYNCHRONOUS_FIT_COUNT } from "@/constants/widgetLimits";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { createFakeWidgetBridge } from "@/test/fakes/fakeWidgetBridge";
import { renderPremiumApp, setOwnedPlan } from "@/test/helpers/premium";
import { createAffirmations } from "@/test/helpers/records";
import {
  enterText,
  flushEffects,
  openTab,
  pressButton,
  pressControl,
} from "@/test/helpers/renderApp";
import { launchStore } from "@/test/helpers/stores";
import { getSlotContent } from "@/test/helpers/widgets";
import { getSyncedContent, waitForWidgetSync } from "@/test/helpers/widgetSync";

const LONG_TEXT = "I can ask for help before I am at the end of my strength, and I can rest after.";
const affirmations = createAffirmations(["Breathe", "I am safe", LONG_TEXT]);

async function openBuilder(slotLabel, widgetConfigs = [], data = {}) {
  const widgetBridge = createFakeWidgetBridge({ supportsLockScreen: true });
  const services = await renderPremiumApp(
    { affirmations, widgetConfigs, ...data },
    { widgetBridge },
  );
  await openTab("Widgets");
  await waitForWidgetSync();
  await pressButton(`Design ${slotLabel}`);
  return services;
}

function chooseOption(name) {
  return pressControl("radio", name);
}

async function chooseMenuAction(name) {
  await pressButton("More design actions");
  await pressButton(name);
}

async function readStoredConfig(services, slotId) {
  return (await launchStore(services)).getState().widgetConfigs.find(({ id }) => id === slotId);
}

test("Save sends the chosen preset to the widget", async () => {
  const services = await openBuilder("Small");
  await chooseOption("Deep pine");
  await pressButton("Save");
  const { spec } = await getSyncedContent(services, "home-small");
  expect(spec.light.background[0].paint.color).toBe("#1D4045");
});

test("Save stores the choices of every tab", async () => {
  const services = await openBuilder("Medium");
  const choices = {
    Surface: "Glass",
    Layout: "Horizon",
    Text: "XL",
    Glyph: "Lotus",
    Source: /^Favorites/,
  };
  for (const [tabName, optionName] of Object.entries(choices)) {
    await openTab(tabName);
    await chooseOption(optionName);
  }
  await pressButton("Save");
  expect(await readStoredConfig(services, "home-medium")).toMatchObject({
    surface: "glass",
    layout: "horizon",
    textSize: "xl",
    glyph: "lotus",
    rotateFrom: "favorites",
  });
});

test("moving a control writes nothing to storage or the bridge", async () => {
  const services = await openBuilder("Medium", [
    createWidgetConfig("home-medium", { surface: "gradient" }),
  ]);
  await openTab("Surface");
  services.keyValueStorage.writtenKeys.length = 0;
  fireEvent(screen.getByLabelText("Angle"), "valueChange", 42);
  await waitForWidgetSync();
  expect(screen.getByText("42°", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(services.keyValueStorage.writtenKeys).toEqual([]);
  expect(services.widgetBridge.snapshots).toHaveLength(1);
});

test("a typed hex code becomes a surface color", async () => {
  const services = await openBuilder("Small", [
    createWidgetConfig("home-small", { surface: "solid", colors: ["#1D4045"] }),
  ]);
  await openTab("Surface");
  await pressButton(/^Color 1/);
  await enterText("Hex color", "#aa3366");
  await pressButton("Save");
  expect((await readStoredConfig(services, "home-small")).colors).toEqual(["#AA3366"]);
});

test.each([
  ["Add a color", 3],
  ["Remove color", 1],
])("%s leaves a gradient of two colors with %i", async (buttonName, expectedCount) => {
  const design = { surface: "gradient", colors: ["#1D4045", "#0E2226"] };
  const services = await openBuilder("Small", [createWidgetConfig("home-small", design)]);
  await openTab("Surface");
  await pressButton(/^Color 2/);
  await pressButton(buttonName);
  await pressButton("Save");
  expect((await readStoredConfig(services, "home-small")).colors).toHaveLength(expectedCount);
});

test("one press corrects an unreadable text color", async () => {
  const design = { surface: "solid", colors: ["#FCE3C8"], textColor: "#FFFFFF" };
  await openBuilder("Small", [createWidgetConfig("home-small", design)]);
  await pressButton("Make it readable");
  expect(screen.getByText(/^Easy to read/)).toBeOnTheScreen();
});

test("the fit count follows the text size", async () => {
  await openBuilder("Small");
  await openTab("Text");
  await chooseOption("XL");
  expect(screen.getByText(/2 of your 3 affirmations fit/)).toBeOnTheScreen();
});

describe("with a source too long to measure during a render", () => {
  const longTexts = Array(MAX_SYNCHRONOUS_FIT_COUNT).fill(LONG_TEXT);
  const data = { affirmations: createAffirmations(["Breathe", "I am safe", ...longTexts]) };

  async function pressExtraLargeSize() {
    await openBuilder("Small", [], data);
    await openTab("Text");
    fireEvent.press(screen.getByRole("radio", { name: "XL" }));
  }

  test("a control responds before the fit count is known", async () => {
    await pressExtraLargeSize();
    expect(screen.getByRole("radio", { name: "XL" })).toBeChecked();
    expect(screen.getByText(/Counting how many of your 152 affirmations fit/)).toBeOnTheScreen();
  });

  test("the fit count follows in a later task", async () => {
    await pressExtraLargeSize();
    await flushEffects();
    expect(screen.getByText(/2 of your 152 affirmations fit/)).toBeOnTheScreen();
  });

  test("the preview then shows a text that fits", async () => {
    await pressExtraLargeSize();
    await flushEffects();
    expect(screen.getByRole("img", { name: /^Preview: (Breathe|I am safe)$/ })).toBeOnTheScreen();
  });
});

test("the Longest mode previews the longest text of the source", async () => {
  await openBuilder("Medium");
  await chooseOption("Longest");
  expect(screen.getByRole("img", { name: `Preview: ${LONG_TEXT}` })).toBeOnTheScreen();
});

test("the Later mode previews what the widget shows an hour later", async () => {
  const services = await openBuilder("Slot 1");
  await chooseOption("Later");
  const laterTime = addHours(services.clock.getNow(), 1);
  const { accessibilityLabel } = getSlotContent(
    services.widgetBridge.snapshots[0],
    "lock-small-1",
    laterTime,
  );
  expect(
    screen.getByRole("button", { name: `Slot 1 widget: ${accessibilityLabel}` }),
  ).toBeOnTheScreen();
});

test("Discard leaves the stored config unchanged", async () => {
  const services = await openBuilder("Small");
  await chooseOption("Deep pine");
  await pressButton("Back");
  await pressButton("Discard");
  expect(await readStoredConfig(services, "home-small")).toBeUndefined();
});

test("Back asks nothing after a change is reverted", async () => {
  await openBuilder("Slot 1");
  await chooseOption("Frosted");
  await chooseOption("Plain");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Sync now" })).toBeOnTheScreen();
});

test("a saved preset can be chosen for another slot", async () => {
  const services = await openBuilder("Small", [
    createWidgetConfig("home-small", { layout: "poster" }),
  ]);
  await chooseMenuAction("Save as a preset");
  await enterText("Preset name", "Mine");
  await pressButton("Save preset");
  await pressButton("Back");
  await pressButton("Design Medium");
  await chooseOption("Mine");
  await pressButton("Save");
  expect((await readStoredConfig(services, "home-medium")).layout).toBe("poster");
});

test("a saved preset is deleted after a confirmation", async () => {
  await openBuilder("Small");
  await chooseMenuAction("Save as a preset");
  await enterText("Preset name", "Mine");
  await pressButton("Save preset");
  await pressButton("Delete Mine");
  await pressButton("Delete");
  expect(screen.queryByRole("radio", { name: "Mine" })).toBeNull();
});

test("applying a design to another slot keeps that slot's source", async () => {
  const services = await openBuilder("Slot 1", [
    createWidgetConfig("lock-small-3", { affirmationId: "affirmation-1" }),
  ]);
  await chooseOption("Outline");
  await chooseMenuAction("Apply to all other slots");
  await pressButton("Save");
  expect(await readStoredConfig(services, "lock-small-3")).toMatchObject({
    lockStyle: "outline",
    affirmationId: "affirmation-1",
  });
});

test("Reset restores the default design and keeps the source", async () => {
  const services = await openBuilder("Small", [
    createWidgetConfig("home-small", { surface: "glass", rotateFrom: "favorites" }),
  ]);
  await chooseMenuAction("Reset design");
  await pressButton("Save");
  expect(await readStoredConfig(services, "home-small")).toMatchObject({
    surface: "bare",
    rotateFrom: "favorites",
    premiumOnly: false,
  });
});

test("a press on another Lock Screen slot in the preview edits that slot", async () => {
  const services = await openBuilder("Slot 1");
  await pressButton(/^Slot 4 widget/);
  await chooseOption("Capitals");
  await pressButton("Save");
  expect((await readStoredConfig(services, "lock-small-4")).lockStyle).toBe("capitals");
});

test("a lapse locks the open Builder", async () => {
  const services = await openBuilder("Small");
  await setOwnedPlan(services, "none");
  expect(screen.getByText("The builder is part of Premium")).toBeOnTheScreen();
});

test("no View has a string child, which a phone cannot render", async () => {
  await openBuilder("Small");
  const stringChildren = screen.UNSAFE_root.findAllByType("View")
    .flatMap((view) => view.children)
    .filter((child) => typeof child === "string");
  expect(stringChildren).toEqual([]);
});
