require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// Jest has no layout engine, so FlashList gets a phone-sized viewport and fixed row heights.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock("@/hooks/useElementSize", () => {
  const size = { width: 350, height: 520 };
  return { useElementSize: () => [size, () => {}] };
});

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Reanimated creates its frame callback registry in a timer that it starts at import.
jest.runOnlyPendingTimers();

// The ScrollView mock has no native tag, which Reanimated needs to follow its offset.
beforeEach(() => {
  require("react-native").ScrollView.prototype.getScrollableNode.mockReturnValue(1);
});
