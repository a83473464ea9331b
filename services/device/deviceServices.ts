import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { getNetworkStateAsync } from "expo-network";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import type { NetworkStatus } from "@/services/networkStatus";
import type { Services } from "@/services/services";

import { createDeviceBilling } from "./deviceBilling";
import { createDeviceDocumentPicker } from "./deviceDocumentPicker";
import { createDeviceFileStorage } from "./deviceFileStorage";
import { createDevicePhotoLibrary } from "./devicePhotoLibrary";
import { createDeviceWidgetBridge } from "./deviceWidgetBridge";

export function createDeviceServices(): Services {
  const networkStatus: NetworkStatus = {
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable !== false,
  };
  return {
    billing: createDeviceBilling({ networkStatus }),
    clock: { getNow: () => new Date() },
    documentPicker: createDeviceDocumentPicker(),
    fileStorage: createDeviceFileStorage(),
    idGenerator: { createId: randomUUID },
    keyValueStorage: AsyncStorage,
    networkStatus,
    photoLibrary: createDevicePhotoLibrary(),
    secureStorage: {
      getItem: (key) => getItemAsync(key),
      setItem: (key, value) =>
        setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    },
    shareSheet: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
    systemSettings: { openAppSettings: openSettings },
    viewCapture: { captureView: (view) => captureRef(view, { format: "png" }) },
    widgetBridge: createDeviceWidgetBridge(),
  };
}
