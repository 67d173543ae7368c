import { buildDatabase, SCHEMA_VERSION } from "../../src/database/migrateDatabase.js";
import backupApi from "../../src/features/backup/api/backupApi.js";
import { updateBackupState } from "../../src/features/backup/api/backupState.js";
import { addMissingChecksums } from "../../src/features/backup/api/mediaFiles.js";
import { runOperation } from "../../src/features/backup/api/operationQueue.js";
import recoveryApi from "../../src/features/backup/api/recoveryApi.js";
import replaceAllData from "../../src/features/backup/api/replaceAllData.js";
import planApi from "../../src/features/plan/api/planApi.js";
import { updateProfileRow } from "../../src/features/profile/api/profileRows.js";
import { insertDueJobs } from "../../src/features/recurrence/api/generateJobs.js";
import { toLocalDate } from "../../src/helpers/dates.js";
import addCloseoutSamples from "./addCloseoutSamples.js";
import addEstimateRevision from "./addEstimateRevision.js";
import createAccountRecords from "./createAccountRecords.js";
import addScheduleSamples from "./addScheduleSamples.js";
import { DATA_SETS } from "./dataSets.js";
import { writeSampleMedia } from "./images/sampleMedia.js";
import insertSampleRows from "./insertSampleRows.js";

const setPlan = (services, plan) => {
  services.billing.setPlan(plan);
  return planApi.refreshEntitlement(services);
};

const sampleDataApi = {
  /**
   * Replaces all data and switches to Pro. `size` is a key of DATA_SETS, `seed` is an integer, and
   * `onProgress` receives a fraction. Resolves to the ids of the featured records, by name.
   */
  loadSampleData: async (services, { size = "demo", seed = 1, onProgress } = {}) => {
    const dataSet = DATA_SETS[size];
    if (!dataSet) throw new Error(`size (${size}) must be one of: ${Object.keys(DATA_SETS)}`);
    await setPlan(services, "lifetime");
    let result;
    const fillStorage = async ({ database, stagingUri }) => {
      await writeSampleMedia(services, stagingUri);
      await database.runSchemaTransaction((transaction) =>
        buildDatabase(transaction, SCHEMA_VERSION, async () => {
          result = await insertSampleRows(services, transaction, { dataSet, seed, onProgress });
        }),
      );
    };
    await runOperation(() => replaceAllData(services, { fillStorage }));
    // replaceAllData keeps the previous data's document numbers when they are higher.
    await services.database.runTransaction(async (transaction) => {
      await updateProfileRow(transaction, result.counters);
      await insertDueJobs(services, transaction);
    });
    Object.assign(result.ids, await createAccountRecords(services));
    Object.assign(result.ids, await addScheduleSamples(services));
    Object.assign(result.ids, await addCloseoutSamples(services));
    await addEstimateRevision(services, result.ids.acceptedEstimateId);
    await addMissingChecksums(services, () => {});
    const now = services.clock.getNow();
    // The daily copy would otherwise start in the middle of a benchmark.
    await updateBackupState(services, {
      lastBackupAt: now,
      lastCheckDate: toLocalDate(now),
      isSetupOfferDismissed: true,
    });
    return result.ids;
  },

  /** Writes a value that the database's check rejects, and runs that check. */
  corruptDatabase: async (services) => {
    await services.database.runTransaction((transaction) =>
      transaction.executeScript(
        `PRAGMA ignore_check_constraints = ON; UPDATE businessProfile SET defaultDueDays = -1;
         PRAGMA ignore_check_constraints = OFF`,
      ),
    );
    await recoveryApi.detectCorruption(services);
  },

  /** Unlike the app's "Delete all data", this also resets the plan and the usage counts. */
  eraseAllData: async (services) => {
    await backupApi.deleteAllData(services);
    await services.database.runTransaction((transaction) =>
      transaction.run("DELETE FROM usageCounters"),
    );
    await setPlan(services, "free");
  },
};

export default sampleDataApi;
