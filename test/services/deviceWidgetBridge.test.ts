jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));

function createBridge(nativeModule) {
  jest.resetModules();
  jest.doMock("expo", () => ({ requireOptionalNativeModule: () => nativeModule }));
  return jest.requireActual("@/services/device/deviceWidgetBridge").createDeviceWidgetBridge();
}

test("passes snapshotJson to the native module", async () => {
  const writeSnapshot = jest.fn(async () => {});
  await createBridge({ writeSnapshot }).writeSnapshot('{"version":1}');
  expect(writeSnapshot).toHaveBeenCalledWith('{"version":1}');
});

test("keeps the code of a native rejection", async () => {
  const error = Object.assign(new Error("No space left"), { code: "ERR_SNAPSHOT_WRITE" });
  const bridge = createBridge({ writeSnapshot: () => Promise.reject(error) });
  await expect(bridge.writeSnapshot("{}")).rejects.toMatchObject({ code: "ERR_SNAPSHOT_WRITE" });
});

test("rejects with ERR_BRIDGE_UNAVAILABLE when the native module is not linked", async () => {
  await expect(createBridge(null).writeSnapshot("{}")).rejects.toMatchObject({
    code: "ERR_BRIDGE_UNAVAILABLE",
  });
});
