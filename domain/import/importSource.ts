import { MAX_IMPORT_BYTES } from "@/constants/importLimits";
import { exceedsUtf8Limit } from "@/utils/text";

import { type ParsedImport, parseImportLines, parseImportTable } from "./importParser";

export type ImportFormat = "lines" | "table";

export type ImportFailure =
  | { reason: "empty" | "tooLarge" | "unsupportedType" | "notUtf8" | "unreadable" }
  | { reason: "malformedQuote"; lineNumber: number };

export interface ImportContent extends ParsedImport {
  sourceText: string;
}

export type ImportResult =
  { success: true; content: ImportContent } | { success: false; failure: ImportFailure };

interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

function createFailure(failure: ImportFailure): ImportResult {
  return { success: false, failure };
}

function getFileFormat(fileName: string): ImportFormat | null {
  if (/\.(csv|tsv)$/i.test(fileName)) return "table";
  return /\.(txt|md)$/i.test(fileName) ? "lines" : null;
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function exceedsImportLimit(text: string): boolean {
  return exceedsUtf8Limit(text, MAX_IMPORT_BYTES);
}

export function readImportText(sourceText: string, format: ImportFormat): ImportResult {
  if (exceedsImportLimit(sourceText)) return createFailure({ reason: "tooLarge" });
  const parsed = format === "table" ? parseImportTable(sourceText) : parseImportLines(sourceText);
  if (parsed.quoteErrorLineNumber !== null) {
    return createFailure({ reason: "malformedQuote", lineNumber: parsed.quoteErrorLineNumber });
  }
  if (parsed.rows.length === 0) return createFailure({ reason: "empty" });
  return { success: true, content: { ...parsed, sourceText } };
}

/** Checks the type and size of `file` before it reads any byte. Rejects if `readBytes` does. */
export async function readImportFile(file: ImportFile): Promise<ImportResult> {
  const format = getFileFormat(file.name);
  if (!format) return createFailure({ reason: "unsupportedType" });
  if (file.byteCount > MAX_IMPORT_BYTES) return createFailure({ reason: "tooLarge" });
  const text = decodeUtf8(await file.readBytes());
  return text === null ? createFailure({ reason: "notUtf8" }) : readImportText(text, format);
}
