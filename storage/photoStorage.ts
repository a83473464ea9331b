import { MAX_PHOTO_DIMENSION } from "@/constants/limits";
import type { FileStorage } from "@/services/fileStorage";
import type { Services } from "@/services/services";
import type { Size } from "@/utils/geometry";

export interface StoredPhoto extends Size {
  fileName: string;
}

/** Copies the photo at `sourceUri` into app storage, upright and within the size limit. */
export async function storePhoto(services: Services, sourceUri: string): Promise<StoredPhoto> {
  const copy = await services.photoLibrary.createScaledCopy(sourceUri, MAX_PHOTO_DIMENSION);
  const fileName = `${services.idGenerator.createId()}.jpg`;
  await services.fileStorage.moveIntoStorage(copy.uri, "photos", fileName);
  return { fileName, width: copy.width, height: copy.height };
}

export function removeUnreferencedPhotos(
  fileStorage: FileStorage,
  candidateNames: readonly string[],
  referencedNames: ReadonlySet<string>,
): void {
  for (const fileName of candidateNames) {
    if (!referencedNames.has(fileName)) fileStorage.deleteFile("photos", fileName);
  }
}
