const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

/**
 * app.json blocks INTERNET in Android's main manifest. A debug build loads its JavaScript from
 * Metro, so its own manifest, which takes priority in the merge, declares the permission again.
 */
const withDebugNetworkAccess = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app", "src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, "AndroidManifest.xml");
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);

module.exports = withDebugNetworkAccess;
