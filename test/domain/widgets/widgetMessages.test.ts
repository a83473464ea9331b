import { resolveSlotSource } from "@/domain/widgets/slotSource";
import { getFitReport, getSourceSummary } from "@/domain/widgets/widgetMessages";
import { createNumberedAffirmations } from "@/test/helpers/records";

function createSource(affirmationCount, rotateFrom = "all") {
  const affirmations = createNumberedAffirmations(affirmationCount);
  return resolveSlotSource({ affirmationId: null, rotateFrom }, { affirmations, categories: [] });
}

test.each([
  [0, "all", "Nothing to show yet"],
  [1, "all", "All · 1 affirmation"],
  [2, "all", "All · changes hourly"],
  [2, "favorites", "Favorites is empty · showing all"],
])(
  "the summary of %i affirmations from %s is %s",
  (affirmationCount, rotateFrom, expectedSummary) => {
    expect(getSourceSummary(createSource(affirmationCount, rotateFrom), [])).toBe(expectedSummary);
  },
);

test.each([
  [1, 1, "Your affirmation fits."],
  [2, 2, "Both affirmations fit."],
  [4, 4, "All 4 affirmations fit."],
  [1, 4, "1 of your 4 affirmations fits. Longer ones are skipped."],
  [null, 4, "Counting how many of your 4 affirmations fit…"],
])("the report for %s fitting of %i is %s", (fittingCount, totalCount, expectedMessage) => {
  expect(getFitReport(createSource(totalCount), fittingCount).message).toBe(expectedMessage);
});
