import { createSeededRandom } from "@/utils/random";

const OPENINGS = [
  "I am|I can be|I choose to be|Today I feel|I’m learning to be|My mind is|My breath is",
  "I let myself be|Each morning I grow|Je suis|Estoy|Ich bin|It is safe to be|We are",
].flatMap((line) => line.split("|"));

const WORDS = [
  "calm steady patient brave kind open grateful rested curious honest gentle strong clear ready",
  "with and when because after before through beside without toward under around while until",
  "the my this every one another a some that our morning evening work family body home friend",
  "garden river kitchen window letter question mistake promise journey silence weather music",
  "breathing walking listening building learning resting trusting beginning noticing choosing",
  "slowly today again enough softly always sometimes together outside already quietly fully",
].flatMap((line) => line.split(" "));

const RARE_WORDS = "créative coração großartig sereno miłość ήρεμος спокойна 平静 هادئ 🌱".split(
  " ",
);
const RARE_WORD_PROBABILITY = 0.02;

/** Returns a function that yields varied sentences, the same ones for the same `seed`. */
export function createSentenceGenerator(seed: number): () => string {
  const getRandom = createSeededRandom(seed);

  function pickWord(words: readonly string[]): string {
    return words[Math.floor(getRandom() * words.length)] ?? "";
  }

  return function generateSentence() {
    const wordCount = 1 + Math.floor(getRandom() ** 2 * 22);
    const words = Array.from({ length: wordCount }, () =>
      pickWord(getRandom() < RARE_WORD_PROBABILITY ? RARE_WORDS : WORDS),
    );
    return `${pickWord(OPENINGS)} ${words.join(" ")}.`;
  };
}
