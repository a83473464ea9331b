import { openTab, pressButton } from "./app";

/** Stops the clock, which seeds the layout, so that every run gets the same one. */
export async function openCloud(page) {
  await openTab(page, "Practice");
  await page.evaluate(() => {
    Date.now = () => Date.UTC(2027, 0, 11, 9, 45);
  });
  await pressButton(page, "Affirmation cloud");
}

export function getPhrases(page) {
  return page.getByRole("list", { name: "Affirmation cloud" }).getByRole("listitem");
}

export async function holdPhrase(page, phrase) {
  await phrase.hover({ force: true });
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}
