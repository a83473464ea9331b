import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import type { Services } from "@/services/services";

import { createDeviceFileStorage } from "./deviceFileStorage";
import { createDevicePhotoLibrary } from "./devicePhotoLibrary";

export function createDeviceServices(): Services {
  return {
    clock: { getNow: () => new Date() },
    fileStorage: createDeviceFileStorage(),
    idGenerator: { createId: randomUUID },
    keyValueStorage: AsyncStorage,
    photoLibrary: createDevicePhotoLibrary(),
    shareSheet: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
    systemSettings: { openAppSettings: openSettings },
    viewCapture: { captureView: (view) => captureRef(view, { format: "png" }) },
  };
}
