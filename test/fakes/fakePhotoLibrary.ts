export function createFakePhotoLibrary() {
  return {
    pickPhotos: jest.fn(async () => ({
      status: "picked",
      photos: [{ uri: "file:///picker/photo.heic", width: 4032, height: 3024 }],
    })),
    createScaledCopy: jest.fn(async (uri) => ({ uri: `${uri}.jpg`, width: 2048, height: 1536 })),
  };
}
