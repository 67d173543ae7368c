const STORAGE_SERVICE_NAMES = ["sqlite", "fileStore", "imageProcessor", "bundledAssets"];

const waitForIdleFrame = () =>
  new Promise((resolve) => {
    setTimeout(() => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })));
  });

/** Wraps the SQLite, file and image methods of `deviceServices`, and counts their pending calls. */
const createActivityMonitor = (deviceServices) => {
  const state = { pendingCount: 0, activeAt: 0 };

  const trackMethods = (service) => {
    for (const [methodName, method] of Object.entries(service)) {
      if (typeof method !== "function") continue;
      service[methodName] = (...args) => {
        const result = method(...args);
        if (!(result instanceof Promise)) return result;
        state.pendingCount++;
        return result.finally(() => {
          state.pendingCount--;
          state.activeAt = performance.now();
        });
      };
    }
    return service;
  };

  const { openConnection } = deviceServices.sqlite;
  deviceServices.sqlite = {
    ...deviceServices.sqlite,
    openConnection: (name) => openConnection(name).then(trackMethods),
  };
  STORAGE_SERVICE_NAMES.forEach((name) => trackMethods(deviceServices[name]));

  const isIdleSince = (instant) => state.pendingCount === 0 && state.activeAt < instant;

  return {
    /** `instant` is a value of performance.now(). */
    isIdleSince,
    /** Resolves after a frame in which no call was pending and React had nothing left to render. */
    waitUntilIdle: async () => {
      let startedAt;
      do {
        startedAt = performance.now();
        await waitForIdleFrame();
      } while (!isIdleSince(startedAt));
    },
  };
};

export default createActivityMonitor;
