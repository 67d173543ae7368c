import AsyncStorage from "@react-native-async-storage/async-storage";

/** Device-only flags, as JSON values. They are never backed up. A missing key reads as null. */
const keyValueStore = {
  getItem: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

export default keyValueStore;
