import createEmitter from "../../src/helpers/createEmitter.js";

// iOS keeps the 64 pending notifications that fire first, and drops the others without an error.
const MAX_SCHEDULED_COUNT = 64;

/** Has the restrictions of both platforms. A notification is delivered once the clock passes it. */
const createFakeNotifications = ({ deviceState, clock, permissions }) => {
  const tapEmitter = createEmitter();
  const readAll = () => deviceState.getState().notifications ?? [];
  const writeAll = (notifications) => deviceState.updateState({ notifications });
  const isScheduled = ({ fireAt }) => fireAt > clock.getNow();
  const isDelivered = (notification) => !isScheduled(notification);
  const removeNotification = (id, matchesState) =>
    writeAll(readAll().filter((other) => other.id !== id || !matchesState(other)));

  const requireChannel = (methodName) => {
    if (deviceState.getState().hasNotificationChannel) return;
    throw new Error(`${methodName} was called before createChannel`);
  };

  return {
    createChannel: async () => deviceState.updateState({ hasNotificationChannel: true }),
    getPermissionStatus: async () => permissions.getStatus("notifications"),
    requestPermission: async () => {
      requireChannel("requestPermission");
      permissions.requestPermission("notifications");
      return permissions.getStatus("notifications");
    },

    listScheduledNotifications: async () => readAll().filter(isScheduled),
    listDeliveredNotifications: async () => readAll().filter(isDelivered),
    cancelNotification: async (id) => removeNotification(id, isScheduled),
    dismissNotification: async (id) => removeNotification(id, isDelivered),

    scheduleNotification: async (notification) => {
      requireChannel("scheduleNotification");
      if (!isScheduled(notification)) {
        throw new Error(`fireAt (${notification.fireAt}) must be after now (${clock.getNow()})`);
      }
      const others = readAll().filter(({ id }) => id !== notification.id);
      const scheduled = [...others.filter(isScheduled), notification]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, MAX_SCHEDULED_COUNT);
      writeAll([...others.filter(isDelivered), ...scheduled]);
    },

    subscribeToTaps: (listener) => {
      const deliverTap = () => {
        const { tappedNotification } = deviceState.getState();
        if (!tappedNotification) return;
        deviceState.updateState({ tappedNotification: null });
        listener(tappedNotification);
      };
      deliverTap();
      return tapEmitter.subscribe(deliverTap);
    },

    /** Simulates a tap. With `isColdStart`, only the next launch receives it. */
    tapNotification: (id, { isColdStart = false } = {}) => {
      deviceState.updateState({ tappedNotification: readAll().find((other) => other.id === id) });
      removeNotification(id, isDelivered);
      if (!isColdStart) tapEmitter.emit();
    },
  };
};

export default createFakeNotifications;
