import { MAX_IMPORT_ROW_COUNT } from "@/constants/importLimits";

import {
  countContentLines,
  hasContent,
  type ImportRow,
  type LimitedRows,
  limitRows,
  matchContentLines,
  normalizeLines,
  sanitizeText,
} from "./importRows";
import { isHeadingLine, parseLine, removeEnclosingQuotes, unquotePastedCells } from "./lineSyntax";
import { findColumns, type TableColumns } from "./tableColumns";
import { detectDelimiter, followsPunctuation, rejoinCells } from "./tableDelimiter";
import { findHeaderIndex, MAX_HEADER_RECORD_COUNT } from "./tableHeader";
import { MAX_COLUMN_COUNT, readRecords } from "./tableRecords";

/** Excel's optional first line, which names the delimiter. */
const DELIMITER_DIRECTIVE = /^"?sep=([,;\t|])"? *(?=\n)/i;

export interface ParsedImport extends LimitedRows {
  /** The lines after the first `MAX_IMPORT_ROW_COUNT` rows. */
  droppedLineCount: number;
  /** Markdown headings, title rows, and table rows whose text cell is empty. */
  skippedLineCount: number;
  /** True when a table has no header, and its second column was taken as the category. */
  hasInferredCategories: boolean;
  /** The 1-based line at which a table has a malformed quoted cell. `rows` ends before it. */
  quoteErrorLineNumber: number | null;
}

function readCell(cell = ""): string {
  const text = sanitizeText(cell);
  // A space before the opening quote hides a quoted cell from the CSV parser.
  return /^ +"/.test(cell) ? removeEnclosingQuotes(text) : text;
}

/** Cells beyond the header's length come from unquoted punctuation, and rejoin the text cell. */
function readRow(record: readonly string[], columns: TableColumns, delimiter: string): ImportRow {
  const { textIndex, categoryIndex, headerLength } = columns;
  let textEndIndex = textIndex + 1;
  const maxEndIndex = textEndIndex + record.length - (headerLength ?? record.length);
  while (textEndIndex < maxEndIndex && followsPunctuation(record, textEndIndex, delimiter)) {
    textEndIndex += 1;
  }
  const categoryOffset = categoryIndex > textIndex ? textEndIndex - textIndex - 1 : 0;
  return {
    text: readCell(record.slice(textIndex, textEndIndex).join(delimiter)),
    categoryName: readCell(record[categoryIndex + categoryOffset]),
  };
}

/** Reads a comma, semicolon or tab separated table with a text and an optional category column. */
export function parseImportTable(text: string): ParsedImport {
  const fileText = normalizeLines(text).replace(/^\uFEFF+/, "");
  const tableText = fileText.replace(DELIMITER_DIRECTIVE, "");
  const delimiter = DELIMITER_DIRECTIVE.exec(fileText)?.[1] ?? detectDelimiter(tableText);
  const maxRecordCount = MAX_HEADER_RECORD_COUNT + MAX_IMPORT_ROW_COUNT;
  const table = readRecords(tableText, delimiter, maxRecordCount);
  const { endOffset, hasQuoteError } = table;
  const hasHeader = findHeaderIndex(table.records) >= 0;
  const records = hasHeader ? table.records : rejoinCells(table.records, delimiter);
  const columns = findColumns(records);
  const rows = records
    .slice(columns.firstDataIndex)
    .map((record) => readRow(record, columns, delimiter))
    .filter((row) => hasContent(row.text) && !isHeadingLine(row.text));
  const headerCount = Math.min(columns.firstDataIndex, 1);
  const surplusRowCount = Math.max(0, rows.length - MAX_IMPORT_ROW_COUNT);
  return {
    ...limitRows(rows.slice(0, MAX_IMPORT_ROW_COUNT)),
    droppedLineCount: surplusRowCount + countContentLines(tableText.slice(endOffset)),
    skippedLineCount: records.length - headerCount - rows.length,
    hasInferredCategories: columns.headerLength === null && columns.categoryIndex >= 0,
    quoteErrorLineNumber: hasQuoteError ? tableText.slice(0, endOffset).split("\n").length : null,
  };
}

/** True when the first line that has a tab, below any title lines, names the columns. */
function hasPastedHeader(text: string): boolean {
  const lines = text.split("\n", MAX_HEADER_RECORD_COUNT);
  const firstRow = lines.find((line) => line.trim().includes("\t")) ?? "";
  return findHeaderIndex([firstRow.split("\t", MAX_COLUMN_COUNT)]) === 0;
}

/** Reads one affirmation per line. Cells pasted with their header row are read as a table. */
export function parseImportLines(text: string): ParsedImport {
  const normalizedText = unquotePastedCells(normalizeLines(text));
  if (hasPastedHeader(normalizedText)) return parseImportTable(text);

  const rows: ImportRow[] = [];
  let droppedLineCount = 0;
  let skippedLineCount = 0;
  for (const { 0: line, index: offset } of matchContentLines(normalizedText)) {
    if (rows.length === MAX_IMPORT_ROW_COUNT) {
      droppedLineCount = countContentLines(normalizedText.slice(offset));
      break;
    }
    if (isHeadingLine(line)) {
      skippedLineCount += 1;
    } else {
      const row = parseLine(line);
      if (row) rows.push(row);
    }
  }
  return {
    ...limitRows(rows),
    droppedLineCount,
    skippedLineCount,
    hasInferredCategories: false,
    quoteErrorLineNumber: null,
  };
}
