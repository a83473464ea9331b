import type { AppData } from "@/domain/appData";
import { appendAffirmations } from "@/domain/collection/affirmation";

import { createSentenceGenerator } from "./generatedText";
import type { SampleSize } from "./sampleSize";

type Collection = Pick<AppData, "affirmations" | "categories">;
type SampleRow = readonly [text: string, categoryName: string | null, isFavorite?: boolean];

const LARGE_AFFIRMATION_COUNT = 10_000;
const CATEGORY_NAMES = ["Health", "Work", "Self-trust", "Rest"];

const SAMPLE_ROWS: readonly SampleRow[] = [
  ["I am calm, and I have time.", "Health", true],
  ["My breath is a calm place I can always come back to.", "Health"],
  ["I speak calmly, even when the room is loud.", "Work", true],
  ["Respiro con calma y confío en mí.", null],
  ["A calm body makes good decisions.", "Health"],
  ["One calm hour is enough to begin.", "Work"],
  ["I am enough", "Self-trust", true],
  ["Breathe", "Rest", true],
  ["I trust my pace", "Self-trust"],
  ["Rest is productive", "Rest"],
  ["I belong here", null],
  ["I can move slowly and still arrive where I need to be.", "Self-trust", true],
  ["I begin again", "Self-trust", true],
  ["My voice matters", "Work"],
  ["Joy is allowed", null],
  ["I let today be simple", "Rest"],
  ["One step today", "Work"],
  ["I am safe", "Health"],
  ["I can ask for help before I am at the end of my strength.", "Work"],
  ["What I finished today was worth finishing.", "Work"],
  ["I go to bed without solving everything first.", "Rest", true],
  ["I keep the small promises I make to myself.", "Self-trust"],
  ["My body has carried me this far, and I thank it.", "Health"],
  ["I can be a beginner and still be proud.", null],
];

const LONGEST_TEXT =
  "When the day asks more of me than I think I have, I will remember that I have met hard " +
  "mornings before, that I can put down what is not mine to carry, that asking for help is " +
  "part of being brave, and that one slow breath, taken on purpose, is always a good place to begin anew.";
const LONGEST_CATEGORY_NAME = "Wholehearted morning wandering";

const EXTREME_ROWS: readonly SampleRow[] = [
  [LONGEST_TEXT, LONGEST_CATEGORY_NAME, true],
  ["أنا هادئ وقوي، ولدي ما يكفي من الوقت لكل ما يهمني حقا.", "هدوء"],
  ["我很平静，我有足够的时间去做真正重要的事情。", "平静", true],
  ["I grow 🌱 a little every day 👩‍👩‍👧‍👦✨🇯🇵", null],
  ["W".repeat(280), LONGEST_CATEGORY_NAME],
  ["Yes", null],
];

function createCollection(rows: readonly SampleRow[], now: Date): Collection {
  const names = [...new Set(rows.flatMap(([, categoryName]) => categoryName ?? []))];
  const categories = names.map((name, order) => ({ id: `category-${order}`, name, order }));
  const additions = rows.map(([text, categoryName], index) => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
    text,
    categoryId: categories.find(({ name }) => name === categoryName)?.id ?? null,
    source: "user" as const,
  }));
  const affirmations = appendAffirmations([], additions, now).map((affirmation, index) => ({
    ...affirmation,
    isFavorite: rows[index]?.[2] ?? false,
  }));
  return { affirmations, categories };
}

export function generateCollection(affirmationCount: number, now: Date, seed = 1): Collection {
  const generateSentence = createSentenceGenerator(seed);
  const rows = Array.from({ length: affirmationCount }, (_, index): SampleRow => {
    return [generateSentence(), CATEGORY_NAMES[index % 5] ?? null, index % 7 === 0];
  });
  return createCollection(rows, now);
}

export function createSampleCollection(size: SampleSize, now: Date): Collection {
  if (size === "large") return generateCollection(LARGE_AFFIRMATION_COUNT, now);
  return createCollection(size === "extreme" ? EXTREME_ROWS : SAMPLE_ROWS, now);
}
