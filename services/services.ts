import type { Clock } from "./clock";
import type { FileStorage } from "./fileStorage";
import type { IdGenerator } from "./idGenerator";
import type { KeyValueStorage } from "./keyValueStorage";
import type { PhotoLibrary } from "./photoLibrary";
import type { ShareSheet } from "./shareSheet";
import type { SystemSettings } from "./systemSettings";
import type { ViewCapture } from "./viewCapture";

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  clock: Clock;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
  keyValueStorage: KeyValueStorage;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
}
