export const PERMISSION_NAMES = ["camera", "location", "notifications", "calendar"];
export const PERMISSION_STATUSES = ["undetermined", "granted", "denied"];

/** Requesting an undetermined permission grants it, as a user who taps Allow would. */
export const createFakePermissions = (deviceState) => {
  const getStatus = (name) => deviceState.getState()[`${name}Permission`] ?? "undetermined";
  const setStatus = (name, status) => deviceState.updateState({ [`${name}Permission`]: status });
  return {
    getStatus,
    setStatus,
    requestPermission: (name) => {
      if (getStatus(name) === "undetermined") setStatus(name, "granted");
      return getStatus(name) === "granted";
    },
  };
};
