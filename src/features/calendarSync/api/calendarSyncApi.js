import { Mutex } from "async-mutex";
import { AppError } from "../../../helpers/errors.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { ensureCalendar, removeCalendar } from "./deviceCalendar.js";
import syncEvents from "./syncEvents.js";

// The switch, the reconciliation and the background task can all call at the same time.
const calendarMutex = new Mutex();

// Event ids are valid only in the calendar in which they were created.
const saveSettings = ({ database }, profile, changes) =>
  database.runTransaction(async (transaction) => {
    await updateProfileRow(transaction, changes);
    if (changes.calendarId !== profile.calendarId) {
      await transaction.run("DELETE FROM calendarEvents");
    }
  });

const setIsSyncEnabled = ({ database }, isCalendarSyncEnabled) =>
  database.runTransaction((transaction) =>
    updateProfileRow(transaction, { isCalendarSyncEnabled }),
  );

const reconcileCalendar = async (services) => {
  const profile = await readProfile(services.database);
  if (!profile?.isCalendarSyncEnabled && !profile?.calendarId) return;
  if (!(await services.calendar.hasPermission())) return;

  if (!profile.isCalendarSyncEnabled) {
    await removeCalendar(services, profile.calendarId);
    await saveSettings(services, profile, { calendarId: null });
    return;
  }
  const calendarId = await ensureCalendar(services, profile.calendarId);
  if (calendarId !== profile.calendarId) await saveSettings(services, profile, { calendarId });
  await syncEvents(services, calendarId);
};

/**
 * Removes the app's events after the rows that name them are gone. It does nothing for a null or
 * missing `calendarId`, or without permission.
 */
export const deleteDeviceCalendar = (services, calendarId) =>
  calendarMutex.runExclusive(async () => {
    if (calendarId && (await services.calendar.hasPermission())) {
      await removeCalendar(services, calendarId);
    }
  });

const calendarSyncApi = {
  /** Without permission it does nothing, and catches up on the first run that has it again. */
  syncCalendar: (services) => calendarMutex.runExclusive(() => reconcileCalendar(services)),

  /** Resolves to false when permission is denied. Sync stays off if the calendar rejects the events. */
  enableSync: async (services) => {
    if (!(await services.calendar.requestPermission())) return false;
    await calendarMutex
      .runExclusive(async () => {
        const profile = await readProfile(services.database);
        const calendarId = await ensureCalendar(services, profile.calendarId);
        await saveSettings(services, profile, { calendarId });
        await syncEvents(services, calendarId);
        await setIsSyncEnabled(services, true);
      })
      .catch((cause) => {
        throw new AppError("CALENDAR_REJECTED", "The device calendar rejected a write", {
          userMessage:
            "Your phone's calendar didn't accept the jobs, so sync stays off. Try again.",
          cause,
        });
      });
    return true;
  },

  /** `calendarId` stays until a syncCalendar has removed the events, so a failure is retried. */
  disableSync: (services) => setIsSyncEnabled(services, false),
};

export default calendarSyncApi;
