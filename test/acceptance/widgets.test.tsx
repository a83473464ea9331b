import { chooseRowAction } from "@/test/helpers/collection";
import { createAffirmations } from "@/test/helpers/records";
import { openTab, pressButton, pressControl, renderAppWithData } from "@/test/helpers/renderApp";
import { getSyncedContent } from "@/test/helpers/widgetSync";

async function pinFirstAffirmation(texts) {
  const services = await renderAppWithData({ affirmations: createAffirmations(texts) });
  await openTab("Widgets");
  await pressButton(/^Small source/);
  await pressControl("radio", "Pin an affirmation");
  await pressButton(texts[0]);
  await pressButton("Done");
  expect((await getSyncedContent(services, "home-small")).accessibilityLabel).toBe(texts[0]);
  return services;
}

async function deleteAffirmation(text) {
  await openTab("Collection");
  await chooseRowAction(text, "Delete");
  await pressButton("Delete");
}

test("acceptance 12: a widget whose pinned affirmation is deleted shows a rotated one", async () => {
  const services = await pinFirstAffirmation(["I am calm", "I am brave"]);
  await deleteAffirmation("I am calm");
  expect((await getSyncedContent(services, "home-small")).accessibilityLabel).toBe("I am brave");
});

test("acceptance 12: a widget whose pinned affirmation was the last shows the empty message", async () => {
  const services = await pinFirstAffirmation(["I am calm"]);
  await deleteAffirmation("I am calm");
  const { textBlock } = await getSyncedContent(services, "home-small");
  expect(textBlock.lines.join(" ")).toBe("Add an affirmation in the app");
});
