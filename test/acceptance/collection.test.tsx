import { screen } from "@testing-library/react-native";

import {
  COLLECTION,
  enterQuery,
  getChipLabels,
  getRowTexts,
  openCollection,
  selectChip,
} from "@/test/helpers/collection";
import { createAffirmations } from "@/test/helpers/records";
import { openTab, pressButton, restartApp } from "@/test/helpers/renderApp";

test("acceptance 2: the Health chip and a query show only the Health items that match", async () => {
  const affirmations = createAffirmations([
    { text: "My body is calm", categoryId: "health" },
    "I am calm",
    "I am brave",
  ]);
  await openCollection({ ...COLLECTION, affirmations });

  await selectChip("Health");
  await enterQuery("calm");

  expect(getRowTexts()).toEqual(["My body is calm"]);
});

test("acceptance 3: deleting Health keeps both of its items as uncategorized", async () => {
  const affirmations = COLLECTION.affirmations.slice(0, 2);
  const services = await openCollection({ ...COLLECTION, affirmations });

  for (const label of ["Categories", "Health, 2 affirmations", "Delete category", "Delete"]) {
    await pressButton(label);
  }
  await restartApp(services);
  await openTab("Collection");

  expect(getRowTexts()).toEqual(["I am calm", "I sleep well"]);
  expect(screen.getAllByText("Uncategorized")).toHaveLength(2);
  expect(getChipLabels()).toEqual(["All, 2", "Favorites, 0", "Work, 0"]);
});
