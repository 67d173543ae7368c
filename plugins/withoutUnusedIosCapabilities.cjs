const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

// expo-notifications adds it for push. Local notifications need no entitlement.
const removePushEntitlement = (config) => {
  delete config.modResults["aps-environment"];
  return config;
};

// expo-task-manager adds it. The app's tasks use the "processing" and "location" modes.
const removeBackgroundFetch = (config) => {
  const { modResults } = config;
  modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
  return config;
};

/** Must be the first plugin in app.json: the changes of the first plugin are applied last. */
const withoutUnusedIosCapabilities = (config) =>
  withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeBackgroundFetch);

module.exports = withoutUnusedIosCapabilities;
