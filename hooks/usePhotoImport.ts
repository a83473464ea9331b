import { useState } from "react";

import { MAX_PHOTOS_PER_PICK } from "@/constants/boards";
import { useAppStore } from "@/contexts/StoreContext";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import type { PhotoFailure } from "@/state/boardSlice";
import { formatCount } from "@/utils/text";

const FAILURE_MESSAGES: Record<PhotoFailure, string> = {
  unreadable: "A file is damaged or isn’t a picture that this phone can open.",
  storage: "A copy couldn’t be saved. Free up some space on your phone and try again.",
  boardFull: "This board is full.",
};

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface PhotoImport {
  /** True from opening the picker until the last photo is copied. */
  isBusy: boolean;
  progress: ImportProgress | null;
  error: { title: string; message: string } | null;
  importPhotos: () => Promise<void>;
  dismissError: () => void;
}

function describeFailures(failures: readonly PhotoFailure[]): PhotoImport["error"] {
  if (failures.length === 0) return null;
  return {
    title: `${formatCount(failures.length, "photo")} couldn’t be added`,
    message: [...new Set(failures)].map((failure) => FAILURE_MESSAGES[failure]).join(" "),
  };
}

export function usePhotoImport(boardId: string): PhotoImport {
  const addPhotoTiles = useAppStore((state) => state.addPhotoTiles);
  const pickPhotos = usePhotoPicker();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failures, setFailures] = useState<readonly PhotoFailure[]>([]);

  async function importPhotos(): Promise<void> {
    setIsBusy(true);
    setFailures([]);
    const sourceUris = (await pickPhotos(MAX_PHOTOS_PER_PICK)).map(({ uri }) => uri);
    const importFailures = await addPhotoTiles(boardId, sourceUris, (completedCount) =>
      setProgress({ completedCount, totalCount: sourceUris.length }),
    );
    setFailures(importFailures);
    setProgress(null);
    setIsBusy(false);
  }

  return {
    isBusy,
    progress,
    error: describeFailures(failures),
    importPhotos,
    dismissError: () => setFailures([]),
  };
}
