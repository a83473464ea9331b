import { screen } from "@testing-library/react-native";

import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { createFakeWidgetBridge } from "@/test/fakes/fakeWidgetBridge";
import { chooseRowAction } from "@/test/helpers/collection";
import { renderPremiumApp, setOwnedPlan } from "@/test/helpers/premium";
import { createAffirmations } from "@/test/helpers/records";
import {
  openTab,
  pressButton,
  pressControl,
  renderAppWithData,
  setAppStatus,
} from "@/test/helpers/renderApp";
import { getSyncedContent, waitForWidgetSync } from "@/test/helpers/widgetSync";

const affirmations = createAffirmations([
  "Breathe",
  { text: "I am safe", isFavorite: true },
  "I can ask for help before I am at the end of my strength, and I can rest after.",
]);
const designedConfig = createWidgetConfig("home-small", { surface: "solid", colors: ["#1D4045"] });

async function openWidgets(render, data = {}, supportsLockScreen = true) {
  const widgetBridge = createFakeWidgetBridge({ supportsLockScreen });
  const services = await render({ affirmations, ...data }, { widgetBridge });
  await openTab("Widgets");
  await waitForWidgetSync();
  return services;
}

async function getSurfaceColor(services) {
  return (await getSyncedContent(services, "home-small")).spec.light.background[0].paint.color;
}

describe("sync", () => {
  test("runs after launch", async () => {
    await openWidgets(renderAppWithData);
    expect(screen.getByText("Synced just now")).toBeOnTheScreen();
  });

  test("the tab shows the text of the written snapshot", async () => {
    const services = await openWidgets(renderAppWithData);
    const { accessibilityLabel } = await getSyncedContent(services, "home-medium");
    expect(
      screen.getByRole("button", { name: `Medium widget: ${accessibilityLabel}` }),
    ).toBeOnTheScreen();
  });

  test("Sync now shows progress until the write ends", async () => {
    const { widgetBridge } = await openWidgets(renderAppWithData);
    widgetBridge.writeSnapshot.mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Sync now");
    expect(screen.getByText("Syncing…")).toBeOnTheScreen();
  });

  test("a failure is shown until a retry succeeds", async () => {
    const { widgetBridge } = await openWidgets(renderAppWithData);
    widgetBridge.writeSnapshot.mockRejectedValueOnce(
      Object.assign(new Error("No space left"), { code: "ERR_SNAPSHOT_WRITE" }),
    );
    await pressButton("Sync now");
    expect(screen.getByText("Couldn’t update your widgets")).toBeOnTheScreen();
    await pressButton("Try again");
    expect(screen.queryByText("Couldn’t update your widgets")).toBeNull();
  });

  test("a pending change is written when the app enters the background", async () => {
    const { widgetBridge } = await openWidgets(renderAppWithData);
    await pressButton(/^Small source/);
    await pressControl("radio", /^Favorites/);
    await setAppStatus("background");
    expect(widgetBridge.snapshots).toHaveLength(2);
  });
});

describe("sources", () => {
  test("the source sheet counts the texts that fit the slot", async () => {
    await openWidgets(renderAppWithData);
    await pressButton(/^Slot 1 source/);
    expect(screen.getByRole("radio", { name: /^All affirmations, 2 of 3 fit/ })).toBeChecked();
  });

  test("without premium, the source of Medium also applies to Small", async () => {
    const services = await openWidgets(renderAppWithData);
    await pressButton(/^Medium source/);
    await pressControl("radio", /^Favorites/);
    expect((await getSyncedContent(services, "home-small")).accessibilityLabel).toBe("I am safe");
  });

  test("with premium, the source of Medium leaves Small unchanged", async () => {
    await openWidgets(renderPremiumApp);
    await pressButton(/^Medium source/);
    await pressControl("radio", /^Favorites/);
    await pressButton("Done");
    expect(screen.getByRole("button", { name: /^Small source: All/ })).toBeOnTheScreen();
  });
});

describe("the notice about repeating small slots", () => {
  test("shows with too few short affirmations", async () => {
    await openWidgets(renderPremiumApp);
    expect(screen.getByText(/^Some slots show the same words/)).toBeOnTheScreen();
  });

  test("is absent with four short affirmations", async () => {
    const shortAffirmations = createAffirmations(["One", "Two", "Three", "Four"]);
    await openWidgets(renderPremiumApp, { affirmations: shortAffirmations });
    expect(screen.queryByText(/^Some slots show the same words/)).toBeNull();
  });
});

describe("pinning from the collection", () => {
  async function chooseTarget(name) {
    await openTab("Collection");
    await chooseRowAction("I am safe", "Pin to widget");
    await pressControl("radio", name);
    await openTab("Widgets");
  }

  test("pins the affirmation to the chosen slot", async () => {
    await openWidgets(renderPremiumApp);
    await chooseTarget(/^Lock Screen · Slot 3/);
    expect(screen.getByRole("button", { name: "Slot 3 widget: I am safe" })).toBeOnTheScreen();
  });

  test("says when it would replace another pinned affirmation", async () => {
    const widgetConfigs = [createWidgetConfig("home-small", { affirmationId: "affirmation-0" })];
    await openWidgets(renderAppWithData, { widgetConfigs });
    await openTab("Collection");
    await chooseRowAction("I am safe", "Pin to widget");
    expect(screen.getByText("Fits in full · replaces the pinned one")).toBeOnTheScreen();
  });

  test("unpins it from a slot that already pins it", async () => {
    const widgetConfigs = [createWidgetConfig("home-small", { affirmationId: "affirmation-1" })];
    await openWidgets(renderAppWithData, { widgetConfigs });
    await chooseTarget(/^Home Screen/);
    expect(screen.getByRole("button", { name: /^Small source: All/ })).toBeOnTheScreen();
  });
});

describe("premium", () => {
  test("a locked slot opens the Paywall", async () => {
    await openWidgets(renderAppWithData);
    await pressButton("Slot 3, Unlock with Premium");
    expect(screen.getByRole("heading", { name: "Mornleaf Premium" })).toBeOnTheScreen();
  });

  test("a purchase from the showcase opens the Builder", async () => {
    await openWidgets(renderAppWithData);
    await pressButton(/^Make them yours/);
    await pressButton(/^Buy yearly/);
    expect(await screen.findByRole("tab", { name: "Presets" })).toBeOnTheScreen();
  });

  test("a premium user sees no showcase", async () => {
    await openWidgets(renderPremiumApp);
    expect(screen.queryByText("Make them yours")).toBeNull();
  });

  test("a source sheet that a lapse closed stays closed after a renewal", async () => {
    const services = await openWidgets(renderPremiumApp);
    await pressButton(/^Slot 2 source/);
    await setOwnedPlan(services, "none");
    await setOwnedPlan(services, "yearly");
    expect(screen.queryByText("Slot 2 shows")).toBeNull();
  });

  test("a lapse syncs the bare surface", async () => {
    const services = await openWidgets(renderPremiumApp, { widgetConfigs: [designedConfig] });
    await setOwnedPlan(services, "none");
    expect(await getSurfaceColor(services)).toBe("#FFFFFF");
  });

  test("after a lapse the tab says that the designs are saved", async () => {
    await openWidgets(renderAppWithData, { widgetConfigs: [designedConfig] });
    expect(screen.getByText("Your designs are saved")).toBeOnTheScreen();
  });

  test("a renewal restores a design whose source changed during the lapse", async () => {
    const services = await openWidgets(renderAppWithData, { widgetConfigs: [designedConfig] });
    await pressButton(/^Small source/);
    await pressControl("radio", /^Favorites/);
    await setOwnedPlan(services, "yearly");
    expect(await getSurfaceColor(services)).toBe("#1D4045");
  });
});

describe("without Lock Screen support", () => {
  test("the tab has no Lock Screen section", async () => {
    await openWidgets(renderPremiumApp, {}, false);
    expect(screen.queryByRole("heading", { name: "Lock Screen" })).toBeNull();
  });

  test("the guide shows the Android steps", async () => {
    await openWidgets(renderAppWithData, {}, false);
    await pressButton("How to add a widget");
    expect(screen.getByText("Tap Widgets")).toBeOnTheScreen();
  });
});
