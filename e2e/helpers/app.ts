/** Monday of day 11, as in the sample data's daily card. */
const START_TIME = new Date("2027-01-11T09:41:00Z");
const WRITE_DURATION_MS = 1000;

/** `settings` holds `data`, a data set name, and any options of dev/devSettings.ts. */
export async function openApp(page, settings = {}) {
  await page.addInitScript((startTime) => {
    const offsetMs = startTime - Date.now();
    const getSystemTime = Date.now;
    Date.now = () => getSystemTime() + offsetMs;
  }, START_TIME.getTime());
  await page.goto(`/?${new URLSearchParams({ data: "sample", ...settings })}`);
  await page.getByRole("button").first().waitFor();
}

/** Reloads after a pause, because a write that is still in flight has no visible state to await. */
export async function reloadApp(page) {
  await page.waitForTimeout(WRITE_DURATION_MS);
  await page.reload();
}

export function setDevSettings(page, settings) {
  return page.evaluate((changes) => window.setDevSettings(changes), settings);
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: typeof name === "string" });
}

export function pressButton(page, name) {
  return getControl(page, "button", name).click();
}

export function openTab(page, name) {
  return getControl(page, "tab", name).click();
}

/** Drags with the mouse from the center of `locator`. */
export async function dragBy(page, locator, deltaX, deltaY) {
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await page.mouse.up();
}
