import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";

import { createDeviceServices } from "@/services/device/deviceServices";
import type { Services } from "@/services/services";

import { devSettings } from "./devSettings";
import { createBrowserServices } from "./fakes/browserServices";
import { createDevBillingServices } from "./fakes/devBilling";
import { createDevWidgetBridge } from "./fakes/devWidgetBridge";
import { withPhotoFaults, withStorageFaults } from "./fakes/faultInjection";

const HOUR_MS = 3_600_000;

const clock = {
  getNow: () => new Date(Date.now() + Number(devSettings.getState().clockOffsetHours) * HOUR_MS),
};

/** The device's services, with stand-ins where they cannot run and faults set by the dev menu. */
export async function createDevServices(): Promise<Services> {
  const services = {
    ...createDeviceServices(),
    ...(Platform.OS === "web" && (await createBrowserServices())),
    ...(!requireOptionalNativeModule("WidgetBridge") && { widgetBridge: createDevWidgetBridge() }),
  };
  return {
    ...services,
    ...createDevBillingServices(clock),
    clock,
    keyValueStorage: withStorageFaults(services.keyValueStorage),
    photoLibrary: withPhotoFaults(services.photoLibrary),
  };
}
