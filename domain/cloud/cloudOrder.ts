import { MAX_CLOUD_PHRASE_COUNT } from "@/constants/cloudLimits";
import { createSeededRandom } from "@/utils/random";

const PREVIEW_TEXT_COUNT = 3;
const PREVIEW_TEXT_LENGTH = 18;

/** Returns a permutation of `items` that depends only on `seed`. */
export function shuffleItems<Item>(items: readonly Item[], seed: number): Item[] {
  const getRandom = createSeededRandom(seed);
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(getRandom() * (index + 1));
    const item = shuffledItems[index] as Item;
    shuffledItems[index] = shuffledItems[otherIndex] as Item;
    shuffledItems[otherIndex] = item;
  }
  return shuffledItems;
}

/** Returns the candidates of one cloud: the items from `startIndex`, wrapping around at the end. */
export function selectPage<Item>(items: readonly Item[], startIndex: number): Item[] {
  const pageLength = Math.min(items.length, MAX_CLOUD_PHRASE_COUNT);
  return Array.from(
    { length: pageLength },
    (_, offset) => items[(startIndex + offset) % items.length] as Item,
  );
}

/** Returns up to three of `texts`, preferring those short enough for the preview card. */
export function selectPreviewTexts(texts: readonly string[]): string[] {
  const shortTexts = texts.filter((text) => text.length <= PREVIEW_TEXT_LENGTH);
  const longTexts = texts.filter((text) => text.length > PREVIEW_TEXT_LENGTH);
  return [...shortTexts, ...longTexts].slice(0, PREVIEW_TEXT_COUNT);
}
