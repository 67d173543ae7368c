import { watchPositionAsync } from "expo-location";
import location, { convertToFix, FIX_OPTIONS } from "../src/services/location.js";

/** Real GPS for Expo Go, which has no location task. It records only while the app is on screen. */
const createExpoGoLocation = () => {
  let handleFixes = null;
  let subscription = null;

  return {
    ...location,
    defineTask: (handler) => {
      handleFixes = handler;
    },
    startUpdates: async () => {
      subscription ??= await watchPositionAsync(FIX_OPTIONS, (position) =>
        handleFixes([convertToFix(position)]),
      );
    },
    stopUpdates: async () => {
      subscription?.remove();
      subscription = null;
    },
  };
};

export default createExpoGoLocation;
