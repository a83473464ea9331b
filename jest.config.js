const expoPreset = require("jest-expo/jest-preset");

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const roots = ["<rootDir>/test"];

/** Screen tests (*.test.tsx) run once per platform, compiled by React Compiler as the app is. */
function createPlatformProject(platform) {
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ["**/*.test.tsx"],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro takes this source through the package's "react-native" field, which Jest ignores.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    fakeTimers: { enableGlobally: true },
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }], "\\.mjs$": ["babel-jest", { caller }] },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@rn-primitives|@shopify/flash-list|reanimated-color-picker|"),
    ),
    setupFilesAfterEnv: ["<rootDir>/test/helpers/setUpScreenTests.js"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "unit",
      roots,
      testMatch: ["**/*.test.ts"],
      moduleNameMapper,
      testEnvironment: "<rootDir>/test/helpers/timeZoneEnvironment.js",
      setupFiles: ["<rootDir>/test/helpers/seedPropertyTests.js"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
