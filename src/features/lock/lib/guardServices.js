// The methods that put another app or a system screen in front of the lock screen.
const PRESENTING_METHODS = {
  documentPicker: ["pickDocument"],
  externalStorage: ["pickDirectory"],
  imagePicker: ["requestCameraPermission", "capturePhoto", "pickPhotos"],
  linking: ["openUrl", "openSettings"],
  shareSheet: ["shareFile"],
};

const waitUntilUncovered = (coverStore) =>
  new Promise((resolve) => {
    const unsubscribe = coverStore.subscribe(({ isCovered }) => {
      if (isCovered) return;
      unsubscribe();
      resolve();
    });
  });

/**
 * The services for everything under the lock screen. While `coverStore` has `isCovered`, a
 * presenting method waits, and the back button reaches no subscriber.
 */
const guardServices = (services, coverStore) => {
  const guardedServices = { ...services };
  for (const [serviceName, methodNames] of Object.entries(PRESENTING_METHODS)) {
    guardedServices[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      guardedServices[serviceName][methodName] = async (...args) => {
        if (coverStore.getState().isCovered) await waitUntilUncovered(coverStore);
        return services[serviceName][methodName](...args);
      };
    }
  }
  const subscribe = (listener) =>
    services.backButton.subscribe(() => coverStore.getState().isCovered || listener());
  return { ...guardedServices, backButton: { subscribe } };
};

export default guardServices;
