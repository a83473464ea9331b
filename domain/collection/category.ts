import { z } from "zod";

import { MAX_AFFIRMATION_BYTES, MAX_CATEGORY_NAME_LENGTH } from "@/constants/limits";
import { idSchema } from "@/domain/fieldSchemas";
import { exceedsGraphemeLimit } from "@/utils/graphemes";
import { exceedsUtf8Limit, getIdentityKey } from "@/utils/text";

export type CategoryNameError = "empty" | "tooLong" | "duplicate";

function getNameLengthError(name: string): CategoryNameError | null {
  if (name.trim() === "") return "empty";
  const isTooLong =
    exceedsGraphemeLimit(name, MAX_CATEGORY_NAME_LENGTH) ||
    exceedsUtf8Limit(name, MAX_AFFIRMATION_BYTES);
  return isTooLong ? "tooLong" : null;
}

export const categorySchema = z.object({
  id: idSchema,
  name: z.string().refine((name) => getNameLengthError(name) === null, {
    error: `Invalid name: expected 1 to ${MAX_CATEGORY_NAME_LENGTH} characters`,
  }),
  order: z.int(),
});

export type Category = z.infer<typeof categorySchema>;

export function findCategoryName(
  categories: readonly Category[],
  categoryId: string | null,
): string | null {
  return categories.find((category) => category.id === categoryId)?.name ?? null;
}

export const UNCATEGORIZED_LABEL = "Uncategorized";

export function getCategoryLabel(
  categories: readonly Category[],
  categoryId: string | null,
): string {
  return findCategoryName(categories, categoryId) ?? UNCATEGORIZED_LABEL;
}

/** Two category names are the same when their keys are equal. */
export function getCategoryNameKey(name: string): string {
  // ẞ lower-cases to ß, which upper-cases to SS.
  return getIdentityKey(name).toLowerCase().toUpperCase().toLowerCase();
}

/** `renamedId` is the category that `name` is for, which may keep its own name. */
export function getCategoryNameError(
  categories: readonly Category[],
  name: string,
  renamedId?: string,
): CategoryNameError | null {
  const lengthError = getNameLengthError(name.trim());
  if (lengthError) return lengthError;
  const nameKey = getCategoryNameKey(name);
  const isDuplicate = categories.some(
    (category) => category.id !== renamedId && getCategoryNameKey(category.name) === nameKey,
  );
  return isDuplicate ? "duplicate" : null;
}

export function appendCategories(
  categories: readonly Category[],
  additions: readonly Pick<Category, "id" | "name">[],
): Category[] {
  const firstOrder = (categories.at(-1)?.order ?? -1) + 1;
  const addedCategories = additions.map(({ id, name }, index) =>
    categorySchema.parse({ id, name: name.trim(), order: firstOrder + index }),
  );
  return [...categories, ...addedCategories];
}

export function changeCategoryName(
  categories: readonly Category[],
  id: string,
  name: string,
): Category[] {
  return categories.map((category) =>
    category.id === id ? categorySchema.parse({ ...category, name: name.trim() }) : category,
  );
}

/** Moves the category `id` to `toIndex`. A category whose `order` stays keeps its identity. */
export function changeCategoryOrder(
  categories: readonly Category[],
  id: string,
  toIndex: number,
): readonly Category[] {
  const movedCategory = categories.find((category) => category.id === id);
  if (!movedCategory || toIndex < 0) return categories;
  const reordered = categories.filter((category) => category !== movedCategory);
  reordered.splice(toIndex, 0, movedCategory);
  return reordered.map((category, order) =>
    category.order === order ? category : { ...category, order },
  );
}
