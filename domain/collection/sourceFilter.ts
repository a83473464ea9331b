import { z } from "zod";

import { idSchema } from "@/domain/fieldSchemas";

import type { Affirmation } from "./affirmation";
import { type Category, findCategoryName } from "./category";

export const sourceFilterSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("all") }),
  z.object({ type: z.literal("favorites") }),
  z.object({ type: z.literal("category"), categoryId: idSchema }),
]);

export type SourceFilter = z.infer<typeof sourceFilterSchema>;

export const ALL_SOURCE: SourceFilter = { type: "all" };

function matchesSource(affirmation: Affirmation, source: SourceFilter): boolean {
  if (source.type === "category") return affirmation.categoryId === source.categoryId;
  return source.type === "all" || affirmation.isFavorite;
}

export function filterBySource(
  affirmations: readonly Affirmation[],
  source: SourceFilter,
): readonly Affirmation[] {
  if (source.type === "all") return affirmations;
  return affirmations.filter((affirmation) => matchesSource(affirmation, source));
}

/** Returns `source`, or all affirmations if it names a category that no longer exists. */
export function resolveSource(source: SourceFilter, categories: readonly Category[]): SourceFilter {
  const isMissing =
    source.type === "category" && findCategoryName(categories, source.categoryId) === null;
  return isMissing ? ALL_SOURCE : source;
}

/** Returns "all", "favorites" or the category id, which is the form that widget configs store. */
export function getSourceKey(source: SourceFilter): string {
  return source.type === "category" ? source.categoryId : source.type;
}

export function parseSourceKey(sourceKey: string): SourceFilter {
  if (sourceKey === "all" || sourceKey === "favorites") return { type: sourceKey };
  return { type: "category", categoryId: sourceKey };
}

export function getSourceLabel(source: SourceFilter, categories: readonly Category[]): string {
  if (source.type === "favorites") return "Favorites";
  const categoryId = getSourceCategoryId(source) ?? null;
  return findCategoryName(categories, categoryId) ?? "All affirmations";
}

/** Returns all, favorites and then each category, which is the order of chips and source lists. */
export function listSources(categories: readonly Category[]): SourceFilter[] {
  const categorySources = categories.map(({ id }) => ({
    type: "category" as const,
    categoryId: id,
  }));
  return [ALL_SOURCE, { type: "favorites" }, ...categorySources];
}

/** Returns the size of each source by its `getSourceKey`. An empty category has no entry. */
export function countBySource(affirmations: readonly Affirmation[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  let favoriteCount = 0;
  for (const { categoryId, isFavorite } of affirmations) {
    if (isFavorite) favoriteCount += 1;
    if (categoryId !== null) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts.set("all", affirmations.length).set("favorites", favoriteCount);
}

export function getSourceCategoryId(source: SourceFilter): string | undefined {
  return source.type === "category" ? source.categoryId : undefined;
}
