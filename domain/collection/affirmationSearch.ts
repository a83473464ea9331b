import { createRecordSearch } from "@/domain/search/recordSearch";
import { getIdentityKey } from "@/utils/text";

import { type Affirmation, getAffirmationTextError } from "./affirmation";

export const affirmationSearch = createRecordSearch<Affirmation>(({ text }) => [text]);

/** Returns an affirmation other than `editedId` whose text is identical to `text`. */
export function findDuplicate(
  affirmations: readonly Affirmation[],
  text: string,
  editedId?: string,
): Affirmation | undefined {
  if (getAffirmationTextError(text) !== null) return undefined;
  const identityKey = getIdentityKey(text);
  return affirmationSearch
    .findEqualRecords(affirmations, text)
    .find(({ id, text }) => id !== editedId && getIdentityKey(text) === identityKey);
}
