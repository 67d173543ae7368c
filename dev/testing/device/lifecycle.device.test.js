import { getServices, launchApp, listOverlayTitles, setAppState } from "./appDriver.js";
import { screen } from "@testing-library/react-native";
import lockApi from "../../../src/features/lock/api/lockApi.js";
import { createTemporaryUri } from "../../../src/features/media/api/temporaryFiles.js";
import profileApi from "../../../src/features/profile/api/profileApi.js";
import { TEST_PROFILE } from "../testData.js";
import nativeModules from "./nativeModules.js";

const { authenticateAsync } = nativeModules.ExpoLocalAuthentication;

let services;

beforeAll(async () => {
  services = await getServices();
  await profileApi.createProfile(services, TEST_PROFILE);
  await lockApi.setLockEnabled(services, true);
});
beforeEach(() => authenticateAsync.mockClear());

const writeTemporaryFile = async () => {
  const uri = await createTemporaryUri(services, "backup.zip");
  await services.fileStore.writeBytes(uri, Uint8Array.of(1));
  return uri;
};

test("temporary files are deleted at launch, but not when the activity is recreated", async () => {
  const staleUri = await writeTemporaryFile();
  await launchApp();
  const sharedUri = await writeTemporaryFile();
  screen.unmount();
  await launchApp();

  expect(await services.fileStore.getFileSize(staleUri)).toBeNull();
  expect(await services.fileStore.getFileSize(sharedUri)).toBe(1);
});

test("an app launched in the background asks to unlock when it is first shown", async () => {
  await launchApp("background");
  expect(authenticateAsync).not.toHaveBeenCalled();
  expect(listOverlayTitles()).toEqual(["Doneslip is locked"]);

  await setAppState("active");
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText("No jobs today")).toBeOnTheScreen();
});

test("a cancelled prompt returns only after the app was in the background", async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: "user_cancel" });
  await launchApp();
  // The prompt itself makes an iOS app inactive.
  await setAppState("inactive");
  await setAppState("active");
  expect(listOverlayTitles()).toEqual(["Doneslip is locked"]);

  await setAppState("background");
  await setAppState("active");
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(listOverlayTitles()).toEqual([]);
});
