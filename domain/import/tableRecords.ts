import Papa from "papaparse";

import { hasContent } from "./importRows";
import { removeEnclosingQuotes } from "./lineSyntax";

/** These bound the work on a spreadsheet export that is padded with empty cells. */
export const MAX_COLUMN_COUNT = 100;
const MAX_EMPTY_RECORD_COUNT = 20_000;
/** `normalizeLines` removes this character, so as a quote character it disables quoting. */
const ABSENT_CHARACTER = "\r";

export interface TableRecords {
  /** The cells of each record that has content, untrimmed. */
  records: string[][];
  /** The offset of the first character that was not read. */
  endOffset: number;
  /** True when reading stopped at a record whose quoted cell does not end at a delimiter. */
  hasQuoteError: boolean;
}

function parseRecords(
  text: string,
  { delimiter, quoteChar }: Pick<Papa.ParseConfig, "delimiter" | "quoteChar">,
  maxRecordCount: number,
): TableRecords {
  const table: TableRecords = { records: [], endOffset: 0, hasQuoteError: false };
  let emptyRecordCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: "\n",
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      table.hasQuoteError = errors.length > 0;
      if (table.hasQuoteError) return parser.abort();
      table.endOffset = meta.cursor;
      const cells = data.slice(0, MAX_COLUMN_COUNT);
      if (cells.some(hasContent)) table.records.push(cells);
      else emptyRecordCount += 1;
      const isFull = table.records.length === maxRecordCount;
      if (isFull || emptyRecordCount === MAX_EMPTY_RECORD_COUNT) parser.abort();
    },
  });
  return table;
}

/** False for a part of a quoted cell, and for a cell with an escaped quotation mark. */
function isLiteralCell(cell: string): boolean {
  return cell.split('"').length % 2 === 1 && !cell.includes('""');
}

/**
 * Reads up to `maxRecordCount` records of `text`, the result of `normalizeLines`. A table that
 * does not escape its quotation marks is read literally, unless that would split a quotation.
 */
export function readRecords(text: string, delimiter: string, maxRecordCount: number): TableRecords {
  const table = parseRecords(text, { delimiter, quoteChar: '"' }, maxRecordCount);
  if (!table.hasQuoteError) return table;
  const literal = parseRecords(text, { delimiter, quoteChar: ABSENT_CHARACTER }, maxRecordCount);
  if (!literal.records.flat().every(isLiteralCell)) return table;
  return { ...literal, records: literal.records.map((cells) => cells.map(removeEnclosingQuotes)) };
}
