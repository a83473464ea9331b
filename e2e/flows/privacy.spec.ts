import { expect, test } from "@playwright/test";

import { openApp, openTab, pressButton } from "@/e2e/helpers/app";

/** From each tab, the buttons that lead through its screens and back. */
const BUTTONS_BY_TAB = {
  Today: [
    ["Customize", "Done"],
    ["Share card", "Share image", "Close"],
    ["Write about this card", "Back"],
    ["Settings", /See Premium plans/, /^Buy yearly/, /^Privacy/, "Back", "Terms of use", "Back"],
    ["Licenses", "Back", /^Backup/, "Share backup", /^Restore from backup/, "Back", "Back", "Back"],
  ],
  Collection: [
    ["Add affirmation", "Back"],
    ["Categories", "Back"],
    ["Collection menu", "Import a list", "Back"],
    ["Collection menu", /tarter packs/, /^Calm,/, "Back", "Back"],
  ],
  Practice: [
    ["Affirmation cloud", "Cloud settings", "Done", "Back"],
    [/^This year/, "Back"],
    [/^Steady Mornings/, "Begin day 1", "Back", "Back"],
  ],
  Journal: [[/Before the house woke up/, "Back"]],
  Widgets: [
    ["Sync now", "Design Medium", "Back"],
    ["Design Slot 2", "Back"],
    ["How to add a widget", "Back"],
  ],
};

test("no screen makes a request beyond the app's own assets", async ({ page, baseURL }) => {
  const unexpectedUrls = [];
  page.on("websocket", (socket) => unexpectedUrls.push(socket.url()));
  await page.route("**", (route) => {
    const url = new URL(route.request().url());
    const isOwnAsset =
      url.origin === baseURL && /^\/($|favicon\.ico$|_expo\/|assets\/)/.test(url.pathname);
    if (isOwnAsset && route.request().method() === "GET") return route.continue();
    unexpectedUrls.push(url.href);
    return route.abort();
  });

  await openApp(page, { data: "fresh" });
  for (const name of ["Continue", "Continue", "Continue", "Skip"]) await pressButton(page, name);
  await openApp(page, { billingDelayMs: "0" });
  for (const [tabName, buttonNames] of Object.entries(BUTTONS_BY_TAB)) {
    await openTab(page, tabName);
    for (const name of buttonNames.flat()) await pressButton(page, name);
  }

  expect(unexpectedUrls).toEqual([]);
});
