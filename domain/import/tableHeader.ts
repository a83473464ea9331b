import { getSearchKey } from "@/domain/search/searchKey";

import { hasContent } from "./importRows";

/** A header is searched for in this many records, which leaves room for title rows above it. */
export const MAX_HEADER_RECORD_COUNT = 10;
const MAX_LABEL_LENGTH = 60;

/** In order of precedence. The first is unlikely to be data, and the second can be. */
const LABEL_PATTERNS = {
  text: [
    /^(text[eo]?|testo|tekst|(my )?affirmation( ?text)?|afirmacion(es)?)s?$/,
    /^(quote|phrase|mantra|sentence|statement|message|content)s?$/,
  ],
  category: [
    /^([ck]ategor(y|ie|ia|i)s?|category ?name)$/,
    /^(tag|topic|theme|group|type|label|folder|section|collection|list)s?$/,
  ],
} as const;

type ColumnName = keyof typeof LABEL_PATTERNS;

/** Drops case, accents, punctuation and a remark such as "(optional)". */
function getLabelKey(cell: string): string {
  if (cell.trim().length > MAX_LABEL_LENGTH) return "";
  return getSearchKey(cell)
    .replace(/\(.*\)/, "")
    .replace(/[\s_":*-]+/g, " ")
    .trim();
}

/** Returns the index of the cell that best names `columnName`, or -1. */
export function findLabelIndex(cells: readonly string[], columnName: ColumnName): number {
  const keys = cells.map(getLabelKey);
  const indexes = LABEL_PATTERNS[columnName].map((pattern) =>
    keys.findIndex((key) => pattern.test(key)),
  );
  return indexes.find((index) => index >= 0) ?? -1;
}

export function hasUnambiguousLabel(cells: readonly string[], columnName: ColumnName): boolean {
  return cells.some((cell) => LABEL_PATTERNS[columnName][0].test(getLabelKey(cell)));
}

export function hasSeveralCells(cells: readonly string[]): boolean {
  return cells.filter(hasContent).length > 1;
}

export function countWords(cell: string): number {
  return cell.trim().split(/\s+/).length;
}

/** Tells a header that names one known column from a row whose category is "Affirmation". */
function isPartialHeader(cells: readonly string[]): boolean {
  return (
    findLabelIndex(cells, "text") === 0 ||
    hasUnambiguousLabel(cells, "category") ||
    (hasUnambiguousLabel(cells, "text") && countWords(cells[0] ?? "") <= 2)
  );
}

/** Returns the index of the record that names two or more columns, or -1. */
export function findHeaderIndex(records: readonly string[][]): number {
  const candidates = records.slice(0, MAX_HEADER_RECORD_COUNT);
  const fullHeaderIndex = candidates.findIndex(
    (cells) => findLabelIndex(cells, "text") >= 0 && findLabelIndex(cells, "category") >= 0,
  );
  if (fullHeaderIndex >= 0) return fullHeaderIndex;
  const firstRowIndex = candidates.findIndex(hasSeveralCells);
  return isPartialHeader(candidates[firstRowIndex] ?? []) ? firstRowIndex : -1;
}
