import { z } from "zod";

import { MAX_AFFIRMATION_BYTES, MAX_CATEGORY_NAME_LENGTH } from "@/constants/limits";
import { idSchema } from "@/domain/fieldSchemas";
import { exceedsGraphemeLimit } from "@/utils/graphemes";
import { exceedsUtf8Limit, getIdentityKey } from "@/utils/text";

function isValidCategoryName(name: string): boolean {
  return (
    name.trim() !== "" &&
    !exceedsGraphemeLimit(name, MAX_CATEGORY_NAME_LENGTH) &&
    !exceedsUtf8Limit(name, MAX_AFFIRMATION_BYTES)
  );
}

export const categorySchema = z.object({
  id: idSchema,
  name: z.string().refine(isValidCategoryName, {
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

/** Two category names are the same when their keys are equal. */
export function getCategoryNameKey(name: string): string {
  return getIdentityKey(name).toUpperCase().toLowerCase();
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
