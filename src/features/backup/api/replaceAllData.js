import { quoteIdentifier } from "../../../database/createExecutor.js";
import { migrateDatabase } from "../../../database/migrateDatabase.js";
import { replaceStorage } from "../../../database/replaceStorage.js";
import { throwIfAborted } from "../../../helpers/errors.js";
import { deleteDeviceCalendar } from "../../calendarSync/api/calendarSyncApi.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import reconcileReminders from "../../reminders/api/reconcileReminders.js";
import { insertRecoveredPhotos } from "./recoveredPhotoApi.js";
import { applyRetainedState, loadRetainedState, mirrorRetainedState } from "./retainedState.js";
import { getIsCorrupt } from "./validateRecords.js";

// On another phone, a calendar's id could match an unrelated calendar.
const clearCalendarLinks = async (transaction) => {
  const tables = await transaction.getAll(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'calendarId'`,
  );
  for (const { name } of tables)
    await transaction.run(`UPDATE ${quoteIdentifier(name)} SET calendarId = NULL`);
  await updateProfileRow(transaction, { isCalendarSyncEnabled: false });
};

const createEmptySchema = ({ database }) => migrateDatabase(database);

/**
 * Switches to a new database that `fillStorage` writes, as for replaceStorage, and that inherits
 * the retained state. With `keepsPhotos`, by default in a recovery, the photos that it does not name
 * become recovered photos.
 */
const replaceAllData = async (services, options = {}) => {
  const { fillStorage = createEmptySchema, isDailyCopy, keepsPhotos, progress = {} } = options;
  let state;

  const beforeSwitch = async (database, previousExecutor) => {
    progress.disableCancel?.();
    throwIfAborted(progress.signal);
    state = await loadRetainedState(services, previousExecutor);
    await database.runTransaction(async (transaction) => {
      await applyRetainedState(transaction, state, { isDailyCopy });
      await clearCalendarLinks(transaction);
      if (keepsPhotos ?? (isDailyCopy || getIsCorrupt(services)))
        await insertRecoveredPhotos(services, transaction);
    });
  };
  const replaceData = () => replaceStorage(services, { fillStorage, beforeSwitch });
  // The new rows can need a file that the old ones have just dropped.
  await (services.mediaStore?.suspendCleanup(replaceData) ?? replaceData());

  // The data is committed, so a failure here must not be reported as a failed restore.
  await Promise.allSettled([
    state.calendarId && deleteDeviceCalendar(services, state.calendarId),
    // Without an open database, the launch that follows does both.
    ...(services.database ? [mirrorRetainedState(services), reconcileReminders(services)] : []),
  ]);
};

export default replaceAllData;
