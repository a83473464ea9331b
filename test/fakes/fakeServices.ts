import { createFakeBillingServices } from "./fakeBillingServices";
import { createFakeDocumentPicker } from "./fakeDocumentPicker";
import { createFakeFileStorage } from "./fakeFileStorage";
import { createFakeKeyValueStorage } from "./fakeKeyValueStorage";
import { createFakePhotoLibrary } from "./fakePhotoLibrary";
import { createFakeWidgetBridge } from "./fakeWidgetBridge";

/** Day 11 of the year, in local time. */
export const TEST_NOW = new Date(2027, 0, 11, 9, 41);

let nextId = 1;

function createFakeClock() {
  let now = TEST_NOW;
  return {
    getNow: () => new Date(now),
    setNow(date) {
      now = date;
    },
  };
}

export function createFakeServices(overrides = {}) {
  const clock = createFakeClock();
  return {
    ...createFakeBillingServices(clock),
    clock,
    documentPicker: createFakeDocumentPicker(),
    fileStorage: createFakeFileStorage(),
    idGenerator: { createId: () => `id-${nextId++}` },
    keyValueStorage: createFakeKeyValueStorage(),
    photoLibrary: createFakePhotoLibrary(),
    shareSheet: { shareFile: jest.fn(async () => {}) },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async () => "file:///cache/capture.png") },
    widgetBridge: createFakeWidgetBridge(),
    ...overrides,
  };
}
