import { resolveSlotContents } from "@/domain/widgets/rotation";
import { WIDGET_SLOT_IDS } from "@/domain/widgets/widgetSlots";
import { BUNDLED_SNAPSHOTS } from "@/scripts/bundledSnapshots";

function getContent(snapshot, slotId) {
  return resolveSlotContents(snapshot, 0).find((content) => content.slotId === slotId);
}

test.each(WIDGET_SLOT_IDS)("the empty snapshot draws the whole empty message in %s", (slotId) => {
  const { textBlock } = getContent(BUNDLED_SNAPSHOTS.empty, slotId);
  expect(textBlock.lines.join(" ")).toBe("Add an affirmation in the app");
});

test.each(WIDGET_SLOT_IDS)("the sample snapshot draws a whole affirmation in %s", (slotId) => {
  const { textBlock } = getContent(BUNDLED_SNAPSHOTS.sample, slotId);
  const sample = BUNDLED_SNAPSHOTS.sample.texts.find(({ id }) => id === slotId);
  expect(textBlock.lines.join(" ")).toBe(sample.text);
});
