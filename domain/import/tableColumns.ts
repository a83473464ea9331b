import {
  findHeaderIndex,
  findLabelIndex,
  hasSeveralCells,
  hasUnambiguousLabel,
  MAX_HEADER_RECORD_COUNT,
} from "./tableHeader";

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

/** Returns the textual column other than `excludedIndex` that holds the most text, or -1. */
function findLongestColumn(records: readonly string[][], excludedIndex: number): number {
  const indexes = findTextualColumns(records).filter((index) => index !== excludedIndex);
  const lengths = indexes.map((index) => records.map((cells) => cells[index]).join("").length);
  return indexes[lengths.indexOf(Math.max(...lengths))] ?? -1;
}

function inferColumns(records: readonly string[][]): TableColumns {
  if (!records.some(hasSeveralCells) && hasUnambiguousLabel(records[0] ?? [], "category")) {
    return { firstDataIndex: 1, textIndex: -1, categoryIndex: -1, headerLength: 1 };
  }
  const labelIndex = records
    .slice(0, MAX_HEADER_RECORD_COUNT)
    .findLastIndex(
      (cells, index) =>
        !hasSeveralCells(cells) &&
        (index === 0 ? findLabelIndex(cells, "text") >= 0 : hasUnambiguousLabel(cells, "text")),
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
  const categoryIndex = findLabelIndex(header, "category");
  const labeledIndex = findLabelIndex(header, "text");
  const textIndex =
    labeledIndex >= 0
      ? labeledIndex
      : findLongestColumn(records.slice(firstDataIndex), categoryIndex);
  return { firstDataIndex, textIndex, categoryIndex, headerLength: header.length };
}
