import type { AppData } from "@/domain/appData";
import type { Services } from "@/services/services";

import type { SampleSize } from "./sampleSize";

export async function createSampleBoards(
  _size: SampleSize,
  _services: Services,
): Promise<Partial<AppData>> {
  return {};
}
