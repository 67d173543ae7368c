const createFakeKeyValueStore = (deviceState) => {
  const writeJson = (key, json) => deviceState.updateState({ [`keyValue:${key}`]: json });
  return {
    getItem: async (key) => JSON.parse(deviceState.getState()[`keyValue:${key}`] ?? null),
    setItem: async (key, value) => writeJson(key, JSON.stringify(value)),
    removeItem: async (key) => writeJson(key, undefined),
  };
};

export default createFakeKeyValueStore;
