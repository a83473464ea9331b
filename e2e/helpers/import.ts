import { openTab, pressButton } from "./app";

export async function openImport(page) {
  await openTab(page, "Collection");
  await pressButton(page, "Collection menu");
  await pressButton(page, "Import a list");
}

export async function chooseImportFile(page, name, content) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

export async function previewLines(page, lines) {
  await page.getByRole("textbox", { name: "One affirmation per line" }).fill(lines.join("\n"));
  await pressButton(page, "Preview");
}
