import { activateDatabase, readRegistry } from "../../../database/databaseRegistry.js";
import { openStorage } from "../../../database/openStorage.js";
import runWithSnapshot from "../../../database/runWithSnapshot.js";
import { isArchiveError } from "../lib/backupErrors.js";
import backupApi from "./backupApi.js";
import { clearBackupState } from "./backupState.js";
import dailyBackupApi from "./dailyBackupApi.js";
import { runOperation } from "./operationQueue.js";
import { insertRecoveredPhotos } from "./recoveredPhotoApi.js";
import replaceAllData from "./replaceAllData.js";
import { checkDatabase, getIsCorrupt } from "./validateRecords.js";

/** Never rejects: the result goes to `database.corruptionStore`. */
const detectCorruption = async (services) => {
  if (getIsCorrupt(services)) return;
  const checkSnapshot = (snapshot) => checkDatabase(services, snapshot);
  await runOperation(() => runWithSnapshot(services, checkSnapshot)).catch(() => {});
};

// Each also takes device services whose database did not open.
const recoveryApi = {
  detectCorruption,

  /** Resolves to `{ dailyCopyDate, canUndoRestore }`. */
  getRecoveryOptions: async (services) => {
    await detectCorruption(services);
    return {
      dailyCopyDate: (await dailyBackupApi.listDailyCopies(services))[0]?.date ?? null,
      canUndoRestore: !services.database && Boolean((await readRegistry(services)).previous),
    };
  },

  /** Resolves to the newest intact daily copy, as the argument of backupApi.restoreBackup. */
  openDailyCopy: async (services, progress) => {
    const [latestCopy, earlierCopy] = await dailyBackupApi.listDailyCopies(services);
    const backup = await backupApi.openBackup(services, latestCopy.uri, progress).catch((error) => {
      if (!earlierCopy || !isArchiveError(error)) throw error;
      return backupApi.openBackup(services, earlierCopy.uri, progress);
    });
    return { ...backup, isDailyCopy: true };
  },

  /** Returns to the database that an unverified restore replaced. */
  undoRestore: async (deviceServices) => {
    await activateDatabase(
      deviceServices,
      (await readRegistry(deviceServices)).previous.databaseName,
    );
    await clearBackupState(deviceServices);
    const services = await openStorage(deviceServices);
    await services.database.runTransaction((transaction) =>
      insertRecoveredPhotos(services, transaction),
    );
  },

  /** Replaces a corrupt database with an empty one. Its photos become recovered photos. */
  resetDatabase: (services) =>
    runOperation(async () => {
      await replaceAllData(services, { keepsPhotos: true });
      await clearBackupState(services);
    }),
};

export default recoveryApi;
