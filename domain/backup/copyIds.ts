const COPY_SUFFIX = /-copy-\d+$/;

/** Leaves room for the suffix within the 64 characters of an id. */
const MAX_BASE_LENGTH = 52;

/** Returns the part of `id` that a record shares with its copies. */
export function getBaseId(id: string): string {
  return id.replace(COPY_SUFFIX, "").slice(0, MAX_BASE_LENGTH);
}

/** Returns an id derived from `id` that is not in `usedIds`, and adds it to `usedIds`. */
export function reserveCopyId(id: string, usedIds: Set<string>): string {
  let copyNumber = 1;
  while (usedIds.has(`${getBaseId(id)}-copy-${copyNumber}`)) copyNumber += 1;
  const copyId = `${getBaseId(id)}-copy-${copyNumber}`;
  usedIds.add(copyId);
  return copyId;
}
