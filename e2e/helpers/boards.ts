import { getControl, openApp, openTab, pressButton } from "./app";

export async function openBoard(page, name, settings = {}) {
  await openApp(page, settings);
  await openTab(page, "Practice");
  await pressButton(page, new RegExp(`^${name}.*, \\d+ tiles?$`));
  await page.getByTestId("board").waitFor();
}

export async function createBoard(page, name) {
  await pressButton(page, "New board");
  await getControl(page, "textbox", "Board name").fill(name);
  await pressButton(page, "Create");
  await page.getByTestId("board").waitFor();
}

export function getTile(page, name) {
  return getControl(page.getByTestId("board"), "button", name);
}

/** Presses `buttonName` and answers the file chooser that it opens with `files`. */
export async function choosePhotos(page, files, buttonName = "Add photos") {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
