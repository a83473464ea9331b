import type { AppData } from "@/domain/appData";
import { type Affirmation, appendAffirmations } from "@/domain/collection/affirmation";
import { appendCategories, type Category, getCategoryNameKey } from "@/domain/collection/category";
import { getIdentityKey } from "@/utils/text";

import type { ImportRow } from "./importRows";

type Collection = Pick<AppData, "affirmations" | "categories">;

export interface ImportPlan {
  newRows: ImportRow[];
  /** Rows whose text is already in the collection. */
  existingCount: number;
  /** Rows that repeat an earlier new row. */
  repeatedCount: number;
}

export function planImport(
  rows: readonly ImportRow[],
  affirmations: readonly Affirmation[],
): ImportPlan {
  const existingKeys = new Set(affirmations.map(({ text }) => getIdentityKey(text)));
  const newRowsByKey = new Map<string, ImportRow>();
  let existingCount = 0;
  for (const row of rows) {
    const key = getIdentityKey(row.text);
    if (existingKeys.has(key)) existingCount += 1;
    else if (!newRowsByKey.has(key)) newRowsByKey.set(key, row);
  }
  const newRows = [...newRowsByKey.values()];
  return { newRows, existingCount, repeatedCount: rows.length - existingCount - newRows.length };
}

/** Returns each category name of `rows` that `categories` lacks, in its first spelling. */
export function findNewCategoryNames(
  rows: readonly ImportRow[],
  categories: readonly Category[],
): string[] {
  const knownKeys = new Set(categories.map(({ name }) => getCategoryNameKey(name)));
  const newNames: string[] = [];
  for (const { categoryName } of rows) {
    if (categoryName === null || knownKeys.has(getCategoryNameKey(categoryName))) continue;
    knownKeys.add(getCategoryNameKey(categoryName));
    newNames.push(categoryName);
  }
  return newNames;
}

interface ImportOptions {
  /** The category of each row that names none. */
  defaultCategoryId: string | null;
  createId: () => string;
  now: Date;
}

/** Appends the rows that are new to `collection`, and the categories that they name. */
export function applyImport(
  collection: Collection,
  rows: readonly ImportRow[],
  { defaultCategoryId, createId, now }: ImportOptions,
): Collection {
  const { newRows } = planImport(rows, collection.affirmations);
  const categories = appendCategories(
    collection.categories,
    findNewCategoryNames(newRows, collection.categories).map((name) => ({ id: createId(), name })),
  );
  const categoryIds = new Map(categories.map(({ id, name }) => [getCategoryNameKey(name), id]));
  const additions = newRows.map(({ text, categoryName }) => ({
    id: createId(),
    text,
    categoryId: categoryIds.get(getCategoryNameKey(categoryName ?? "")) ?? defaultCategoryId,
    source: "import" as const,
  }));
  return { categories, affirmations: appendAffirmations(collection.affirmations, additions, now) };
}
