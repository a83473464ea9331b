import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { Photo, PhotoLibrary, PhotoPickResult } from "@/services/photoLibrary";

const JPEG_QUALITY = 0.85;

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && /PERMISSION/.test(String(error.code));
}

/** The system picker runs outside the app, so no permission is requested first. */
async function pickPhotos(maxPhotoCount: number): Promise<PhotoPickResult> {
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxPhotoCount > 1,
      selectionLimit: maxPhotoCount,
    });
    return result.canceled ? { status: "cancelled" } : { status: "picked", photos: result.assets };
  } catch (error) {
    if (isPermissionError(error)) return { status: "denied" };
    throw error;
  }
}

async function createScaledCopy(uri: string, maxDimension: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  // Decoding applies the EXIF orientation, so these dimensions are those of the upright image.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxDimension) {
      const size = image.width >= image.height ? { width: maxDimension } : { height: maxDimension };
      image.release();
      image = await context.resize(size).renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return { pickPhotos, createScaledCopy };
}
