import createFakeAppState from "./createFakeAppState.js";
import createFakeAuthenticator from "./createFakeAuthenticator.js";
import createFakeBackButton from "./createFakeBackButton.js";
import createFakeBackgroundTasks from "./createFakeBackgroundTasks.js";
import createFakeBilling from "./createFakeBilling.js";
import createFakeCalendar from "./createFakeCalendar.js";
import createFakeClock from "./createFakeClock.js";
import createFakeKeyValueStore from "./createFakeKeyValueStore.js";
import createFakeLinking from "./createFakeLinking.js";
import createFakeLocale from "./createFakeLocale.js";
import createFakeLocation from "./createFakeLocation.js";
import createFakeNotifications from "./createFakeNotifications.js";
import { createFakePermissions } from "./createFakePermissions.js";

/**
 * The fakes that run in any JavaScript runtime. `deviceState` is a store of JSON values: what the
 * operating system would keep across launches of the app.
 */
const createFakeServices = (deviceState) => {
  const device = {
    deviceState,
    clock: createFakeClock(deviceState),
    permissions: createFakePermissions(deviceState),
    appState: createFakeAppState(),
  };
  return {
    ...device,
    platform: deviceState.getState().platform ?? "android",
    authenticator: createFakeAuthenticator(device),
    backButton: createFakeBackButton(),
    backgroundTasks: createFakeBackgroundTasks(device),
    billing: createFakeBilling(device),
    calendar: createFakeCalendar(device),
    keepAwake: { keepScreenOn: () => () => {} },
    keyValueStore: createFakeKeyValueStore(deviceState),
    linking: createFakeLinking(deviceState),
    locale: createFakeLocale(deviceState),
    location: createFakeLocation(device),
    notifications: createFakeNotifications(device),
    taskSwitcher: { setIsContentHidden: async () => {} },
  };
};

export default createFakeServices;
