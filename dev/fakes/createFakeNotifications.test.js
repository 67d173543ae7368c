import createStore from "../../src/helpers/createStore.js";
import { MS_PER_HOUR } from "../../src/helpers/dates.js";
import createFakeServices from "./createFakeServices.js";

test("rejects a past date, drops the 65th notification, and persists across launches", async () => {
  const deviceState = createStore({});
  const { clock, notifications } = createFakeServices(deviceState);
  const scheduleAtHour = (hour) =>
    notifications.scheduleNotification({
      id: `${hour}`,
      fireAt: clock.getNow() + hour * MS_PER_HOUR,
    });

  await notifications.createChannel();
  await expect(scheduleAtHour(0)).rejects.toThrow("must be after now");
  for (let hour = 1; hour <= 65; hour++) await scheduleAtHour(hour);

  const scheduled =
    await createFakeServices(deviceState).notifications.listScheduledNotifications();
  expect(scheduled).toHaveLength(64);
  expect(scheduled.at(-1).id).toBe("64");
});
