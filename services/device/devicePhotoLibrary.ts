import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from "expo-image-picker";

import { type Photo, type PhotoLibrary, UnreadablePhotoError } from "@/services/photoLibrary";

const JPEG_QUALITY = 0.85;

async function isAccessDenied(): Promise<boolean> {
  const { status } = await getMediaLibraryPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

async function pickPhotos(maxPhotoCount: number): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: maxPhotoCount > 1,
    selectionLimit: maxPhotoCount,
    orderedSelection: true,
  });
  return assets ?? [];
}

async function createScaledCopy(uri: string, maxDimension: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let scaledImage: ImageRef | undefined;
  try {
    // Decoding applies the EXIF orientation, so these dimensions are those of the upright image.
    original = await context.renderAsync().catch((cause: unknown) => {
      throw new UnreadablePhotoError(`Cannot decode the image at uri ${uri}`, { cause });
    });
    const { width, height } = original;
    if (Math.max(width, height) > maxDimension) {
      const size = width >= height ? { width: maxDimension } : { height: maxDimension };
      scaledImage = await context.resize(size).renderAsync();
    }
    const image = scaledImage ?? original;
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo takes tens of megabytes, which must not wait for garbage collection.
    original?.release();
    scaledImage?.release();
    context.release();
  }
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return { isAccessDenied, pickPhotos, createScaledCopy };
}
