import nativeModules from "../../dev/testing/device/nativeModules.js";
import { SecurityLevel } from "expo-local-authentication";
import authenticator from "./authenticator.js";

const { authenticateAsync, getEnrolledLevelAsync } = nativeModules.ExpoLocalAuthentication;

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("hasPasscode at the security level %s is %s", async (levelName, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel[levelName]);
  expect(await authenticator.hasPasscode()).toBe(expectedResult);
});

test("allows the passcode as a fallback, and resolves to false after a failure", async () => {
  expect(await authenticator.authenticateUser("Unlock")).toBe(true);
  expect(authenticateAsync.mock.lastCall).toMatchObject([
    { promptMessage: "Unlock", disableDeviceFallback: false },
  ]);
  authenticateAsync.mockResolvedValueOnce({ success: false, error: "lockout" });
  expect(await authenticator.authenticateUser("Unlock")).toBe(false);
});
