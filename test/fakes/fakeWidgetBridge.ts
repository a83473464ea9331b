/** The fake snapshot writer. `snapshots` holds each written snapshot, parsed. */
export function createFakeWidgetBridge({
  supportsLockScreen = process.env.EXPO_OS !== "android",
} = {}) {
  const snapshots = [];
  return {
    supportsLockScreen,
    snapshots,
    writeSnapshot: jest.fn(async (snapshotJson) => {
      snapshots.push(JSON.parse(snapshotJson));
    }),
  };
}
