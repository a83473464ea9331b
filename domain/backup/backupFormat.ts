import { z } from "zod";

import type { AppData } from "@/domain/appData";
import { visionBoardSchema } from "@/domain/boards/visionBoard";
import { cardStyleSchema } from "@/domain/card/cardStyle";
import { cloudSettingsSchema } from "@/domain/cloud/cloudSettings";
import { affirmationSchema } from "@/domain/collection/affirmation";
import { categorySchema } from "@/domain/collection/category";
import { photoFileNameSchema } from "@/domain/fieldSchemas";
import { journalDraftSchema } from "@/domain/journal/journalDraft";
import { journalEntrySchema } from "@/domain/journal/journalEntry";
import { programProgressSchema } from "@/domain/programs/programProgress";
import { savedPresetSchema } from "@/domain/widgets/savedPreset";
import { widgetConfigSchema } from "@/domain/widgets/widgetConfig";
import { WIDGET_KINDS, WIDGET_SLOT_IDS, WIDGET_SLOTS } from "@/domain/widgets/widgetSlots";

/** Everything that the user made. */
export type UserData = Omit<AppData, "preferences">;

export type BackupSectionName = keyof UserData;

/** The sections of a backup file. Only the collection is required. */
export type BackupSections = Partial<UserData> & Pick<UserData, "affirmations" | "categories">;

export interface Backup extends BackupSections {
  createdAt: string | null;
  /** The photos in the file, under the names by which the sections refer to them. */
  photoNames: readonly string[];
}

export interface BackupPhoto {
  name: string;
  base64: string;
}

export type BackupFault =
  | { reason: "notJson" | "notBackup" | "newerVersion" | "tooLarge" }
  | { reason: "invalidField" | "duplicateId"; fieldPath: string };

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16);
}

/** In a file, a photo's name may be any text. A path or URI is replaced by a plain file name. */
const photoNameSchema = z
  .string()
  .transform((name) =>
    photoFileNameSchema.safeParse(name).success ? name : `photo-${hashText(name)}`,
  );

/** Applies `fileSchema` first, to convert fields that a file may spell otherwise than storage. */
function convertThenValidate<Output>(
  fileSchema: z.ZodType,
  storageSchema: z.ZodType<Output>,
): z.ZodType<Output> {
  return fileSchema.pipe(storageSchema);
}

/** A config is identified by its kind and slot, whatever its id in the file. */
const widgetSlotSchema = z
  .looseObject({ kind: z.enum(WIDGET_KINDS), slot: z.int() })
  .transform((config) => {
    const kindIds = WIDGET_SLOT_IDS.filter((id) => WIDGET_SLOTS[id].kind === config.kind);
    const id = kindIds.length === 1 ? kindIds[0] : kindIds[config.slot - 1];
    return { ...config, id, slot: id && WIDGET_SLOTS[id].slot };
  });

interface SectionFormat {
  /** Validates one record of a list, or the whole of a section that is a single object. */
  schema: z.ZodType;
  /** The field that is unique within a list. Null for a section that is a single object. */
  idField: string | null;
}

/** In file order. Each schema is that of storage, so a restored record always loads. */
export const SECTION_FORMATS: Record<BackupSectionName, SectionFormat> = {
  categories: { schema: categorySchema, idField: "id" },
  affirmations: {
    // Equal sequence numbers leave the affirmations in file order.
    schema: affirmationSchema.extend({
      sequenceNumber: affirmationSchema.shape.sequenceNumber.default(Number.MAX_SAFE_INTEGER),
    }),
    idField: "id",
  },
  cardStyle: {
    schema: convertThenValidate(z.looseObject({ background: photoNameSchema }), cardStyleSchema),
    idField: null,
  },
  cloudSettings: {
    schema: convertThenValidate(
      z.looseObject({ theme: z.string().toLowerCase(), motion: z.string().toLowerCase() }),
      cloudSettingsSchema,
    ),
    idField: null,
  },
  widgetConfigs: {
    schema: convertThenValidate(widgetSlotSchema, widgetConfigSchema),
    idField: "id",
  },
  widgetPresets: { schema: savedPresetSchema, idField: "id" },
  journalEntries: { schema: journalEntrySchema, idField: "id" },
  journalDrafts: { schema: journalDraftSchema, idField: "id" },
  programProgress: { schema: programProgressSchema, idField: "programId" },
  visionBoards: {
    schema: convertThenValidate(
      z.looseObject({ tiles: z.array(z.looseObject({ imagePath: photoNameSchema.nullable() })) }),
      visionBoardSchema,
    ),
    idField: "id",
  },
};

export const BACKUP_SECTION_NAMES = Object.keys(SECTION_FORMATS) as BackupSectionName[];

/** Searches for the first other character, because a repeating pattern can overflow on 27 MB. */
function isBase64(text: string): boolean {
  const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
  const padding = paddingIndex === -1 ? "" : text.slice(paddingIndex);
  return text.length % 4 === 0 && ["", "=", "=="].includes(padding);
}

export const backupPhotoSchema = z.object({
  name: photoNameSchema,
  base64: z.string().refine(isBase64, { error: "Invalid base64: expected padded RFC 4648 text" }),
});
