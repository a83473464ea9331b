import type { AppData } from "@/domain/appData";

import type { SampleSize } from "./sampleSize";

export function createSampleWidgets(_size: SampleSize, _now: Date): Partial<AppData> {
  return {};
}
