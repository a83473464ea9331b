import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { createDeviceDocumentPicker } from "@/services/device/deviceDocumentPicker";
import { createDeviceFileStorage } from "@/services/device/deviceFileStorage";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    create() {}
    async copy() {}
    async move() {}
  }
  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn();
  }
  return { Directory, File: Entry, FileMode: {}, Paths: { cache: "cache" } };
});

afterEach(() => jest.restoreAllMocks());

it("moves the picker's copy on iOS, and only copies the user's own file on Android", async () => {
  const spies = {
    ios: jest.spyOn(File.prototype, "move"),
    android: jest.spyOn(File.prototype, "copy"),
  };
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "picked", name: "backup", size: 10 }] });
  await (await createDeviceDocumentPicker().pickDocument()).openChunks();
  const expectedCall = [{ uri: "cache/temporary/picked-document" }, { overwrite: true }];
  expect({ ios: spies.ios.mock.calls, android: spies.android.mock.calls }).toEqual({
    ios: [],
    android: [],
    [Platform.OS]: [expectedCall],
  });
});

it.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "resolves to false when the directory picker rejects with %s",
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await createDeviceFileStorage().copyToPickedDirectory("temporary", "a")).toBe(false);
  },
);

it("rejects when the directory picker fails", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error("No provider"));
  await expect(createDeviceFileStorage().copyToPickedDirectory("temporary", "a")).rejects.toThrow(
    "No provider",
  );
});
