const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const DEVICE_TEST_PATTERN = "\\.device\\.test\\.js$";
const ROOTS = ["<rootDir>/src", "<rootDir>/dev"];

// *.device.test.js loads React Native and the Expo libraries, once for each platform.
const createDeviceProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ROOTS,
  testMatch: ["**/*.device.test.js"],
  moduleNameMapper: {
    // As Metro does, compile @gorhom/bottom-sheet from its source, which holds worklets.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    // jest-expo stubs only Metro's default asset types.
    "\\.woff2$": "<rootDir>/src/assets/images/icon.png",
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("|expo|", "|expo|@gorhom|"),
  ),
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setupDeviceTests.js"],
});

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      roots: ROOTS,
      testEnvironment: "<rootDir>/dev/testing/TimeZoneEnvironment.cjs",
      testMatch: ["**/*.test.js"],
      testPathIgnorePatterns: [DEVICE_TEST_PATTERN],
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setupLogicTests.js"],
    },
    createDeviceProject("ios"),
    createDeviceProject("android"),
  ],
};
