import { DARK_INK } from "@/constants/colors";
import { STARTER_PACK_ART } from "@/constants/starterPackArt";
import { getAffirmationTextError } from "@/domain/collection/affirmation";
import { findAvailableTexts, STARTER_PACKS } from "@/domain/starterPacks/starterPack";
import { createAffirmations } from "@/test/helpers/records";
import { isReadable } from "@/utils/contrast";
import { getIdentityKey } from "@/utils/text";

const ALL_TEXTS = STARTER_PACKS.flatMap((pack) => pack.texts);

test("there are at least 8 packs", () => {
  expect(STARTER_PACKS.length).toBeGreaterThanOrEqual(8);
});

test("every text is a unique identity key", () => {
  expect([...new Set(ALL_TEXTS.map(getIdentityKey))]).toEqual(ALL_TEXTS);
});

test("findAvailableTexts omits a text that is in the collection", () => {
  const availableTexts = findAvailableTexts(createAffirmations([ALL_TEXTS[0], "My own words"]));
  expect([...availableTexts]).toEqual(ALL_TEXTS.slice(1));
});

describe.each(STARTER_PACKS)("$title", ({ id, texts }) => {
  test("has 15 valid affirmations", () => {
    expect(texts.map(getAffirmationTextError)).toEqual(Array(15).fill(null));
  });

  test("has at least 5 texts under 25 characters", () => {
    expect(texts.filter((text) => text.length < 25).length).toBeGreaterThanOrEqual(5);
  });

  test("has a banner on which its text is readable", () => {
    expect(isReadable(DARK_INK, STARTER_PACK_ART[id].colors)).toBe(true);
  });
});
