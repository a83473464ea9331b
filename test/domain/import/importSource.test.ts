import { MAX_IMPORT_BYTES } from "@/constants/importLimits";
import { createMemoryDocument } from "@/dev/fakes/memoryDocument";
import { readImportFile, readImportText } from "@/domain/import/importSource";

function readFile(name, content) {
  return readImportFile(createMemoryDocument(name, Buffer.from(content)));
}

test.each([
  ["list.txt", "I rest,Sleep"],
  ["list.md", "I rest,Sleep"],
  ["LIST.CSV", "I rest"],
  ["list.tsv", "I rest"],
])("chooses the format of %s by its extension", async (name, expectedText) => {
  expect((await readFile(name, "I rest,Sleep")).content.rows[0].text).toBe(expectedText);
});

test.each([
  ["unsupportedType", "list.docx", "I rest"],
  ["notUtf8", "list.txt", [0x63, 0x61, 0x66, 0xe9]],
  ["empty", "list.csv", "text,category\n"],
  ["malformedQuote", "list.csv", 'text,category\n"I rest,Sleep'],
])("fails with the reason %s", async (reason, name, content) => {
  expect((await readFile(name, content)).failure.reason).toBe(reason);
});

test("refuses a file over the limit without reading it", async () => {
  const file = { name: "list.txt", byteCount: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };
  expect((await readImportFile(file)).failure.reason).toBe("tooLarge");
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("accepts a file of exactly the limit", async () => {
  expect((await readFile("list.txt", "a".repeat(MAX_IMPORT_BYTES))).success).toBe(true);
});

test("measures pasted text in UTF-8 bytes", () => {
  const text = "é".repeat(MAX_IMPORT_BYTES / 2 + 1);
  expect(readImportText(text, "lines").failure.reason).toBe("tooLarge");
});
