import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "..", "..");
const PERMISSION_ELEMENT_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

// The reason for each is in docs/phone-builds.md.
const EXPECTED_ANDROID_PERMISSIONS = `ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION
  ACCESS_NETWORK_STATE CAMERA DETECT_SCREEN_CAPTURE FOREGROUND_SERVICE FOREGROUND_SERVICE_LOCATION
  POST_NOTIFICATIONS READ_CALENDAR RECEIVE_BOOT_COMPLETED USE_BIOMETRIC USE_FINGERPRINT VIBRATE
  WRITE_CALENDAR WRITE_EXTERNAL_STORAGE`.split(/\s+/);

const EXPECTED_IOS_USAGE_KEYS = `NSCalendarsFullAccessUsageDescription NSCalendarsUsageDescription
  NSCameraUsageDescription NSFaceIDUsageDescription NSLocationWhenInUseUsageDescription
  NSMotionUsageDescription NSPhotoLibraryAddUsageDescription
  NSPhotoLibraryUsageDescription`.split(/\s+/);

const readProjectFile = (filePath) => readFileSync(path.resolve(ROOT_DIRECTORY, filePath), "utf8");

// Gradle merges each library's manifest into the app's.
const listLibraryPermissions = () =>
  Object.keys(JSON.parse(readProjectFile("package-lock.json")).packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readProjectFile(manifestPath).matchAll(PERMISSION_ELEMENT_PATTERN),
    ])
    .map(([, permissionName]) => permissionName);

let androidManifest;
let gradleProperties;
let iosConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  androidManifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
  iosConfig = ios;
});

test("Android declares only the expected permissions", () => {
  const permissionNames = new Set(listLibraryPermissions());
  for (const { $: attributes } of androidManifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissionNames.delete(attributes["android:name"]);
    else permissionNames.add(attributes["android:name"]);
  }
  const shortNames = [...permissionNames].map((name) => name.replace("android.permission.", ""));
  expect(shortNames.sort()).toEqual(EXPECTED_ANDROID_PERMISSIONS);
});

test("Android's cloud backup is off", () => {
  expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("the camera's barcode scanner is off on both platforms", () => {
  const key = "expo.camera.barcode-scanner-enabled";
  expect(iosConfig.podfileProperties[key]).toBe("false");
  expect(gradleProperties).toContainEqual(expect.objectContaining({ key, value: "false" }));
  // Android's prebuilt library ignores that property, and links ML Kit.
  const { autolinking } = JSON.parse(readProjectFile("package.json")).expo;
  expect(autolinking.android.buildFromSource).toContain("expo-camera");
});

test("iOS declares only the expected usage descriptions, none with a library's default text", () => {
  const { infoPlist } = iosConfig;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(usageKeys.sort()).toEqual(EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) expect(infoPlist[key]).toMatch(/^Doneslip .+\.$/);
});

test("iOS has no entitlement, no unused background mode and no insecure loads", () => {
  expect(iosConfig.entitlements).toEqual({});
  expect(iosConfig.infoPlist.UIBackgroundModes.sort()).toEqual(["location", "processing"]);
  expect(iosConfig.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("the permissions table has a row for each permission", () => {
  const tableText = readProjectFile("docs/phone-builds.md")
    .match(/^\|.*$/gm)
    .join("\n");
  const permissionNames = [...EXPECTED_ANDROID_PERMISSIONS, ...EXPECTED_IOS_USAGE_KEYS];
  expect(permissionNames.filter((name) => !tableText.includes(`\`${name}\``))).toEqual([]);
});
