import { dragPhrase, getPhrasePosition, measureMovement, openCloud } from "@/test/helpers/cloud";
import { createAffirmations } from "@/test/helpers/records";

const DATA = { affirmations: createAffirmations(["I am calm"]) };

test("acceptance 7: with reduce motion on, the words are static", async () => {
  await openCloud(DATA, { isMotionReduced: true });

  expect(await measureMovement("I am calm")).toBe(0);
});

test("acceptance 7: with reduce motion on, dragging moves a word", async () => {
  await openCloud(DATA, { isMotionReduced: true });
  const { x, y } = getPhrasePosition("I am calm");

  await dragPhrase("affirmation-0", 10, -120);

  expect(getPhrasePosition("I am calm")).toEqual({ x: x + 10, y: y - 120 });
});
