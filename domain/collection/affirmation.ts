import { z } from "zod";

import { MAX_AFFIRMATION_BYTES, MAX_AFFIRMATION_LENGTH } from "@/constants/limits";
import { dateTimeSchema, idSchema } from "@/domain/fieldSchemas";
import { exceedsGraphemeLimit } from "@/utils/graphemes";
import { exceedsUtf8Limit } from "@/utils/text";

export type AffirmationTextError = "empty" | "tooLong" | "tooLarge";

export function getAffirmationTextError(text: string): AffirmationTextError | null {
  const trimmedText = text.trim();
  if (trimmedText === "") return "empty";
  if (exceedsGraphemeLimit(trimmedText, MAX_AFFIRMATION_LENGTH)) return "tooLong";
  if (exceedsUtf8Limit(text, MAX_AFFIRMATION_BYTES)) return "tooLarge";
  return null;
}

export const affirmationSchema = z.object({
  id: idSchema,
  text: z.string().refine((text) => getAffirmationTextError(text) === null, {
    error: `Invalid text: expected 1 to ${MAX_AFFIRMATION_LENGTH} characters within ${MAX_AFFIRMATION_BYTES} bytes`,
  }),
  categoryId: idSchema.nullable(),
  isFavorite: z.boolean(),
  source: z.enum(["user", "import"]),
  /** Increases with each added affirmation and gives the collection order. */
  sequenceNumber: z.int().nonnegative(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Affirmation = z.infer<typeof affirmationSchema>;

const EDITABLE_FIELDS = ["text", "categoryId", "isFavorite"] as const;

export type AffirmationChanges = Partial<Pick<Affirmation, (typeof EDITABLE_FIELDS)[number]>>;

export function appendAffirmations(
  affirmations: readonly Affirmation[],
  additions: readonly Pick<Affirmation, "id" | "text" | "categoryId" | "source">[],
  now: Date,
): Affirmation[] {
  const firstSequenceNumber = (affirmations.at(-1)?.sequenceNumber ?? -1) + 1;
  const timestamp = now.toISOString();
  const addedAffirmations = additions.map((addition, index) =>
    affirmationSchema.parse({
      ...addition,
      text: addition.text.trim(),
      isFavorite: false,
      sequenceNumber: firstSequenceNumber + index,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  );
  return [...affirmations, ...addedAffirmations];
}

/** Applies `changes` to the affirmations in `ids`. A record that stays equal keeps its identity. */
export function changeAffirmations(
  affirmations: readonly Affirmation[],
  ids: readonly string[],
  changes: AffirmationChanges,
  now: Date,
): Affirmation[] {
  const changedIds = new Set(ids);
  const updatedAt = now.toISOString();
  return affirmations.map((affirmation) => {
    if (!changedIds.has(affirmation.id)) return affirmation;
    const text = changes.text?.trim() ?? affirmation.text;
    const changed = { ...affirmation, ...changes, text, updatedAt };
    const isEqual = EDITABLE_FIELDS.every((field) => changed[field] === affirmation[field]);
    return isEqual ? affirmation : affirmationSchema.parse(changed);
  });
}
