import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "trip-location-updates";

export const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  // Android's default for High is 50 m, which cuts corners and looks like a lost signal at a stop.
  distanceInterval: 0,
};

export const convertToFix = ({ coords, timestamp }) => ({
  latitude: coords.latitude,
  longitude: coords.longitude,
  timestampMs: timestamp,
  accuracyMeters: coords.accuracy,
  speedMetersPerSecond: coords.speed,
});

const resolveAccess = async ({ status, ios, android }) => {
  if (!(await Location.hasServicesEnabledAsync())) return "disabled";
  if (status !== "granted") return status;
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
};

const location = {
  /** Resolves to "precise", "approximate", "undetermined", "denied" or "disabled" (phone-wide). */
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),

  /** Asks for the while-in-use permission, never for "always". Resolves like getAccess. */
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  /** Call at module scope. iOS runs the task with an error and no data while it has no position. */
  defineTask: (handleFixes) =>
    TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
      if (!error) await handleFixes(data.locations.map(convertToFix));
    }),

  /** Call in the foreground. Updates then continue with the screen off. */
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // The native default is true, and iOS does not resume a paused while-in-use session.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // Batches fixes, in the background only.
      deferredUpdatesInterval: 5000,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  stopUpdates: async () => {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

export default location;
