import type { Size } from "@/utils/geometry";

export interface Photo extends Size {
  uri: string;
}

export type PhotoPickResult =
  { status: "picked"; photos: Photo[] } | { status: "cancelled" } | { status: "denied" };

export interface PhotoLibrary {
  pickPhotos(maxPhotoCount: number): Promise<PhotoPickResult>;
  /** Writes an upright JPEG copy of `uri` to a temporary file, within `maxDimension` pixels. */
  createScaledCopy(uri: string, maxDimension: number): Promise<Photo>;
}
