import { simulateDrive } from "./simulateDrive.js";

const ACCURACY_METERS_BY_SIGNAL = { good: 5, weak: 120, approximate: 3000, disabled: null };

export const LOCATION_SIGNALS = Object.keys(ACCURACY_METERS_BY_SIGNAL);

/** Updates end with the JavaScript context, as they do when the phone kills the app. */
const createFakeLocation = ({ deviceState, permissions, appState, clock }) => {
  let handleFixes = null;
  let isUpdating = false;

  const getSignal = () => deviceState.getState().locationSignal ?? "good";

  const getAccess = async () => {
    if (getSignal() === "disabled") return "disabled";
    const status = permissions.getStatus("location");
    if (status !== "granted") return status;
    return getSignal() === "approximate" ? "approximate" : "precise";
  };

  const hasAccess = async () => ["precise", "approximate"].includes(await getAccess());

  return {
    getAccess,
    requestAccess: () => {
      permissions.requestPermission("location");
      return getAccess();
    },
    defineTask: (handler) => {
      handleFixes = handler;
    },
    startUpdates: async ({ title, body }) => {
      if (!handleFixes) throw new Error("defineTask must be called before startUpdates");
      if (!title || !body) throw new Error("The foreground service needs a title and a body");
      if (!(await hasAccess())) throw new Error(`Location access is ${await getAccess()}`);
      if (appState.getState() === "background") {
        throw new Error("A foreground service cannot start while appState is background");
      }
      isUpdating = true;
    },
    stopUpdates: async () => {
      isUpdating = false;
    },

    getIsUpdating: () => isUpdating,
    getSignal,
    /** `signal` is one of LOCATION_SIGNALS. */
    setSignal: (signal) => deviceState.updateState({ locationSignal: signal }),

    /** Moves the phone, advances the clock by the driving time, and delivers the fixes. */
    driveMiles: async (miles) => {
      const { fixes, vehicle } = simulateDrive({
        vehicle: deviceState.getState().vehicle,
        miles,
        startAt: clock.getNow(),
        accuracyMeters: ACCURACY_METERS_BY_SIGNAL[getSignal()],
      });
      deviceState.updateState({ vehicle });
      clock.setNow(fixes.at(-1).timestampMs);
      if (isUpdating && (await hasAccess())) await handleFixes(fixes);
    },
  };
};

export default createFakeLocation;
