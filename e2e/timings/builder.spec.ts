/** Prints how long the Builder takes to follow a control. It is a benchmark, not a test. */
import { test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";

import { installStopwatch, measureAction } from "./stopwatch";

/** The slot, the Builder tab and the option, none of which has been measured before. */
const CHOICES = [
  ["Small", "Layout", "Poster"],
  ["Small", "Text", "Playfair"],
  ["Small", "Surface", "Mint"],
  ["Slot 1", "Text", "XL"],
];

/** Runs in the page. Resolves to the longest time between two frames in the next 3 seconds. */
async function measureLongestFrameGap() {
  const startTime = performance.now();
  let longestGapMs = 0;
  while (performance.now() - startTime < 3000) {
    const frameTime = performance.now();
    await new Promise(requestAnimationFrame);
    longestGapMs = Math.max(longestGapMs, performance.now() - frameTime);
  }
  return longestGapMs;
}

for (const data of ["sample", "large"]) {
  test(`Builder with ${data} data`, async ({ page }) => {
    async function printDuration(label, action) {
      let longestGap;
      const durationMs = await measureAction(page, () => {
        longestGap = page.evaluate(measureLongestFrameGap);
        return action();
      });
      const durationText = `${durationMs.toFixed(0).padStart(7)} ms`;
      const gapText = `longest frame ${(await longestGap).toFixed(0)} ms`;
      console.log(`  ${data.padEnd(8)}${label.padEnd(36)}${durationText}, ${gapText}`);
    }

    await page.addInitScript(installStopwatch, "Today’s card");
    await openApp(page, { data, ownedPlan: "yearly" });
    await openTab(page, "Widgets");
    await printDuration("Source sheet", () => pressButton(page, /^Small source/));
    await getControl(page, "radio", /^All affirmations/).click();
    await pressButton(page, "Done");

    for (const [slotLabel, tabName, optionName] of CHOICES) {
      await pressButton(page, `Design ${slotLabel}`);
      await openTab(page, tabName);
      await printDuration(`Builder, ${slotLabel}, ${tabName}`, () =>
        getControl(page, "radio", optionName).click(),
      );
      await pressButton(page, "Back");
      await pressButton(page, "Discard");
    }
  });
}
