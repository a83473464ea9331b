import fc from "fast-check";

import { getMatchRanges } from "@/domain/search/matchRanges";
import { createSearchIndex, findMatchingIndexes } from "@/domain/search/searchIndex";

function isMatch(text, query) {
  return findMatchingIndexes(createSearchIndex([text]), query).length === 1;
}

function getHighlights(text, query) {
  return getMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

const ENGLAND_FLAG = "🏴\u{E0067}\u{E0062}\u{E0065}\u{E006E}\u{E0067}\u{E007F}";
const SCOTLAND_FLAG = "🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}";

test.each([
  ["case", "I am CALM", "calm", "CALM"],
  ["word boundaries", "I am unstoppable", "stop", "stop"],
  ["accents in the text", "Meu coração é leve", "coracao", "coração"],
  ["accents in the query", "I am creative", "créative", "creative"],
  ["decomposition", "Je suis cre\u0301ative", "créative", "cre\u0301ative"],
  ["stacked accents", "Tôi được yêu", "duoc", "được"],
  ["the dot of capital İ", "İyiyim", "iyi", "İyi"],
  ["dotless i", "Işık saçıyorum", "isik", "Işık"],
  ["the stroke of ł", "Jestem miłością", "milosc", "miłośc"],
  ["the strokes of đ, ø, ħ and ŧ", "Đak Søt Ħelu ŧ", "dak sot helu t", "Đak Søt Ħelu ŧ"],
  ["a stroke with an accent", "Ǿre", "ore", "Ǿre"],
  ["the middle dot of ŀ", "coŀlegi", "col·legi", "coŀlegi"],
  ["sharp s", "Ich bin großartig", "GROSS", "groß"],
  ["capital sharp s", "GROẞ", "gross", "GROẞ"],
  ["sharp s in the query", "Strasse", "straße", "Strasse"],
  ["æ and œ", "Kjære Cœur", "kjaere coeur", "Kjære Cœur"],
  ["an accent on æ", "ǽ", "ae", "ǽ"],
  ["Greek accents", "Είμαι ήρεμος", "ηρεμος", "ήρεμος"],
  ["final sigma in the text", "ήρεμος", "μοσ", "μος"],
  ["final sigma in the query", "κόσμος", "ΚΟΣ", "κόσ"],
  ["polytonic Greek", "τῇ ψυχῇ", "ψυχη", "ψυχῇ"],
  ["ё", "Всё хорошо", "все", "Всё"],
  ["й and ї", "Мій спокій, її", "спокіи, іі", "спокій, її"],
  ["a Cyrillic stress mark", "споко\u0301йна", "СПОКОЙНА", "споко\u0301йна"],
  ["Cyrillic strokes and descenders", "Ґрунт ғажап қыз", "грунт гажап кыз", "Ґрунт ғажап қыз"],
  ["Arabic vowel points", "أَنَا قَوِيّ", "قوي", "قَوِيّ"],
  ["Arabic vowel points in the query", "أنا قوي", "قَوِيّ", "قوي"],
  ["hamza on alef", "أنا هنا", "انا", "أنا"],
  ["tatweel", "سـلام", "سلام", "سـلام"],
  ["Arabic presentation forms", "\uFEB3\uFEFC\uFEE1", "سلام", "\uFEB3\uFEFC\uFEE1"],
  ["the spacing form of a vowel point", "ق\uFE76وي", "قوي", "ق\uFE76وي"],
  ["Hebrew points", "שָׁלוֹם לי", "שלום", "שָׁלוֹם"],
  ["Hebrew presentation forms", "\uFB2Aלום", "שלום", "\uFB2Aלום"],
  ["full-width letters", "ＣＡＬＭ ２４", "calm 24", "ＣＡＬＭ ２４"],
  ["half-width kana", "ｶﾞﾝﾊﾞﾚ", "ガンバレ", "ｶﾞﾝﾊﾞﾚ"],
  ["styled letters", "𝐂𝐚𝐥𝐦 now", "calm", "𝐂𝐚𝐥𝐦"],
  ["ligatures", "I am conﬁdent, ĳs", "confident, ijs", "conﬁdent, ĳs"],
  ["half of a ligature", "ﬂow", "low", "ﬂow"],
  ["decomposed kana", "か\u3099んばる", "がん", "か\u3099ん"],
  ["decomposed Hangul", "평온".normalize("NFD"), "평", "평".normalize("NFD")],
  ["CJK word boundaries", "我很平静", "静", "静"],
  ["letters around an emoji", "I grow🌱daily", "🌱", "🌱"],
  ["a variation selector in the text", "I ❤\uFE0F me", "❤ me", "❤\uFE0F me"],
  ["a variation selector in the query", "I ❤ me", "❤\uFE0F", "❤"],
  ["a variation selector in a keycap", "1\uFE0F\u20E3 step", "1\u20E3", "1\uFE0F\u20E3"],
  ["the rest of an emoji sequence", "We 👩‍👩‍👧", "👧", "👩‍👩‍👧"],
  ["an adjacent flag", "🇺🇸🇪🇸", "🇪🇸", "🇪🇸"],
  ["apostrophe style", "I’m enough", "I'm", "I’m"],
  ["accents used as apostrophes", "I´m, I`m, Iʼm", "i’m, i’m, i’m", "I´m, I`m, Iʼm"],
  ["quote style", "«oui» „ja“ “yes”", '"oui" "ja" "yes"', "«oui» „ja“ “yes”"],
  ["the meaning of regex punctuation", "I give (my best)", "(my", "(my"],
  ["the amount of whitespace", "I am\n  calm", " am calm ", "am\n  calm"],
  [
    "the kind of whitespace",
    "a\u00A0b\u3000c\r\nd\x85e",
    "a b\tc d e",
    "a\u00A0b\u3000c\r\nd\x85e",
  ],
  [
    "zero-width characters",
    "ca\u200Bl\u00ADm \uFEFF now",
    "calm now",
    "ca\u200Bl\u00ADm \uFEFF now",
  ],
])("ignores %s", (_difference, text, query, expectedHighlight) => {
  expect(isMatch(text, query)).toBe(true);
  expect(getHighlights(text, query)).toEqual([expectedHighlight]);
});

test.each([
  ["a transposition", "I claim my day", "calm"],
  ["a regex pattern", "I am calm", "c.lm"],
  ["a missing space", "I am calm", "amcalm"],
  ["a different emoji", "I shine 🌟", "🌱"],
  ["the letter that an emoji depicts", "I shine", "ℹ\uFE0F"],
  ["a flag made of two adjacent flags", "🇺🇸🇪🇸", "🇸🇪"],
  ["a different subdivision flag", ENGLAND_FLAG, SCOTLAND_FLAG],
  ["an emoji sequence against its parts", "👩💻", "👩‍💻"],
  ["an added Japanese voicing mark", "かき", "かぎ"],
  ["a missing Japanese voicing mark", "かぎ", "かき"],
  ["a missing half-width voicing mark", "ｶﾞ", "カ"],
  ["an added Devanagari vowel sign", "कल", "काल"],
  ["a missing Devanagari vowel sign", "कुल", "कल"],
  ["a different Thai vowel sign", "ดี", "ดู"],
  ["Thai AA against AM", "ทำ", "า"],
  ["a Hangul syllable that is a prefix in jamo", "한", "하"],
  ["a Hangul initial consonant", "한", "ㅎ"],
  ["a symbol without its negation stroke", "I ≠ my thoughts", "="],
])("rejects %s", (_difference, text, query) => {
  expect(isMatch(text, query)).toBe(false);
  expect(getHighlights(text, query)).toEqual([]);
});

test("returns the matching indexes in input order", () => {
  const searchIndex = createSearchIndex(["so calm", "brave", "Calm"]);
  expect(findMatchingIndexes(searchIndex, "calm")).toEqual([0, 2]);
});

test("matches every text and highlights nothing for a blank query", () => {
  expect(findMatchingIndexes(createSearchIndex(["a b", "c"]), " \n")).toEqual([0, 1]);
  expect(getMatchRanges("a b", " \n")).toEqual([]);
});

test("highlights each occurrence", () => {
  expect(getHighlights("Calm, calmer, càlmest", "calm")).toEqual(["Calm", "calm", "càlm"]);
});

test("merges two matches inside one grapheme", () => {
  expect(getMatchRanges("groß", "s")).toEqual([{ start: 3, end: 4 }]);
});

test("returns at most maxCount ranges", () => {
  expect(getMatchRanges("a a a", "a", 1)).toEqual([{ start: 0, end: 1 }]);
});

describe("for any text and any of its grapheme runs as the query", () => {
  const segmenter = new Intl.Segmenter();
  const fragments = fc.oneof(
    fc.constantFrom(..."aSs ßİıΣς\n\r`´ﬁか\u3099ｶﾞ한ᄒ\u1161्काำ\u0301\u200B\u200D\uFE0F🇺🇸👩🏽\u0600َ"),
    fc.string({ unit: "grapheme", maxLength: 2 }),
  );
  const searches = fc
    .tuple(fc.array(fragments, { minLength: 1, maxLength: 12 }), fc.nat(11), fc.nat(3))
    .map(([parts, offset, extraCount]) => {
      const text = parts.join("");
      const graphemes = Array.from(segmenter.segment(text), ({ segment }) => segment);
      const start = offset % Math.max(graphemes.length, 1);
      return { text, query: graphemes.slice(start, start + 1 + extraCount).join("") };
    });

  function assertForSearches(predicate) {
    fc.assert(fc.property(searches, predicate), { numRuns: 3000 });
  }

  test("the text matches", () => {
    assertForSearches(({ text, query }) => isMatch(text, query));
  });

  test("every highlight lies on grapheme boundaries", () => {
    assertForSearches(({ text, query }) => {
      const boundaries = [
        ...Array.from(segmenter.segment(text), ({ index }) => index),
        text.length,
      ];
      const offsets = getMatchRanges(text, query).flatMap(({ start, end }) => [start, end]);
      expect(boundaries).toEqual(expect.arrayContaining(offsets));
    });
  });

  test("highlights are ordered and do not overlap", () => {
    assertForSearches(({ text, query }) => {
      const offsets = getMatchRanges(text, query).flatMap(({ start, end }) => [start, end]);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    });
  });

  test("every highlight contains the query", () => {
    assertForSearches(({ text, query }) =>
      getHighlights(text, query).every((highlight) => isMatch(highlight, query)),
    );
  });

  test("the decomposed text matches", () => {
    assertForSearches(({ text, query }) => isMatch(text.normalize("NFD"), query));
  });
});
