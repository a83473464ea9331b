import type { Size } from "@/utils/geometry";

export interface Photo extends Size {
  uri: string;
}

/** The source could not be decoded as an image. */
export class UnreadablePhotoError extends Error {}

export interface PhotoLibrary {
  /** Reads the photo permission without prompting. True if it was refused or is restricted. */
  isAccessDenied(): Promise<boolean>;
  /**
   * Opens the system's limited picker, which needs no permission and passes on only the chosen
   * photos. Resolves to an empty array if the user cancels.
   */
  pickPhotos(maxPhotoCount: number): Promise<Photo[]>;
  /**
   * Writes an upright JPEG copy of `uri` to a temporary file, within `maxDimension` pixels and
   * never enlarged. Rejects with `UnreadablePhotoError`, or with another error if the write fails.
   */
  createScaledCopy(uri: string, maxDimension: number): Promise<Photo>;
}
