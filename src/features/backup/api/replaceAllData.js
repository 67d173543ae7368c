import { rebuildDatabase } from "../../../database/migrateDatabase.js";
import { deleteDeviceCalendar } from "../../calendarSync/api/calendarSyncApi.js";
import { readEntitlement } from "../../plan/api/quotas.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import reconcileReminders from "../../reminders/api/reconcileReminders.js";
import { buildProfileOverrides } from "../lib/restoredProfile.js";

const mergeUsageCounters = (transaction, counters) =>
  transaction.run(
    `INSERT INTO usageCounters (monthKey, jobsCreated, pdfsGenerated)
     SELECT value ->> 'monthKey', value ->> 'jobsCreated', value ->> 'pdfsGenerated'
     FROM json_each(?) WHERE true
     ON CONFLICT (monthKey) DO UPDATE SET
       jobsCreated = max(jobsCreated, excluded.jobsCreated),
       pdfsGenerated = max(pdfsGenerated, excluded.pdfsGenerated)`,
    [JSON.stringify(counters)],
  );

/**
 * Replaces every row and media file in one commit. The plan and the usage counts stay.
 * `writeMedia(directoryUri)` runs first; `insertRows(transaction)` fills the schema of
 * `schemaVersion`; `verifyRows(transaction)` runs after the later migrations.
 */
const replaceAllData = async (services, { schemaVersion, writeMedia, insertRows, verifyRows }) => {
  const replaceRows = async (transaction) => {
    const previousProfile = await readProfile(transaction);
    const entitlement = await readEntitlement(transaction);
    const usageCounters = await transaction.getAll("SELECT * FROM usageCounters");

    await rebuildDatabase(transaction, schemaVersion, () => insertRows?.(transaction));
    await verifyRows?.(transaction);

    await transaction.updateRow("entitlement", 1, entitlement);
    await mergeUsageCounters(transaction, usageCounters);
    const profile = await readProfile(transaction);
    if (profile)
      await updateProfileRow(transaction, buildProfileOverrides(profile, previousProfile));
    return previousProfile?.calendarId;
  };
  const calendarId = await services.mediaStore.replaceDirectory(
    (uri) => writeMedia?.(uri),
    replaceRows,
  );

  // The data is committed, so a failure here must not be reported as a failed restore.
  await Promise.allSettled([
    reconcileReminders(services),
    calendarId && deleteDeviceCalendar(services, calendarId),
  ]);
};

export default replaceAllData;
