import starterPacks from "@/assets/data/starterPacks.json";
import type { StarterPackId } from "@/constants/starterPackArt";
import type { Affirmation } from "@/domain/collection/affirmation";
import { getIdentityKey } from "@/utils/text";

export interface StarterPack {
  id: StarterPackId;
  /** Also the name of the category that the pack offers to create. */
  title: string;
  description: string;
  texts: readonly string[];
}

export const STARTER_PACKS = starterPacks as readonly StarterPack[];

export function getStarterPack(packId: string): StarterPack {
  const pack = STARTER_PACKS.find(({ id }) => id === packId);
  if (!pack) throw new Error(`Invalid packId: expected a starter pack id, received ${packId}`);
  return pack;
}

/** Returns the texts of all packs that are not in the collection yet. */
export function findAvailableTexts(affirmations: readonly Affirmation[]): Set<string> {
  const availableTexts = new Set(STARTER_PACKS.flatMap((pack) => pack.texts));
  for (const { text } of affirmations) availableTexts.delete(getIdentityKey(text));
  return availableTexts;
}
