import { hasContent } from "./importRows";
import { readRecords } from "./tableRecords";

/** A header is searched for in this many records, which leaves room for title rows above it. */
export const MAX_HEADER_RECORD_COUNT = 10;

/** In order of precedence: the later ones also occur as punctuation. */
const DELIMITERS = ["\t", ";", ","];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_RECORD_COUNT = 100;

const TEXT_LABEL = /^(text|affirmation|affirmation ?text|quote|phrase|mantra|sentence|content)s?$/;
const CATEGORY_LABEL = /^(category|categories|category ?name|(tag|topic|theme|group)s?)$/;
/** Labels that are unlikely to be data, so that one of them is enough to identify a header. */
const UNAMBIGUOUS_LABEL = /^(text|affirmation|affirmation ?text|category)$/;
/** Row numbers, dates and times. */
const NUMERIC_CELL = /^[\d\s.,:/+-]*$/;

export interface TableColumns {
  /** The index of the first record after the title rows and the header. */
  firstDataIndex: number;
  /** -1 when the table has no text column. */
  textIndex: number;
  /** -1 when the table has no category column. */
  categoryIndex: number;
  /** The number of cells in the header, or null when the columns are inferred from the data. */
  headerLength: number | null;
}

function findLabelIndex(cells: readonly string[], labelPattern: RegExp): number {
  return cells.findIndex((cell) =>
    labelPattern.test(
      cell
        .toLowerCase()
        .replace(/[\s_":*-]+/g, " ")
        .trim(),
    ),
  );
}

function hasSeveralCells(cells: readonly string[]): boolean {
  return cells.filter(hasContent).length > 1;
}

/** Returns the index of the record that names two or more columns, or -1. */
export function findHeaderIndex(records: readonly string[][]): number {
  const candidates = records.slice(0, MAX_HEADER_RECORD_COUNT);
  const firstRowIndex = candidates.findIndex(hasSeveralCells);
  return candidates.findIndex(
    (cells, index) =>
      (findLabelIndex(cells, TEXT_LABEL) >= 0 && findLabelIndex(cells, CATEGORY_LABEL) >= 0) ||
      (index === firstRowIndex && findLabelIndex(cells, UNAMBIGUOUS_LABEL) >= 0),
  );
}

/**
 * Counts the records that the delimiter splits into columns. A delimiter with a space after it
 * is punctuation, unless it splits every record.
 */
function countDelimitedRecords(records: readonly string[][]): number {
  const splitRecords = records.filter((cells) => cells.length > 1);
  const unspacedRecords = splitRecords.filter((cells) =>
    cells.slice(1).some((cell) => !cell.startsWith(" ")),
  );
  const splitsEveryRecord = records.length > 0 && splitRecords.length === records.length;
  return unspacedRecords.length + (splitsEveryRecord ? 0.5 : 0);
}

/** Returns the delimiter that yields a header, or else the one that splits the most records. */
export function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { records } = readRecords(sample, delimiter, SAMPLE_RECORD_COUNT);
    return findHeaderIndex(records) >= 0 ? Infinity : countDelimitedRecords(records);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

/** Returns the indexes of the columns that are neither empty nor numeric, from the left. */
function findTextualColumns(records: readonly string[][]): number[] {
  const columnIndexes = new Set<number>();
  for (const cells of records) {
    cells.forEach((cell, index) => {
      if (!NUMERIC_CELL.test(cell)) columnIndexes.add(index);
    });
  }
  return [...columnIndexes].sort((first, second) => first - second);
}

function inferColumns(records: readonly string[][]): TableColumns {
  if (!records.some(hasSeveralCells) && findLabelIndex(records[0] ?? [], /^category$/) >= 0) {
    return { firstDataIndex: 1, textIndex: -1, categoryIndex: -1, headerLength: 1 };
  }
  const labelIndex = records
    .slice(0, MAX_HEADER_RECORD_COUNT)
    .findIndex(
      (cells, index) =>
        !hasSeveralCells(cells) &&
        findLabelIndex(cells, index === 0 ? TEXT_LABEL : UNAMBIGUOUS_LABEL) >= 0,
    );
  const firstDataIndex = labelIndex + 1;
  const [textIndex = 0, categoryIndex = -1] = findTextualColumns(records.slice(firstDataIndex));
  return { firstDataIndex, textIndex, categoryIndex, headerLength: null };
}

export function findColumns(records: readonly string[][]): TableColumns {
  const headerIndex = findHeaderIndex(records);
  const header = records[headerIndex];
  if (!header) return inferColumns(records);
  const firstDataIndex = headerIndex + 1;
  const categoryIndex = findLabelIndex(header, CATEGORY_LABEL);
  const labeledIndex = findLabelIndex(header, TEXT_LABEL);
  const textIndex =
    labeledIndex >= 0
      ? labeledIndex
      : findTextualColumns(records.slice(firstDataIndex)).find((index) => index !== categoryIndex);
  return { firstDataIndex, textIndex: textIndex ?? -1, categoryIndex, headerLength: header.length };
}
