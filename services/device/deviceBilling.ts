import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { storeBillingModule } from "@/modules/store-billing";
import type { Billing } from "@/services/billing";
import type { Services } from "@/services/services";

import { APP_STORE_PROTOCOL } from "./billing/appStoreProtocol";
import { PLAY_PROTOCOL } from "./billing/playProtocol";
import { createStoreBilling } from "./billing/storeBilling";

export function createDeviceBilling({ networkStatus }: Pick<Services, "networkStatus">): Billing {
  return createStoreBilling({
    nativeModule: storeBillingModule,
    protocol: Platform.OS === "ios" ? APP_STORE_PROTOCOL : PLAY_PROTOCOL,
    networkStatus,
    openUrl: openURL,
  });
}
