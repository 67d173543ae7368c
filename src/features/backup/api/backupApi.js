import { SCHEMA_VERSION } from "../../../database/migrateDatabase.js";
import { MS_PER_DAY, toLocalDate } from "../../../helpers/dates.js";
import { buildFileName } from "../../../helpers/text.js";
import { listZipEntries, readZipEntry } from "../../../helpers/zip/readZipArchive.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { BACKUP_PROMPT_DAYS, COUNTED_TABLES } from "../constants.js";
import { findBackupEntries } from "../lib/backupEntries.js";
import { rethrowAsBackupError } from "../lib/backupErrors.js";
import { parseDataFile } from "../lib/dataFile.js";
import applyBackup from "./applyBackup.js";
import replaceAllData from "./replaceAllData.js";
import { countRows } from "./tablePages.js";
import writeBackup from "./writeBackup.js";

const LAST_BACKUP_KEY = "lastBackupAt";
const LAST_CHANGE_KEY = "lastChangeAt";
const TIME_KEYS = [LAST_BACKUP_KEY, LAST_CHANGE_KEY];

// The latest archive of this launch. It can be gigabytes, so the next backup deletes it first.
const archiveUris = new WeakMap();

const readArchive = async ({ fileStore }, uri, callback) => {
  const reader = await fileStore.openReader(uri);
  // A failed close must not turn a committed restore into a reported failure.
  const closeReader = () => reader.close().catch(() => {});
  return callback(reader).catch(rethrowAsBackupError).finally(closeReader);
};

// The times only drive the reminder on Today, so failing to store them is not an error.
const resetBackupTimes = ({ keyValueStore }, instant) =>
  Promise.allSettled(TIME_KEYS.map((key) => keyValueStore.setItem(key, instant)));

// `progress` is `{ signal, onProgress }` from runWithProgress.
const backupApi = {
  /** Resolves to `{ uri, createdAt, missingFileCount }`. */
  createBackup: async (services, progress = {}) => {
    if (archiveUris.has(services)) await services.fileStore.deleteFile(archiveUris.get(services));
    const createdAt = services.clock.getNow();
    const fileName = buildFileName(`Doneslip backup ${toLocalDate(createdAt)}`, "zip");
    const uri = await createTemporaryUri(services, fileName);
    archiveUris.set(services, uri);
    return { uri, createdAt, missingFileCount: await writeBackup(services, uri, progress) };
  },

  /** Checks the archive's index and data.json. Resolves to the argument of restoreBackup. */
  openBackup: (services, uri) =>
    readArchive(services, uri, async (reader) => {
      const entries = findBackupEntries(await listZipEntries(reader));
      const dataBytes = await readZipEntry(reader, entries.dataEntry);
      return { uri, ...entries, ...parseDataFile(dataBytes, SCHEMA_VERSION) };
    }),

  restoreBackup: async (services, backup, progress = {}) => {
    await readArchive(services, backup.uri, (reader) =>
      applyBackup(services, { ...backup, reader }, progress),
    );
    await resetBackupTimes(services, backup.manifest.createdAt);
  },

  deleteAllData: async (services) => {
    await replaceAllData(services, { schemaVersion: SCHEMA_VERSION });
    await resetBackupTimes(services, null);
  },

  countRecords: ({ database }) => countRows(database, Object.keys(COUNTED_TABLES)),

  /** The share sheet does not report whether the file was saved, so the user confirms it. */
  markBackupSaved: ({ keyValueStore }, createdAt) =>
    keyValueStore.setItem(LAST_BACKUP_KEY, createdAt),

  markDataChanged: ({ keyValueStore, clock }) =>
    keyValueStore.setItem(LAST_CHANGE_KEY, clock.getNow()),

  getBackupStatus: async ({ database, keyValueStore, clock }) => {
    // Read together: Today loads this status while a restore is still resetting both times.
    const [lastBackupAt, lastChangeAt] = await Promise.all(
      TIME_KEYS.map((key) => keyValueStore.getItem(key)),
    );
    const baselineAt = lastBackupAt ?? (await readProfile(database))?.createdAt;
    const hasChanges = lastChangeAt > baselineAt;
    const isDue = hasChanges && clock.getNow() - baselineAt >= BACKUP_PROMPT_DAYS * MS_PER_DAY;
    return { lastBackupAt, hasChanges, isDue };
  },
};

export default backupApi;
