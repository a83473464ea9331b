import { openTab, pressButton } from "./app";

export async function openCloud(page) {
  await openTab(page, "Practice");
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
