export function createPickedPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///picker/photo-${index}.heic`,
    width: 4032,
    height: 3024,
  }));
}

export function createFakePhotoLibrary() {
  return {
    isAccessDenied: jest.fn(async () => false),
    pickPhotos: jest.fn(async () => createPickedPhotos(1)),
    createScaledCopy: jest.fn(async (uri) => ({ uri: `${uri}.jpg`, width: 2048, height: 1536 })),
  };
}
