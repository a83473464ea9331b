import { ImageManipulator } from "expo-image-manipulator";
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from "expo-image-picker";

import { createDevicePhotoLibrary } from "@/services/device/devicePhotoLibrary";
import { UnreadablePhotoError } from "@/services/photoLibrary";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

// The mock has no function that requests a permission, so a prompt would fail these tests.
jest.mock("expo-image-picker", () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  PermissionStatus: { DENIED: "denied" },
}));

const photoLibrary = createDevicePhotoLibrary();

/** Resizes as the native transformers do: a missing dimension follows the aspect ratio. */
function mockSourceImage(width, height, saveError = null) {
  let size = { width, height };
  const images = [];
  const context = {
    release: jest.fn(),
    resize(target) {
      const scale = target.width ? target.width / width : target.height / height;
      size = { width: Math.floor(width * scale), height: Math.floor(height * scale) };
      return context;
    },
    renderAsync: jest.fn(async () => {
      const result = { uri: "file:///cache/copy.jpg", ...size };
      const saveAsync = () => (saveError ? Promise.reject(saveError) : Promise.resolve(result));
      images.push({ ...size, release: jest.fn(), saveAsync });
      return images.at(-1);
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

function createCopy() {
  return photoLibrary.createScaledCopy("file:///photo.heic", 2048);
}

describe("createScaledCopy", () => {
  test.each([
    ["scales a landscape photo by its width", [4096, 3072], [2048, 1536]],
    ["scales a portrait photo by its height", [3072, 4096], [1536, 2048]],
    ["scales a square photo", [4096, 4096], [2048, 2048]],
    ["keeps a photo at the limit", [2048, 1000], [2048, 1000]],
    ["does not enlarge a small landscape photo", [640, 480], [640, 480]],
    ["does not enlarge a small portrait photo", [480, 640], [480, 640]],
  ])("%s", async (_description, sourceSize, expectedSize) => {
    mockSourceImage(...sourceSize);
    const { width, height } = await createCopy();
    expect([width, height]).toEqual(expectedSize);
  });

  test("rejects with UnreadablePhotoError when decoding fails", async () => {
    mockSourceImage(640, 480).context.renderAsync.mockRejectedValue(new Error("Decode failed"));
    await expect(createCopy()).rejects.toBeInstanceOf(UnreadablePhotoError);
  });

  test("releases each native object once when the write fails", async () => {
    const { context, images } = mockSourceImage(4096, 3072, new Error("ENOSPC"));
    await expect(createCopy()).rejects.toThrow("ENOSPC");
    expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
});

describe("picker", () => {
  test.each([
    ["denied", true],
    ["undetermined", false],
    ["granted", false],
  ])("isAccessDenied maps the status %s to %s", async (status, expectedResult) => {
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
    expect(await photoLibrary.isAccessDenied()).toBe(expectedResult);
  });

  test("pickPhotos resolves to no photos when the user cancels", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoLibrary.pickPhotos(12)).toEqual([]);
  });

  test("pickPhotos allows several photos up to maxPhotoCount", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [] });
    await photoLibrary.pickPhotos(5);
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5 }),
    );
  });
});
