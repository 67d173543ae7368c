import createEmitter from "../../../helpers/createEmitter.js";

// Each is a key of keyValueStore, and null until it is set.
const EMPTY_STATE = {
  lastBackupAt: null,
  isLastBackupRecordsOnly: null,
  firstChangeAt: null,
  lastChangeAt: null,
  lastCheckDate: null,
  // The last check found no space for its daily copy.
  isLowOnSpace: null,
  // `{ uri, name }`
  backupDirectory: null,
  // `{ endedAt, failureMessage?, missingFileCount?, missingFileLabels? }`
  lastDirectoryRun: null,
  isSetupOfferDismissed: null,
};

const stateEmitter = createEmitter();

export const subscribeToBackupState = stateEmitter.subscribe;

// The keys are read and written together: Today loads them while a restore is resetting them.
export const readBackupState = async ({ keyValueStore }, keys = Object.keys(EMPTY_STATE)) =>
  Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await keyValueStore.getItem(key)])),
  );

export const updateBackupState = async ({ keyValueStore }, changes) => {
  await Promise.all(
    Object.entries(changes).map(([key, value]) => keyValueStore.setItem(key, value)),
  );
  stateEmitter.emit();
};

export const clearBackupState = (services) => updateBackupState(services, EMPTY_STATE);
