import { fireEvent, screen } from "@testing-library/react-native";

import { UnreadablePhotoError } from "@/services/photoLibrary";
import { createFakeFileStorage } from "@/test/fakes/fakeFileStorage";
import { createPickedPhotos } from "@/test/fakes/fakePhotoLibrary";
import { getStoredTiles, openFirstBoard, renderBoard } from "@/test/helpers/boardScreen";
import { pressButton, restartApp } from "@/test/helpers/renderApp";

describe("adding photos", () => {
  test("adds a tile for each picked photo", async () => {
    const { photoLibrary } = await renderBoard();
    photoLibrary.pickPhotos.mockResolvedValue(createPickedPhotos(3));
    await pressButton("Add photos");
    expect(screen.getAllByRole("button", { name: /^Photo \d$/ })).toHaveLength(3);
  });

  test("shows progress while a photo is copied", async () => {
    const { photoLibrary } = await renderBoard();
    photoLibrary.pickPhotos.mockResolvedValue(createPickedPhotos(3));
    photoLibrary.createScaledCopy.mockReturnValue(new Promise(() => {}));
    await pressButton("Add photos");
    expect(screen.getByText("Adding photo 1 of 3")).toBeOnTheScreen();
  });

  test.each([
    [new UnreadablePhotoError("Decode failed"), /damaged/],
    [new Error("ENOSPC"), /Free up some space/],
  ])("adds no tile and gives the reason for %s", async (error, expectedMessage) => {
    const services = await renderBoard();
    services.photoLibrary.createScaledCopy.mockRejectedValue(error);
    await pressButton("Add photos");
    expect(screen.getByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
    expect(await getStoredTiles(services)).toEqual([]);
  });

  test("reports a picker that fails to open", async () => {
    const { photoLibrary } = await renderBoard();
    photoLibrary.pickPhotos.mockRejectedValue(new Error("No activity"));
    await pressButton("Add photos");
    expect(screen.getByText(/photos couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe("denied permission", () => {
  async function answerDeniedDialog(buttonName) {
    const services = await renderBoard();
    services.photoLibrary.isAccessDenied.mockResolvedValue(true);
    await pressButton("Add photos");
    await pressButton(buttonName);
    return services;
  }

  test("offers the limited picker", async () => {
    await answerDeniedDialog("Choose photos");
    expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  });

  test("links to Settings", async () => {
    const { systemSettings } = await answerDeniedDialog("Open Settings");
    expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("opens no picker on Cancel", async () => {
    const { photoLibrary } = await answerDeniedDialog("Cancel");
    expect(photoLibrary.pickPhotos).not.toHaveBeenCalled();
  });
});

describe("stored photos", () => {
  test("resolve under the new root after the storage root changes", async () => {
    const services = await renderBoard();
    await pressButton("Add photos");
    const { files } = services.fileStorage;
    const fileStorage = createFakeFileStorage({ files, rootUri: "file:///updated-container" });
    await restartApp({ ...services, fileStorage });
    await openFirstBoard();
    const [fileName] = fileStorage.listFileNames("photos");
    expect(screen.getByTestId("tile-photo").props.source).toEqual([
      { uri: `file:///updated-container/photos/${fileName}` },
    ]);
  });

  test("show a placeholder when the file is missing", async () => {
    await renderBoard([{ imagePath: "missing.jpg", w: 200, h: 200 }]);
    fireEvent(screen.getByTestId("tile-photo"), "error", { nativeEvent: { error: "Not found" } });
    expect(screen.getByText("Photo not found")).toBeOnTheScreen();
  });
});
