import type { Affirmation } from "@/domain/collection/affirmation";
import { type Category, getCategoryNameKey } from "@/domain/collection/category";
import { getIdentityKey } from "@/utils/text";

import { createTally, indexById, isNewer, type MergedList } from "./mergeTally";
import { createIdentityMap, type IdMap } from "./references";

/** Matches by id, then by name. `categoryIds` maps each incoming id to the category it became. */
export function matchCategories(
  local: readonly Category[],
  incoming: readonly Category[],
): { additions: Category[]; categoryIds: IdMap } {
  const localIds = new Set(local.map(({ id }) => id));
  const idsByName = new Map(local.map(({ id, name }) => [getCategoryNameKey(name), id]));
  const categoryIds = createIdentityMap(incoming);
  const additions: Category[] = [];
  for (const category of incoming.filter(({ id }) => !localIds.has(id))) {
    const nameKey = getCategoryNameKey(category.name);
    const matchingId = idsByName.get(nameKey);
    if (matchingId === undefined) {
      idsByName.set(nameKey, category.id);
      additions.push(category);
    } else {
      categoryIds.set(category.id, matchingId);
    }
  }
  return { additions, categoryIds };
}

/** Returns `kept` with the favorite and the category that only `duplicate` has. */
function absorbDuplicate(kept: Affirmation, duplicate: Affirmation): Affirmation {
  const isFavorite = kept.isFavorite || duplicate.isFavorite;
  const categoryId = kept.categoryId ?? duplicate.categoryId;
  const isUnchanged = isFavorite === kept.isFavorite && categoryId === kept.categoryId;
  return isUnchanged ? kept : { ...kept, isFavorite, categoryId };
}

/**
 * Resolves id matches, then identical texts. Texts that were already repeated in `local` stay.
 * `affirmationIds` maps each local and incoming id to the affirmation that it became.
 */
export function mergeAffirmations(
  local: readonly Affirmation[],
  incoming: readonly Affirmation[],
): MergedList<Affirmation> & { affirmationIds: IdMap } {
  const localById = indexById(local);
  const incomingById = indexById(incoming);
  const merged = new Map(localById);
  const affirmationIds = createIdentityMap([...local, ...incoming]);
  const updatedIds = new Set<string>();
  const idsByText = new Map<string, string>();
  const reworded: Affirmation[] = [];

  for (const current of local) {
    const other = incomingById.get(current.id);
    const { sequenceNumber } = current;
    const winner = other && isNewer(other, current) ? { ...other, sequenceNumber } : current;
    if (winner !== current) updatedIds.add(current.id);
    merged.set(current.id, winner);
    const textKey = getIdentityKey(winner.text);
    if (winner.text !== current.text) reworded.push(winner);
    else if (!idsByText.has(textKey)) idsByText.set(textKey, current.id);
  }

  let nextSequenceNumber = (local.at(-1)?.sequenceNumber ?? -1) + 1;
  let addedCount = 0;
  for (const candidate of [...reworded, ...incoming.filter(({ id }) => !localById.has(id))]) {
    const textKey = getIdentityKey(candidate.text);
    const match = merged.get(idsByText.get(textKey) ?? "");
    if (match) {
      const combined = absorbDuplicate(match, candidate);
      if (combined !== match) updatedIds.add(candidate.id);
      merged.set(match.id, combined);
      merged.delete(candidate.id);
      affirmationIds.set(candidate.id, match.id);
      continue;
    }
    idsByText.set(textKey, candidate.id);
    if (localById.has(candidate.id)) continue;
    merged.set(candidate.id, { ...candidate, sequenceNumber: nextSequenceNumber });
    nextSequenceNumber += 1;
    addedCount += 1;
  }

  const tally = createTally(incoming.length, addedCount, updatedIds.size);
  return { records: [...merged.values()], tally, affirmationIds };
}
