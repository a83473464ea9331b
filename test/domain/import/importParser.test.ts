import fc from "fast-check";

import { affirmationSchema } from "@/domain/collection/affirmation";
import { categorySchema } from "@/domain/collection/category";
import { parseImportLines, parseImportTable } from "@/domain/import/importParser";
import { applyImport } from "@/domain/import/importPlan";

/** Each item is a text, or a text and a category name. */
function createRows(items) {
  return items.map((item) => {
    const [text, categoryName = null] = [item].flat();
    return { text, categoryName };
  });
}

function createNumberedLines(lineCount, suffix = "") {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index}${suffix}`).join("\n\n");
}

describe("parseImportLines", () => {
  test.each([
    ["strips a BOM", "\uFEFFI am calm", ["I am calm"]],
    [
      "splits on CRLF and CR",
      "I am calm\r\n\r\nI am kind\rI rest",
      ["I am calm", "I am kind", "I rest"],
    ],
    [
      "splits on Unicode separators",
      "One\u2028Two\u2029Three\vFour",
      ["One", "Two", "Three", "Four"],
    ],
    ["trims every kind of space", "\u00A0\t I rest\u3000", ["I rest"]],
    [
      "removes list markers",
      "• I am calm\n- [ ] I rest\n2. I grow\n3 breaths help",
      ["I am calm", "I rest", "I grow", "3 breaths help"],
    ],
    [
      "removes other list markers",
      "1) One\n(2) Two\n3.Three\n* [x] Four\n☐ Five\n– Six\n> Seven\n-Eight",
      ["One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight"],
    ],
    [
      "removes Word's outline numbers and symbol-font bullets",
      "a.\tOne\nii.\tTwo\n1.2.\tThree\n\uF0A7\tFour\n§\tFive\nB.\tSix",
      ["One", "Two", "Three", "Four", "Five", "Six"],
    ],
    [
      "removes the bullets of Google Docs",
      "➢ One\n◆ Two\n★ Three\n❏ Four\n➔ Five\nb) Six",
      ["One", "Two", "Three", "Four", "Five", "Six"],
    ],
    [
      "removes the invisible characters of a WhatsApp list",
      "•\u2060  \u2060One\n\u20602.\u2060 \u2060Two\n\u200E- Three\u200E",
      ["One", "Two", "Three"],
    ],
    ["removes numbers of other scripts", "１．一\n2、二\n٣. ثلاثة", ["一", "二", "ثلاثة"]],
    ["removes a bullet but not the number after it", "- 5 deep breaths", ["5 deep breaths"]],
    ["removes a curly and a straight enclosing quote", '“I rest"', ["I rest"]],
    ["joins a pasted cell of two lines", '"I pause\nI go"\tWork', [["I pause I go", "Work"]]],
    ["unescapes the quotes of a pasted cell", '"I say ""yes"""\tJoy', [['I say "yes"', "Joy"]]],
    [
      "reads pasted cells under a title and a header",
      "My list\nText\tCategory\nI rest\tSleep",
      [["I rest", "Sleep"]],
    ],
    ["removes a marker before a tab", "•\tOne\n2.\tTwo\n3\tThree", ["One", "Two", "Three"]],
    [
      "keeps text that only resembles a marker",
      "1.5 miles count\n-5 degrees is fine\n#1 is me\n*Really* rest\n2027. My year",
      ["1.5 miles count", "-5 degrees is fine", "#1 is me", "*Really* rest", "2027. My year"],
    ],
    ["skips a code fence", "```text\nI rest\n```", ["I rest"]],
    ["drops lines without content", "---\n•\n- [ ]\n\u200B\nI rest", ["I rest"]],
    ["removes enclosing quotes", "“I am enough”", ["I am enough"]],
    [
      "removes enclosing quotes of other styles",
      '- "One"\n‘I’m two’\n« Trois »\n„Vier“\n「五」',
      ["One", "I’m two", "Trois", "Vier", "五"],
    ],
    ["removes quotes around nested quotes", "“I say “yes” daily”", ["I say “yes” daily"]],
    ["keeps two quotations on a line", '"Yes" and "no"', ['"Yes" and "no"']],
    [
      "keeps commas and inner quotes",
      'I breathe, I rest\nI say "yes"',
      ["I breathe, I rest", 'I say "yes"'],
    ],
    ["reads a pasted spreadsheet row", "I sleep well\tSleep", [["I sleep well", "Sleep"]]],
    ["reads pasted cells under a header", "Category\tText\nSleep\tI rest", [["I rest", "Sleep"]]],
    ["truncates at a grapheme boundary", `${"a".repeat(279)}🌱b`, [`${"a".repeat(279)}🌱`]],
    ["removes control characters and lone surrogates", "\uD83CI\u0000 rest\uDF31", ["I rest"]],
  ])("%s", (_title, input, expectedRows) => {
    expect(parseImportLines(input).rows).toEqual(createRows(expectedRows));
  });

  test("counts Markdown headings as skipped", () => {
    expect(parseImportLines("# Mornings\n- I rest")).toMatchObject({
      rows: createRows(["I rest"]),
      skippedLineCount: 1,
    });
  });

  test("counts only the lines over 280 characters as truncated", () => {
    const input = ["🌱".repeat(280), "a".repeat(281)].join("\n");
    expect(parseImportLines(input).truncatedLineCount).toBe(1);
  });

  test("counts a category name over 30 characters as truncated", () => {
    expect(parseImportLines(`I rest\t${"c".repeat(31)}`)).toMatchObject({
      rows: createRows([["I rest", "c".repeat(30)]]),
      truncatedCategoryCount: 1,
    });
  });

  test("stops at 500 rows and counts the other non-empty lines", () => {
    const { rows, droppedLineCount } = parseImportLines(createNumberedLines(620));
    expect([rows.length, droppedLineCount]).toEqual([500, 120]);
  });
});

describe("parseImportTable", () => {
  test.each([
    [
      "accepts short and empty rows",
      "text,category\nI am calm\n\nI rest,Sleep",
      ["I am calm", ["I rest", "Sleep"]],
    ],
    ["reads quoted cells", '"I say ""yes"", gladly",Joy', [['I say "yes", gladly', "Joy"]]],
    [
      "reads a semicolon table under a title row",
      "My list;\nCategory;Affirmation\nWork;I focus, then rest",
      [["I focus, then rest", "Work"]],
    ],
    ["reads tabs", "I breathe, I rest\tCalm", [["I breathe, I rest", "Calm"]]],
    ["keeps a line break in a quoted cell", '"I pause\r\nI go",Work', [["I pause\nI go", "Work"]]],
    ["strips a BOM before a quoted header", '\uFEFF"Text"\r\n"I rest"', ["I rest"]],
    ["skips a code fence", "```csv\nI rest,Sleep\n```", [["I rest", "Sleep"]]],
    ["skips comment rows", "# Exported: 2027-01-11\nI rest,Sleep", [["I rest", "Sleep"]]],
    ["reads no row from a category column alone", "Category\nSleep\nWork", []],
    ["skips Excel's delimiter line", "sep=;\nI rest;Sleep", [["I rest", "Sleep"]]],
    [
      "ignores columns that the header does not name as text or category",
      "id,Notes, CATEGORY ,Affirmation_Text\n1,old,Sleep,I rest",
      [["I rest", "Sleep"]],
    ],
    [
      "finds the text column beside a category header",
      "Category,Words\nSleep,I rest",
      [["I rest", "Sleep"]],
    ],
    ["skips empty and numeric columns without a header", ",1,I rest,Sleep", [["I rest", "Sleep"]]],
    ["reads a category that resembles a label as data", "Breathe,Mantra", [["Breathe", "Mantra"]]],
    [
      "keeps punctuation in a table of one column",
      "I breathe, I rest\nI pause; I go\nI am calm",
      ["I breathe, I rest", "I pause; I go", "I am calm"],
    ],
    ["keeps commas under a header of one column", "Text\nI breathe, I rest", ["I breathe, I rest"]],
    ["prefers the delimiter without a space", "I pause; I go,Work", [["I pause; I go", "Work"]]],
    [
      "rejoins a text with an unquoted comma",
      "text,category\nI breathe, I rest,Sleep",
      [["I breathe, I rest", "Sleep"]],
    ],
    ["splits only at the delimiter that Excel names", "sep=;\nI rest,gladly", ["I rest,gladly"]],
    [
      "keeps a comma that every line of one column has",
      "I breathe, I rest\nI pause, I listen",
      ["I breathe, I rest", "I pause, I listen"],
    ],
    ["keeps a thousands separator", "I have 1,000 reasons", ["I have 1,000 reasons"]],
    [
      "rejoins a thousands separator under a header",
      "text,category\nI have 1,000 reasons,Joy",
      [["I have 1,000 reasons", "Joy"]],
    ],
    [
      "rejoins an unquoted comma without a header",
      "I breathe, I rest,Sleep",
      [["I breathe, I rest", "Sleep"]],
    ],
    ["reads a one-word category after a space", "I rest, Sleep", [["I rest", "Sleep"]]],
    ["reads padded cells without a header", "I rest , Self care", [["I rest", "Self care"]]],
    [
      "reads quotation marks that are not escaped",
      'text,category\n"Yes" is my "answer",Joy',
      [['"Yes" is my "answer"', "Joy"]],
    ],
    ["reads a header in another language", "Texte;Catégorie\nJe dors;Nuit", [["Je dors", "Nuit"]]],
    [
      "reads a header with remarks",
      "Affirmation (required),Category (optional)\nI rest,Sleep",
      [["I rest", "Sleep"]],
    ],
    ["skips a header that names only the text", "Quote,Author\nI rest,Anon", ["I rest"]],
    [
      "prefers the columns named Text and Category",
      "Content,Group,Text,Category\nx,y,I rest,Sleep",
      [["I rest", "Sleep"]],
    ],
    [
      "takes the longest column when the header does not name the text",
      "Author,Words,Category\nMe,I rest,Sleep",
      [["I rest", "Sleep"]],
    ],
    [
      "reads a category named Affirmation as data",
      "I am calm,Affirmation",
      [["I am calm", "Affirmation"]],
    ],
    ["creates no category named Uncategorized", "I rest,Uncategorized", ["I rest"]],
    ["reads spaces after delimiters", 'text, category\nI rest, "Sleep"', [["I rest", "Sleep"]]],
  ])("%s", (_title, input, expectedRows) => {
    expect(parseImportTable(input).rows).toEqual(createRows(expectedRows));
  });

  test("counts title rows and rows without text as skipped", () => {
    expect(parseImportTable("Mine\ntext,category\n,Sleep\nI rest").skippedLineCount).toBe(2);
  });

  test.each([
    ["I rest,Sleep", true],
    ["text,category\nI rest,Sleep", false],
  ])("reports whether the categories of %j are inferred", (input, expected) => {
    expect(parseImportTable(input).hasInferredCategories).toBe(expected);
  });

  test("reports the line of a quoted cell that is not closed", () => {
    const input = 'text,category\nI rest,Sleep\n"I grow,Work\nI pause,Work';
    expect(parseImportTable(input).quoteErrorLineNumber).toBe(3);
  });

  test.each([500, 505, 620])("keeps 500 of %i rows and counts the others", (rowCount) => {
    const input = `text,category\n${createNumberedLines(rowCount, ",Work")}`;
    const { rows, droppedLineCount } = parseImportTable(input);
    expect([rows.length, droppedLineCount]).toEqual([500, rowCount - 500]);
  });
});

const FRAGMENTS = [
  ...["\n", "\r", "\t", ",", ";", '"', "“", "”", " ", "- ", "1. ", "[ ]", "text", "category"],
  ...["\uFEFF", "\u0000", "\u200D", "\uD83C", "\uDF31", "\u0301", "👩‍👩‍👧‍👦", "a".repeat(279)],
  ...[`e${"\u0301".repeat(6000)}`, `a${"\u0301".repeat(40)}`.repeat(200)],
];
const inputArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: "binary" })), { size: "medium" })
  .map((fragments) => fragments.join(""));

test.each([
  ["parseImportLines", parseImportLines],
  ["parseImportTable", parseImportTable],
])("%s never yields an invalid affirmation or category", (_name, parseImport) => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { rows } = parseImport(input);
      const options = { defaultCategoryId: null, createId: () => "id", now: new Date(0) };
      const collection = applyImport({ affirmations: [], categories: [] }, rows, options);
      expect(
        collection.affirmations.every((item) => affirmationSchema.safeParse(item).success),
      ).toBe(true);
      expect(collection.categories.every((item) => categorySchema.safeParse(item).success)).toBe(
        true,
      );
      expect(rows.every(({ text }) => text === text.trim() && text.isWellFormed())).toBe(true);
    }),
    { numRuns: 500 },
  );
});
