import { countWords, findHeaderIndex } from "./tableHeader";
import { readRecords } from "./tableRecords";

/** In order of precedence: the later ones also occur as punctuation. */
const DELIMITERS = ["\t", ";", ","];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_RECORD_COUNT = 100;

/** True when the delimiter before `cells[index]` is written as in "I pause, I go" or "1,000". */
export function followsPunctuation(
  cells: readonly string[],
  index: number,
  delimiter: string,
): boolean {
  const boundary = `${cells[index - 1]?.slice(-1)}${delimiter}${cells[index]?.slice(0, 4)}`;
  return /^\S[,;] \S|^\d,\d{3}(?!\d)/.test(boundary);
}

/** Recognizes "I rest, Sleep": every record has two cells, and at least half end in one word. */
function hasSpacedCategories(records: readonly string[][]): boolean {
  const wordCount = records.filter(
    ([, cell = ""]) => countWords(cell) === 1 && !/[.!?…]\s*$/.test(cell),
  ).length;
  return records.every((cells) => cells.length === 2) && wordCount * 2 >= records.length;
}

/** Rejoins the cells of a table without a header that only punctuation separates. */
export function rejoinCells(records: string[][], delimiter: string): string[][] {
  if (hasSpacedCategories(records)) return records;
  return records.map((cells) => {
    const joinedCells: string[] = [];
    cells.forEach((cell, index) => {
      const prefix = followsPunctuation(cells, index, delimiter)
        ? joinedCells.pop() + delimiter
        : "";
      joinedCells.push(prefix + cell);
    });
    return joinedCells;
  });
}

/** Returns the delimiter that yields a header, or else the one that splits the most records. */
export function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { records } = readRecords(sample, delimiter, SAMPLE_RECORD_COUNT);
    if (findHeaderIndex(records) >= 0) return Infinity;
    return rejoinCells(records, delimiter).filter((cells) => cells.length > 1).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}
