import "react-native-gesture-handler/jestSetup.js";
import { View } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// React Native has both, and its Jest preset has neither. Every view is then inside the window.
View.prototype.getBoundingClientRect = () => ({ top: 0 });
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
