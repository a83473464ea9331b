import { Platform } from "react-native";

import { createDeviceServices } from "@/services/device/deviceServices";
import type { Services } from "@/services/services";

import { devSettings } from "./devSettings";
import { createBrowserServices } from "./fakes/browserServices";
import { withPhotoFaults, withStorageFaults } from "./fakes/faultInjection";

const HOUR_MS = 3_600_000;

/** The device's services, with stand-ins where they cannot run and faults set by the dev menu. */
export async function createDevServices(): Promise<Services> {
  const services = {
    ...createDeviceServices(),
    ...(Platform.OS === "web" && (await createBrowserServices())),
  };
  return {
    ...services,
    keyValueStorage: withStorageFaults(services.keyValueStorage),
    photoLibrary: withPhotoFaults(services.photoLibrary),
    clock: {
      getNow: () =>
        new Date(Date.now() + Number(devSettings.getState().clockOffsetHours) * HOUR_MS),
    },
  };
}
