import { screen } from "@testing-library/react-native";

import { chooseBackupFile, openBackupScreen, shareBackup } from "@/test/helpers/backupScreens";
import { createAffirmations } from "@/test/helpers/records";
import { enterText, openTab, pressButton, renderAppWithData } from "@/test/helpers/renderApp";

const STORED_TEXTS = ["I am calm", "I am rested", "I am enough"];
const ADDED_TEXTS = ["I begin again", "I trust my pace"];

async function goBack(screenCount) {
  for (let count = 0; count < screenCount; count += 1) await pressButton("Back");
}

it("acceptance 4: a malformed file shows an error and leaves the item count unchanged", async () => {
  const services = await renderAppWithData({ affirmations: createAffirmations(STORED_TEXTS) });
  await openBackupScreen();
  await chooseBackupFile(services, '{"schemaVersion": 1, "affirmations": [');
  expect(screen.getByText("This backup can't be read")).toBeOnTheScreen();

  await goBack(3);
  await openTab("Collection");
  expect(screen.getByText("3 affirmations")).toBeOnTheScreen();
  expect(services.keyValueStorage.writtenKeys).toEqual([]);
});

it("acceptance 5: merging a backup adds no duplicates and keeps the 2 newer items", async () => {
  const services = await renderAppWithData({ affirmations: createAffirmations(STORED_TEXTS) });
  await openBackupScreen();
  const backupBytes = await shareBackup(services);
  await goBack(2);

  await openTab("Collection");
  for (const text of ADDED_TEXTS) {
    await pressButton("Add affirmation");
    await enterText("Affirmation", text);
    await pressButton("Save");
  }

  await openTab("Today");
  await openBackupScreen();
  await chooseBackupFile(services, backupBytes);
  await pressButton("Merge");
  await pressButton("Go to Today");
  await openTab("Collection");
  expect(screen.getByText("5 affirmations")).toBeOnTheScreen();
  for (const text of [...STORED_TEXTS, ...ADDED_TEXTS]) {
    expect(screen.getAllByRole("button", { name: new RegExp(`^${text}`) })).toHaveLength(1);
  }
});
