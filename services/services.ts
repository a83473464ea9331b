import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { DocumentPicker } from "./documentPicker";
import type { FileStorage } from "./fileStorage";
import type { IdGenerator } from "./idGenerator";
import type { KeyValueStorage } from "./keyValueStorage";
import type { NetworkStatus } from "./networkStatus";
import type { PhotoLibrary } from "./photoLibrary";
import type { SecureStorage } from "./secureStorage";
import type { ShareSheet } from "./shareSheet";
import type { SystemSettings } from "./systemSettings";
import type { ViewCapture } from "./viewCapture";
import type { WidgetBridge } from "./widgetBridge";

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  billing: Billing;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  photoLibrary: PhotoLibrary;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  widgetBridge: WidgetBridge;
}
