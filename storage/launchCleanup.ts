import type { FileStorage } from "@/services/fileStorage";

import type { Database } from "./database";
import { removeUnreferencedPhotos } from "./photoStorage";

/**
 * Removes what an earlier launch left behind. `getReferencedPhotoNames` returns null unless
 * every section is loaded and saved; a quarantined record may also name a photo.
 */
export async function cleanUpStorage(
  database: Database,
  fileStorage: FileStorage,
  getReferencedPhotoNames: () => Set<string> | null,
): Promise<void> {
  // Listed before the first await, so that a photo added meanwhile is not a candidate.
  const photoNames = fileStorage.listFileNames("photos");
  for (const fileName of fileStorage.listFileNames("temporary")) {
    fileStorage.deleteFile("temporary", fileName);
  }
  await database.removeUnusedGenerations();
  if (await database.hasQuarantinedRecords()) return;
  const referencedNames = getReferencedPhotoNames();
  if (referencedNames) removeUnreferencedPhotos(fileStorage, photoNames, referencedNames);
}
