import type { IconName } from "@/components/ui/Icon";
import type { ContentCounts } from "@/domain/backup/backupContents";

export const CONTENT_ROWS = {
  affirmations: { label: "Affirmations", icon: "albums-outline" },
  categories: { label: "Categories", icon: "pricetags-outline" },
  journalEntries: { label: "Journal entries", icon: "book-outline" },
  journalDrafts: { label: "Drafts", icon: "create-outline" },
  visionBoards: { label: "Vision boards", icon: "easel-outline" },
  photos: { label: "Photos", icon: "image-outline" },
} satisfies Record<keyof ContentCounts, { label: string; icon: IconName }>;
