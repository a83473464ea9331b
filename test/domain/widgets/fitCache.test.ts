import { measureText } from "@/domain/typography/textLayout";
import { createAffirmations } from "@/test/helpers/records";
import { createSnapshot } from "@/test/helpers/widgets";

jest.mock("@/domain/typography/textLayout", () => {
  const textLayout = jest.requireActual("@/domain/typography/textLayout");
  return { ...textLayout, measureText: jest.fn(textLayout.measureText) };
});

/** Returns the one-word sample texts that building the snapshot of `affirmations` measures. */
function listMeasuredTexts(affirmations) {
  measureText.mockClear();
  createSnapshot({ affirmations });
  return [
    ...new Set(
      measureText.mock.calls.map(([text]) => text).filter((text) => /^Calm\d+$/.test(text)),
    ),
  ];
}

function createWordAffirmations(affirmationCount) {
  return createAffirmations(Array.from({ length: affirmationCount }, (_, index) => `Calm${index}`));
}

test("an edit measures only the edited text again", () => {
  const affirmations = createWordAffirmations(20);
  createSnapshot({ affirmations });
  expect(listMeasuredTexts(affirmations.with(7, { ...affirmations[7], text: "Calm99" }))).toEqual([
    "Calm99",
  ]);
});

test("measures no text after the window of a capped pool", () => {
  expect(listMeasuredTexts(createWordAffirmations(5000)).length).toBeLessThan(100);
});
