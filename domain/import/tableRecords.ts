import Papa from "papaparse";

import { hasContent } from "./importRows";

export interface TableRecords {
  /** The cells of each record that has content, untrimmed. */
  records: string[][];
  /** The offset of the first character that was not read. */
  endOffset: number;
  /** True when reading stopped at a record whose quoted cell does not end at a delimiter. */
  hasQuoteError: boolean;
}

/** Reads up to `maxRecordCount` records of `text`, whose line breaks must be "\n". */
export function readRecords(text: string, delimiter: string, maxRecordCount: number): TableRecords {
  const table: TableRecords = { records: [], endOffset: 0, hasQuoteError: false };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data: cells, errors, meta }, parser) {
      table.hasQuoteError = errors.length > 0;
      if (table.hasQuoteError) return parser.abort();
      table.endOffset = meta.cursor;
      if (cells.some(hasContent)) table.records.push(cells);
      if (table.records.length === maxRecordCount) parser.abort();
    },
  });
  return table;
}
